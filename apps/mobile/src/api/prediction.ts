import type {List} from '@college-advisor/contract/inputs';
import {
    analysisSchema,
    predictionSchema,
    type Analysis,
    type AnalysisQuery,
    type Prediction,
    type PredictRequest,
    type ResultGroup,
    type ResultRow,
} from '@college-advisor/contract/prediction';
import {api, BY_PAGE} from './base-api';

const PREVIEW_ROWS = 5;
const TIER_PAGE_ROWS = 25;

export type ResultQuery = Pick<PredictRequest, 'batch' | 'strategy' | 'view' | 'filters'>;

const predict = (body: ResultQuery & Partial<PredictRequest>) =>
    ({url: '/predict', method: 'POST', body, schema: predictionSchema}) as const;

const predictionApi = api.injectEndpoints({
    endpoints: build => ({
        prediction: build.query<Prediction, ResultQuery>({
            query: request => predict({...request, pageSize: PREVIEW_ROWS}),
            providesTags: ['Profile', 'Vip'],
        }),
        tierRows: build.infiniteQuery<List<ResultRow>, ResultQuery & {tier: ResultGroup}, number>({
            infiniteQueryOptions: BY_PAGE,
            query: ({queryArg, pageParam: page}) =>
                predict({...queryArg, page, pageSize: TIER_PAGE_ROWS}),
            transformResponse: ({tiers, unrated}: Prediction) => tiers[0] ?? unrated,
            providesTags: ['Profile', 'Vip'],
        }),
        analysis: build.query<Analysis, AnalysisQuery>({
            query: params => ({url: '/analysis', params, schema: analysisSchema}),
            providesTags: ['Profile', 'Vip'],
        }),
    }),
});

export const {usePredictionQuery, useTierRowsInfiniteQuery, useAnalysisQuery} = predictionApi;
