import type {List} from '@college-advisor/contract/inputs';
import {
    offeringListSchema,
    type OfferingList,
    type OfferingSearch,
} from '@college-advisor/contract/offerings';
import {programDetailSchema, type ProgramDetail} from '@college-advisor/contract/program-detail';
import {
    graduateListSchema,
    programListSchema,
    programTreeSchema,
    type GraduateList,
    type ProgramLevel,
    type ProgramSearch,
    type ProgramSummary,
    type ProgramTree,
} from '@college-advisor/contract/programs';
import {api, BY_PAGE} from './base-api';

export type ProgramFilters = Pick<ProgramSearch, 'keyword' | 'onlyNew'>;
type OfferingFilters = Omit<OfferingSearch, 'page' | 'pageSize'>;

export const {
    useProgramsInfiniteQuery,
    useProgramTreeQuery,
    useProgramQuery,
    useGraduateDisciplinesQuery,
    useOfferingsInfiniteQuery,
} = api.injectEndpoints({
    endpoints: build => ({
        programs: build.infiniteQuery<List<ProgramSummary>, ProgramFilters, number>({
            infiniteQueryOptions: BY_PAGE,
            query: ({queryArg, pageParam}) => ({
                url: '/programs',
                params: {...queryArg, page: pageParam},
                schema: programListSchema,
            }),
        }),
        programTree: build.query<ProgramTree, ProgramLevel>({
            query: level => ({
                url: '/programs/tree',
                params: {level},
                schema: programTreeSchema,
                offline: true,
            }),
        }),
        program: build.query<ProgramDetail, string>({
            query: code => ({
                url: `/programs/${encodeURIComponent(code)}`,
                schema: programDetailSchema,
                offline: true,
            }),
        }),
        graduateDisciplines: build.query<GraduateList, void>({
            query: () => ({url: '/programs/graduate', schema: graduateListSchema, offline: true}),
        }),
        offerings: build.infiniteQuery<OfferingList, OfferingFilters, number>({
            infiniteQueryOptions: BY_PAGE,
            query: ({queryArg, pageParam}) => ({
                url: '/programs/institutions',
                params: {...queryArg, page: pageParam},
                schema: offeringListSchema,
            }),
        }),
    }),
});
