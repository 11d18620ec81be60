import {BATCH_NAMES} from '@college-advisor/contract/enums';
import type {ScoreTrend} from '@college-advisor/contract/figures';
import {PROVINCES} from '@college-advisor/contract/provinces';
import {StyleSheet, View} from 'react-native';
import {useProfile} from '../../../app/hooks';
import {spacing} from '../../../config/theme';
import {DASH, formatNumber} from '../../../utils/format';
import {Card} from '../../shared/Card';
import {LineChart} from '../../shared/LineChart';
import {Text} from '../../shared/Text';
import {cohortName} from '../line-text';

type Year = ScoreTrend['years'][number];

const COLUMNS: [head: string, textOf: (year: Year) => string][] = [
    ['年份', ({year}) => `${year}`],
    ['最低分', ({minScore}) => formatNumber(minScore)],
    ['最低位次', ({minRank}) => formatNumber(minRank)],
    ['省控线', ({batchLine}) => formatNumber(batchLine)],
    ['线差', ({margin}) => (margin === null ? DASH : `${margin > 0 ? '+' : ''}${margin}`)],
];

const YearTable = ({years}: {years: Year[]}) => (
    <View style={styles.table}>
        <View aria-hidden style={styles.row}>
            {COLUMNS.map(([head], index) => (
                <Text
                    key={head}
                    variant="caption"
                    color="secondary"
                    style={index ? styles.cell : styles.first}>
                    {head}
                </Text>
            ))}
        </View>
        {[...years].reverse().map(year => (
            <View
                key={year.year}
                accessible
                role="group"
                aria-label={COLUMNS.map(([head, textOf]) => `${head} ${textOf(year)}`).join('，')}
                style={styles.row}>
                {COLUMNS.map(([head, textOf], index) => (
                    <Text key={head} bold={index === 1} style={index ? styles.cell : styles.first}>
                        {textOf(year)}
                    </Text>
                ))}
            </View>
        ))}
    </View>
);

export const TrendCard = ({trend: {years, batch, derived}}: {trend: ScoreTrend}) => {
    const profile = useProfile();
    const title = `${cohortName(profile)} · ${BATCH_NAMES[batch]}`;
    const {firstNewExamYear, batchesMergedYear} = PROVINCES[profile.province];
    const predecessor = {physics: '理科', history: '文科'}[profile.track as string];
    const continued = predecessor && years.some(({year}) => year < firstNewExamYear);
    const merged = batch === 'bachelor' && years.some(({year}) => year < (batchesMergedYear ?? 0));
    if (years.length === 0) {
        return (
            <Card title={title}>
                <Text color="secondary">
                    没有查到普通类的分数线。它可能不在你的省份或这个批次招生，也可能是数据还没有收录。
                </Text>
            </Card>
        );
    }
    return (
        <Card title={title}>
            <LineChart
                title={`${title}历年最低分`}
                labels={years.map(({year}) => year)}
                series={[
                    {label: '院校最低分', values: years.map(({minScore}) => minScore)},
                    {label: '省控线', values: years.map(({batchLine}) => batchLine), dashed: true},
                ]}
            />
            <YearTable years={years} />
            <Text variant="caption" color="secondary">
                省控线是填报这个批次的门槛，线差是最低分比它高多少。跨年比较请看位次。
                {continued ? `${firstNewExamYear} 年以前是${predecessor}的数据。` : ''}
                {merged ? `${batchesMergedYear} 年本科批次合并，此前的省控线是一本或二本线。` : ''}
                {derived ? '部分年份没有收录院校投档线，是由各专业录取分推算的。' : ''}
            </Text>
        </Card>
    );
};

const styles = StyleSheet.create({
    table: {gap: spacing.sm},
    row: {flexDirection: 'row'},
    first: {flex: 2},
    cell: {flex: 3, textAlign: 'right'},
});
