import type {ChanceDetail} from '@college-advisor/contract/chance';
import type {Analysis} from '@college-advisor/contract/prediction';
import {Card} from '../Card';
import {Footnote} from '../Footnote';
import {LineChart} from '../LineChart';

/** Cut-off ranks against the student's; scores, where the province publishes no ranks. */
export const CutOffChart = ({analysis, line}: {analysis: Analysis; line: ChanceDetail}) => {
    const {standing, restatedTo} = analysis;
    const years = [...line.years].reverse();
    const byRank = standing.rank !== null && years.some(year => year.equivalentRank !== null);
    const rankLabel = restatedTo ? '等效位次' : '最低位次';
    const series = byRank
        ? [
              {label: rankLabel, values: years.map(year => year.equivalentRank)},
              {label: '你的位次', values: years.map(() => standing.rank), dashed: true},
          ]
        : [{label: '最低分', values: years.map(year => year.minScore)}];
    const title = byRank ? '历年位次对比' : '历年最低分';

    return (
        <Card title={title}>
            <LineChart
                title={title}
                labels={years.map(({year}) => year)}
                series={series}
                inverted={byRank}
            />
            {byRank && (
                <Footnote>越靠上越难考。虚线在圆点上方，说明按你的位次，那一年能过线。</Footnote>
            )}
        </Card>
    );
};
