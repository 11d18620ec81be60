import type {ScoreRanks} from '@college-advisor/contract/figures';
import {useState} from 'react';
import {useScoreRanksQuery} from '../../api/figures';
import {useProfile} from '../../app/hooks';
import type {ScreenProps} from '../../config/routes/root';
import {cohortName} from '../../utils/cohort-name';
import {formatNumber} from '../../utils/format';
import {parseNumber} from '../../utils/typed-number';
import {PageState} from '../shared/catalogue/PageState';
import {SectionedList} from '../shared/catalogue/SectionedList';
import {EmptyState} from '../shared/EmptyState';
import {ListRow} from '../shared/ListRow';
import {SampleNotice} from '../shared/Notice';
import {Screen} from '../shared/Screen';
import {SearchBox} from '../shared/SearchBox';

type Row = ScoreRanks['items'][number];

const renderRow = ({score, cumulativeRank}: Row, last: boolean) => (
    <ListRow title={`${score} 分`} figure={{value: formatNumber(cumulativeRank)}} last={last} />
);

const rangeText = (rows: Row[]): string =>
    rows[0]
        ? `这张表收录了 ${rows.at(-1)?.score} 到 ${rows[0].score} 分，没有考生的分数不列出。`
        : '请查看本省教育考试院的公告。';

/** One year's score-to-rank table (一分一段表). */
export const ScoreRanksScreen = ({route: {params}}: ScreenProps<'ScoreRanks'>) => {
    const {province} = useProfile();
    const {year, track} = params;
    const query = useScoreRanksQuery({province, track, year});
    const [typed, setTyped] = useState('');
    const wanted = parseNumber(typed);
    const sectionOf = (rows: Row[]) => ({
        title: `${year} 年${cohortName({province, track})}`,
        note: '右侧是位次：考到这个分数及以上的人数。',
        items: typed ? rows.filter(({score}) => score === wanted) : rows,
    });

    return (
        <Screen
            title="一分一段表"
            scroll={false}
            headerContent={
                <SearchBox placeholder="输入分数，查位次" value={typed} onChange={setTyped} />
            }>
            <PageState query={query}>
                {({items, sample}) => (
                    <SectionedList
                        header={sample && <SampleNotice sample />}
                        sections={[sectionOf(items)]}
                        renderItem={renderRow}
                        empty={<EmptyState title="没有查到这个分数" message={rangeText(items)} />}
                    />
                )}
            </PageState>
        </Screen>
    );
};
