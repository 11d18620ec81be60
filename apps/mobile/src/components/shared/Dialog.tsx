import type {PropsWithChildren} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../../config/theme';
import type {Action} from './Button';
import {Overlay, type OverlayProps} from './Overlay';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props extends OverlayProps {
    message?: string;
    confirm: Action & {destructive?: boolean; loading?: boolean};
    cancelLabel?: string;
}

export const Dialog = ({
    message,
    confirm,
    cancelLabel = '取消',
    children,
    ...overlay
}: PropsWithChildren<Props>) => (
    <Overlay {...overlay} justify="center">
        <View style={styles.dialog}>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                <Text role="heading" variant="section" align="center">
                    {overlay.title}
                </Text>
                {message ? <Text align="center">{message}</Text> : null}
                {children}
            </ScrollView>
            <View style={styles.buttons}>
                <Touchable onPress={() => overlay.onClose()} style={styles.button}>
                    <Text variant="rowTitle" color="secondary" align="center">
                        {cancelLabel}
                    </Text>
                </Touchable>
                <Touchable
                    disabled={confirm.loading}
                    onPress={() => confirm.onPress()}
                    style={[styles.button, styles.confirm]}>
                    <Text
                        variant="rowTitle"
                        color={confirm.destructive ? 'danger' : 'accent'}
                        align="center">
                        {confirm.label}
                    </Text>
                </Touchable>
            </View>
        </View>
    </Overlay>
);

const styles = StyleSheet.create({
    dialog: {
        width: '80%',
        maxWidth: 340,
        maxHeight: '80%',
        borderRadius: radii.sheet,
        backgroundColor: colors.card,
    },
    content: {padding: spacing.xl, gap: spacing.sm},
    buttons: {flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.divider},
    button: {flex: 1, justifyContent: 'center', padding: spacing.md},
    confirm: {borderLeftWidth: 1, borderLeftColor: colors.divider},
});
