import {
    admissionRecordsSchema,
    batchLinesSchema,
    scoreTrendSchema,
    type AdmissionRecords,
    type AdmissionRecordsQuery,
    type BatchLines,
    type BatchLinesQuery,
    type ScoreTrend,
    type ScoreTrendQuery,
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
        scoreTrend: build.query<ScoreTrend, ScoreTrendQuery>({
            query: params => ({
                url: '/score-trend',
                params,
                schema: scoreTrendSchema,
                offline: true,
            }),
        }),
        admissionRecords: build.query<AdmissionRecords, AdmissionRecordsQuery>({
            query: params => ({url: '/admission-records', params, schema: admissionRecordsSchema}),
            providesTags: ['Vip'],
        }),
    }),
});

export const {useBatchLinesQuery, useScoreTrendQuery, useAdmissionRecordsQuery} = figuresApi;
