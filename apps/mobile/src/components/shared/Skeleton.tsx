import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../../config/theme';

/** Grey rows that stand in for content while it loads. */
export const Skeleton = ({rows = 4}: {rows?: number}) => (
    <View accessible role="progressbar" aria-label="加载中" style={styles.card}>
        {Array.from({length: rows}, (_, row) => (
            <View key={row} style={styles.row}>
                <View style={[styles.line, styles.title]} />
                <View style={styles.line} />
            </View>
        ))}
    </View>
);

const styles = StyleSheet.create({
    card: {
        gap: spacing.xl,
        padding: spacing.lg,
        borderRadius: radii.card,
        backgroundColor: colors.card,
    },
    row: {gap: spacing.sm},
    line: {width: '85%', height: 12, borderRadius: 6, backgroundColor: colors.page},
    title: {width: '45%', height: 16, backgroundColor: colors.skeleton},
});
