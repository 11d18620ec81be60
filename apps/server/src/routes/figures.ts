import {
    admissionRecordsQuerySchema,
    admissionRecordsSchema,
    batchLinesQuerySchema,
    batchLinesSchema,
    scoreRankQuerySchema,
    scoreRanksSchema,
    scoreTrendQuerySchema,
    scoreTrendSchema,
} from '@college-advisor/contract/figures';
import {showAdmissionRecords} from '../services/figures/admission-records';
import {showBatchLines, showScoreRanks} from '../services/figures/score-tables';
import {showScoreTrend} from '../services/figures/score-trend';
import type {Routes} from './api';

export const figureRoutes: Routes = (api, context) => {
    api.get(
        '/batch-lines',
        {schema: {querystring: batchLinesQuerySchema, response: {200: batchLinesSchema}}},
        ({query}) => showBatchLines(context, query),
    );
    api.get(
        '/score-rank',
        {schema: {querystring: scoreRankQuerySchema, response: {200: scoreRanksSchema}}},
        ({query}) => showScoreRanks(context, query),
    );
    api.get(
        '/admission-records',
        {
            schema: {
                querystring: admissionRecordsQuerySchema,
                response: {200: admissionRecordsSchema},
            },
        },
        ({caller, query}) => showAdmissionRecords(context, caller, query),
    );
    api.get(
        '/score-trend',
        {schema: {querystring: scoreTrendQuerySchema, response: {200: scoreTrendSchema}}},
        ({query}) => showScoreTrend(context, query),
    );
};
