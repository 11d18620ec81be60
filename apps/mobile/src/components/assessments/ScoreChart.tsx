import type {TestResult} from '@college-advisor/contract/assessment';
import {StyleSheet, View} from 'react-native';
import {colors, spacing} from '../../config/theme';
import {Bar} from '../shared/Bar';
import {Card} from '../shared/Card';
import {Footnote} from '../shared/Footnote';
import {Text} from '../shared/Text';
import {TEST_LOOKS} from './wording';

export const ScoreChart = ({result: {test, scores}}: {result: TestResult}) => {
    const paired = test === 'mbti';
    const rows = paired ? scores : [...scores].sort((a, b) => b.percent - a.percent);
    return (
        <Card title="各项得分">
            {rows.map(({label, percent, leading}, index) => (
                <View
                    key={label}
                    accessible
                    style={[styles.row, paired && index % 2 === 1 && styles.pairEnd]}>
                    <Text bold={leading} style={styles.label}>
                        {label}
                    </Text>
                    <Bar
                        value={percent / 100}
                        color={leading ? colors.accent : colors.blue}
                        trackColor={colors.page}
                        style={styles.bar}
                    />
                    <Text bold={leading} align="right" style={styles.figure}>
                        {paired ? `${percent}%` : `${percent} 分`}
                    </Text>
                </View>
            ))}
            <Footnote>{TEST_LOOKS[test].scoreNote}</Footnote>
        </Card>
    );
};

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
    pairEnd: {marginTop: -spacing.sm},
    label: {flex: 3},
    bar: {flex: 6},
    figure: {flex: 2},
});
