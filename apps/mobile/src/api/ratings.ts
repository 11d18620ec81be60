import {
    disciplinesSchema,
    disciplineTableSchema,
    type Disciplines,
    type DisciplineTable,
} from '@college-advisor/contract/disciplines';
import type {List} from '@college-advisor/contract/inputs';
import type {InstitutionFilters} from '@college-advisor/contract/institution-traits';
import {
    rankingListsSchema,
    rankingSourcesSchema,
    rankingTableSchema,
    type RankingChoice,
    type RankingList,
    type RankingSource,
    type RankingTable,
} from '@college-advisor/contract/rankings';
import type {ReachMode} from '@college-advisor/contract/reach';
import {api, BY_PAGE} from './base-api';

type TableArgs = InstitutionFilters & {reach?: ReachMode};

const PAGE_SIZE = 40;

/** A student's chances go stale with their score, so they are never kept for offline reading. */
const pageRequest = (params: TableArgs, page: number) => ({
    params: {...params, page, pageSize: PAGE_SIZE},
    offline: !params.reach && !params.keyword && page === 1,
});

const tableTags = (_result: unknown, _error: unknown, {reach}: TableArgs) =>
    reach ? (['Profile', 'Vip'] as const) : [];

export const {
    useRankingSourcesQuery,
    useRankingListsQuery,
    useRankingTableInfiniteQuery,
    useDisciplinesQuery,
    useDisciplineTableInfiniteQuery,
} = api.injectEndpoints({
    endpoints: build => ({
        rankingSources: build.query<List<RankingSource>, void>({
            query: () => ({url: '/rankings/sources', schema: rankingSourcesSchema, offline: true}),
        }),
        rankingLists: build.query<List<RankingList>, RankingChoice>({
            query: params => ({url: '/rankings/lists', params, schema: rankingListsSchema}),
        }),
        rankingTable: build.infiniteQuery<RankingTable, RankingChoice & TableArgs, number>({
            infiniteQueryOptions: BY_PAGE,
            query: ({queryArg, pageParam}) => ({
                url: '/rankings',
                schema: rankingTableSchema,
                ...pageRequest(queryArg, pageParam),
            }),
            providesTags: tableTags,
        }),
        disciplines: build.query<Disciplines, {round?: number}>({
            query: params => ({
                url: '/disciplines',
                params,
                schema: disciplinesSchema,
                offline: true,
            }),
        }),
        disciplineTable: build.infiniteQuery<
            DisciplineTable,
            {code: string; round?: number} & TableArgs,
            number
        >({
            infiniteQueryOptions: BY_PAGE,
            query: ({queryArg: {code, ...params}, pageParam}) => ({
                url: `/disciplines/${encodeURIComponent(code)}`,
                schema: disciplineTableSchema,
                ...pageRequest(params, pageParam),
            }),
            providesTags: tableTags,
        }),
    }),
});
