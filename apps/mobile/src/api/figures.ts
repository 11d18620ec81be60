import {
    batchLinesSchema,
    type BatchLines,
    type BatchLinesQuery,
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
    }),
});

export const {useBatchLinesQuery} = figuresApi;
