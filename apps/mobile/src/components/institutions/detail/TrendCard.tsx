import {BATCH_NAMES} from '@college-advisor/contract/enums';
import type {ScoreTrend} from '@college-advisor/contract/figures';
import {PROVINCES} from '@college-advisor/contract/provinces';
import {useProfile} from '../../../app/hooks';
import {cohortName} from '../../../utils/cohort-name';
import {formatNumber} from '../../../utils/format';
import {Card} from '../../shared/Card';
import {FigureTable} from '../../shared/FigureTable';
import {Footnote} from '../../shared/Footnote';
import {LineChart} from '../../shared/LineChart';
import {Text} from '../../shared/Text';

const rowOf = ({year, minScore, minRank, batchLine}: ScoreTrend['years'][number]) => [
    `${year}`,
    ...[minScore, minRank, batchLine].map(formatNumber),
];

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
            {years.length > 1 && (
                <LineChart
                    title={`${title}历年最低分`}
                    labels={years.map(({year}) => year)}
                    series={[
                        {label: '院校最低分', values: years.map(({minScore}) => minScore)},
                        {
                            label: '批次线',
                            values: years.map(({batchLine}) => batchLine),
                            dashed: true,
                        },
                    ]}
                />
            )}
            <FigureTable
                head={['年份', '最低分', '最低位次', '批次线']}
                rows={years.map(rowOf).reverse()}
            />
            <Footnote>
                批次线（省控线）是填报这个批次的门槛。跨年比较请看位次。
                {continued ? `${firstNewExamYear} 年以前是${predecessor}的数据。` : ''}
                {merged ? `${batchesMergedYear} 年本科批次合并，此前的批次线是一本或二本线。` : ''}
                {derived ? '部分年份没有收录院校投档线，是由各专业录取分推算的。' : ''}
            </Footnote>
        </Card>
    );
};
