import {
    institutionDetailSchema,
    type InstitutionDetail,
} from '@college-advisor/contract/institution-detail';
import {
    filterOptionsSchema,
    institutionListSchema,
    latestLinesSchema,
    type LatestLines,
    type FilterOptions,
    type InstitutionList,
    type InstitutionSearch,
} from '@college-advisor/contract/institution-search';
import {api, BY_PAGE} from './base-api';

type SearchFilters = Omit<InstitutionSearch, 'page' | 'pageSize'>;

export const {
    useInstitutionsInfiniteQuery,
    useLatestLinesQuery,
    useInstitutionQuery,
    useFilterOptionsQuery,
} = api.injectEndpoints({
    endpoints: build => ({
        institutions: build.infiniteQuery<InstitutionList, SearchFilters, number>({
            infiniteQueryOptions: BY_PAGE,
            query: ({queryArg, pageParam}) => ({
                url: '/institutions',
                params: {...queryArg, page: pageParam},
                schema: institutionListSchema,
            }),
            providesTags: ['Profile'],
        }),
        latestLines: build.query<LatestLines, string[]>({
            query: ids => ({url: '/institutions/lines', params: {ids}, schema: latestLinesSchema}),
            providesTags: ['Profile'],
        }),
        institution: build.query<InstitutionDetail, string>({
            query: id => ({
                url: `/institutions/${encodeURIComponent(id)}`,
                schema: institutionDetailSchema,
                offline: true,
            }),
        }),
        filterOptions: build.query<FilterOptions, void>({
            query: () => ({url: '/institutions/filter-options', schema: filterOptionsSchema}),
        }),
    }),
});
