import type {PropsWithChildren, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, radii, spacing} from '../../config/theme';
import {FadeIn} from './FadeIn';
import {IconButton} from './IconButton';
import {Overlay, type OverlayProps} from './Overlay';
import {Text} from './Text';

interface Props extends OverlayProps {
    /** Fixed under the content: the sheet's buttons. */
    footer?: ReactNode;
    /** False when the content scrolls by itself; the sheet is then at full height, unpadded. */
    scroll?: boolean;
}

export const Sheet = ({footer, scroll = true, children, ...overlay}: PropsWithChildren<Props>) => {
    const {bottom} = useSafeAreaInsets();
    return (
        <Overlay {...overlay} justify="flex-end">
            <FadeIn style={[styles.sheet, !scroll && styles.fill, {paddingBottom: bottom}]}>
                <View style={styles.head}>
                    <Text role="heading" variant="section" style={styles.fill}>
                        {overlay.title}
                    </Text>
                    <IconButton icon="close" label="关闭" onPress={overlay.onClose} />
                </View>
                {scroll ? (
                    <ScrollView
                        tabIndex={0}
                        keyboardShouldPersistTaps="handled"
                        contentContainerStyle={styles.content}>
                        {children}
                    </ScrollView>
                ) : (
                    <View style={styles.fill}>{children}</View>
                )}
                {footer ? <View style={styles.footer}>{footer}</View> : null}
            </FadeIn>
        </Overlay>
    );
};

const styles = StyleSheet.create({
    sheet: {
        width: '100%',
        maxWidth: 480,
        maxHeight: '88%',
        backgroundColor: colors.card,
        borderTopLeftRadius: radii.sheet,
        borderTopRightRadius: radii.sheet,
    },
    fill: {flex: 1},
    head: {
        flexDirection: 'row',
        alignItems: 'center',
        padding: spacing.sm,
        paddingLeft: spacing.lg,
    },
    content: {padding: spacing.lg, paddingTop: 0, gap: spacing.md},
    footer: {
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
        borderTopWidth: StyleSheet.hairlineWidth,
        borderTopColor: colors.divider,
    },
});
