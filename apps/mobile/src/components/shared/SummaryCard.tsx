import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../../config/theme';
import {DASH, formatNumber} from '../../utils/format';
import {Text} from './Text';

interface Props {
    figures: {label: string; value: string | number | null | undefined}[];
}

/** Up to four key figures above their captions. */
export const SummaryCard = ({figures, children}: PropsWithChildren<Props>) => (
    <View style={styles.card}>
        {figures.length > 0 && (
            <View style={styles.figures}>
                {figures.map(({label, value}) => (
                    <View key={label} accessible style={styles.figure}>
                        <Text variant="figure" color="accent" align="center">
                            {typeof value === 'number' ? formatNumber(value) : (value ?? DASH)}
                        </Text>
                        <Text variant="caption" color="secondary" align="center">
                            {label}
                        </Text>
                    </View>
                ))}
            </View>
        )}
        {children}
    </View>
);

const styles = StyleSheet.create({
    card: {
        gap: spacing.md,
        padding: spacing.lg,
        borderRadius: radii.menu,
        backgroundColor: colors.card,
    },
    figures: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
    figure: {flexGrow: 1, gap: 2},
});
