import type {InstitutionFilters} from '@college-advisor/contract/institution-traits';
import type {RankingChoice, RankingEdition, RankingRow} from '@college-advisor/contract/rankings';
import {useState} from 'react';
import {useRankingSourcesQuery, useRankingTableInfiniteQuery} from '../../api/ratings';
import type {ScreenProps} from '../../config/routes/root';
import {EmptyState} from '../shared/EmptyState';
import {Footnote} from '../shared/Footnote';
import {Notice} from '../shared/Notice';
import {PagedList} from '../shared/PagedList';
import {PARTIAL_RANKINGS} from '../shared/ratings/ranking-text';
import {Screen} from '../shared/Screen';
import {EditionCard} from './EditionCard';
import {PublisherStrip} from './PublisherStrip';
import {RankMark} from './RankMark';
import {ReachSwitch} from './ReachSwitch';
import {NoRows, TableControls} from './TableControls';
import {TableRowView} from './TableRowView';
import {useListAction} from './use-list-action';
import {chooseTable, useReachMode} from './use-reach';

const NO_CHOICE = {ranking: undefined, year: undefined, scope: undefined, subject: undefined};

const detailsOf = ({rank, overallRank, band, previousRank, change, listedAs}: RankingRow) => [
    overallRank !== null && `参考名次 ${overallRank}`,
    band && `榜单评级 ${band}`,
    change === null && previousRank !== null && previousRank !== rank && `上一版 ${previousRank}`,
    listedAs && `榜单用名 ${listedAs}`,
];

const notesOf = ({source, comparedWith, notes}: RankingEdition, withChances: boolean) =>
    [
        withChances &&
            source.kind === 'institutions' &&
            '院校线是进这所学校的门槛，热门专业要高得多。',
        comparedWith && `升降是与 ${comparedWith} 年相比。`,
        ...notes,
    ]
        .filter(Boolean)
        .join('');

export const RankingsScreen = ({route, navigation}: ScreenProps<'Rankings'>) => {
    const [filters, setFilters] = useState<InstitutionFilters>({});
    const sources = useRankingSourcesQuery().data?.items ?? [];
    const mode = useReachMode();
    const args = {...route.params, ...filters};
    const plain = useRankingTableInfiniteQuery(args);
    const withChances = useRankingTableInfiniteQuery({...args, reach: mode}, {skip: !mode});
    const {query, reach} = chooseTable(mode, plain, withChances);
    // The last card stays while the next table loads, so that the search box does not jump.
    const edition = (plain.isFetching ? plain.data : plain.currentData)?.pages[0]?.edition;
    const choose = (choice: RankingChoice) => navigation.setParams({...NO_CHOICE, ...choice});

    const publishers = (
        <PublisherStrip
            sources={sources}
            chosen={route.params?.ranking ?? edition?.source.name}
            onChoose={ranking => choose({ranking})}
        />
    );
    const header = (
        <>
            {edition && (
                <EditionCard edition={edition} onChoose={choose}>
                    <ReachSwitch reach={reach} />
                </EditionCard>
            )}
            {edition?.partial && <Notice message={PARTIAL_RANKINGS} />}
            <TableControls filters={filters} onChange={setFilters} reach={reach} />
            {edition && <Footnote>{notesOf(edition, reach.basis !== null)}</Footnote>}
        </>
    );

    return (
        <Screen
            title="大学排名"
            scroll={false}
            headerContent={publishers}
            action={useListAction(reach.basis)}>
            {edition === null ? (
                <EmptyState
                    icon="trophy"
                    title="还没有收录排名"
                    message="可以先看学科评估或院校库。"
                />
            ) : (
                <PagedList
                    key={edition?.source.name}
                    query={query}
                    header={header}
                    keyOf={(row, index) => `${row.institutionId}-${index}`}
                    renderItem={row => (
                        <TableRowView
                            row={row}
                            basis={reach.basis}
                            mark={<RankMark row={row} />}
                            details={detailsOf(row)}
                        />
                    )}
                    empty={
                        <NoRows
                            onChange={setFilters}
                            reach={reach}
                            hint="它可能在别的榜单里，或者没有上榜。"
                        />
                    }
                />
            )}
        </Screen>
    );
};
