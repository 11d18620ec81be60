import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {colors, radii, spacing} from '../../config/theme';
import {Text} from './Text';

interface Props {
    title?: string;
    /** Beside the title: a tag or a text button. */
    right?: ReactNode;
    /** For a card of rows, which bring their own padding. */
    flush?: boolean;
    style?: StyleProp<ViewStyle>;
}

export const Card = ({title, right, flush, style, children}: PropsWithChildren<Props>) => (
    <View style={[styles.card, !flush && styles.padded, style]}>
        {title ? (
            <View style={[styles.head, flush && styles.flushHead]}>
                <Text role="heading" aria-level={2} variant="section" style={styles.title}>
                    {title}
                </Text>
                {right}
            </View>
        ) : null}
        {children}
    </View>
);

const styles = StyleSheet.create({
    card: {backgroundColor: colors.card, borderRadius: radii.card, overflow: 'hidden'},
    padded: {padding: spacing.lg, gap: spacing.md},
    head: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
    flushHead: {paddingHorizontal: spacing.lg, paddingTop: spacing.md, minHeight: 48},
    title: {flex: 1},
});
