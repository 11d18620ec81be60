import type {Evaluation} from '@college-advisor/contract/evaluation-report';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../config/theme';
import {formatDateTime} from '../../utils/format';
import {Card} from '../shared/Card';
import {Text} from '../shared/Text';
import {describeStanding, overallText} from './wording';

export const ChangesCard = ({report}: {report: Evaluation}) => {
    const {previous} = report;
    if (!previous) {
        return null;
    }
    const rows = [
        [
            '校正后概率',
            overallText(previous.backtestedOverall),
            overallText(report.backtestedOverall),
        ],
        ['整体概率', overallText(previous.overall), overallText(report.overall)],
        ['结论', previous.headline, report.headline],
        ['成绩', describeStanding(previous.student), describeStanding(report.student)],
    ];
    return (
        <Card title="和上次相比">
            {rows.map(([label, before, after]) => (
                <View key={label} style={styles.row}>
                    <Text color="secondary" style={styles.label}>
                        {label}
                    </Text>
                    <Text bold={before !== after} style={styles.value}>
                        {before === after ? '没有变化' : `${before} → ${after}`}
                    </Text>
                </View>
            ))}
            <Text variant="caption" color="secondary">
                {`上次评估于 ${formatDateTime(previous.createdAt)}，此后数据${previous.dataChanged ? '有更新' : '没有更新'}。`}
            </Text>
        </Card>
    );
};

const styles = StyleSheet.create({
    row: {flexDirection: 'row', gap: spacing.md},
    label: {minWidth: 60},
    value: {flex: 1},
});
