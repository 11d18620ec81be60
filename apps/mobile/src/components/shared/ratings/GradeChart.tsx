import {StyleSheet, View} from 'react-native';
import {colors, spacing, tones} from '../../../config/theme';
import {Text} from '../Text';
import {gradeTone} from './GradeTag';

const TALLEST = 52;

interface Props {
    distribution: readonly {grade: string; count: number}[];
    /** The measure word: 个 for disciplines, 所 for institutions. */
    unit: string;
}

/** One column for each grade. An empty one has no number, as it may only be missing here. */
export const GradeChart = ({distribution, unit}: Props) => {
    const most = Math.max(1, ...distribution.map(({count}) => count));
    const spoken = distribution.flatMap(({grade, count}) =>
        count ? `${grade} ${count} ${unit}` : [],
    );
    return (
        <View
            accessible
            role="img"
            aria-label={`等级分布：${spoken.join('，')}`}
            style={styles.chart}>
            {distribution.map(({grade, count}) => (
                <View key={grade} style={styles.column}>
                    <Text variant="caption" bold maxFontSizeMultiplier={1.5}>
                        {count || ''}
                    </Text>
                    <View
                        style={[
                            styles.bar,
                            count > 0 && {
                                height: 2 + (TALLEST * count) / most,
                                backgroundColor: tones[gradeTone(grade)].text,
                            },
                        ]}
                    />
                    <Text variant="caption" color="secondary" maxFontSizeMultiplier={1.5}>
                        {grade}
                    </Text>
                </View>
            ))}
        </View>
    );
};

const styles = StyleSheet.create({
    chart: {flexDirection: 'row', alignItems: 'flex-end'},
    column: {flex: 1, alignItems: 'center', gap: 2},
    bar: {
        width: '55%',
        height: 2,
        backgroundColor: colors.divider,
        borderTopLeftRadius: spacing.xs,
        borderTopRightRadius: spacing.xs,
    },
});
