import {
    batchLinesSchema,
    scoreRanksSchema,
    type BatchLines,
    type BatchLinesQuery,
    type ScoreRankQuery,
    type ScoreRanks,
} from '@college-advisor/contract/figures';
import {api} from './base-api';

const figuresApi = api.injectEndpoints({
    endpoints: build => ({
        batchLines: build.query<BatchLines, BatchLinesQuery>({
            query: params => ({
                url: '/batch-lines',
                params,
                schema: batchLinesSchema,
                offline: true,
            }),
        }),
        scoreRanks: build.query<ScoreRanks, ScoreRankQuery>({
            query: params => ({url: '/score-rank', params, schema: scoreRanksSchema}),
        }),
    }),
});

export const {useBatchLinesQuery, useScoreRanksQuery} = figuresApi;
