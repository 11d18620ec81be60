import {evaluationRequestSchema, renameRequestSchema} from '@college-advisor/contract/evaluation';
import {
    proposalRequestSchema,
    proposalSchema,
    slotOptionsQuerySchema,
    slotOptionsSchema,
} from '@college-advisor/contract/evaluation-editor';
import {
    evaluationDigestSchema,
    evaluationSchema,
} from '@college-advisor/contract/evaluation-report';
import {idParamsSchema, listOf, pagingSchema} from '@college-advisor/contract/inputs';
import {evaluate} from '../services/evaluations/evaluate';
import {
    listEvaluations,
    readEvaluation,
    removeEvaluation,
    renameEvaluation,
} from '../services/evaluations/history';
import {readSlotOptions} from '../services/evaluations/offers';
import {proposeList} from '../services/evaluations/propose';
import type {Routes} from './api';

export const evaluationRoutes: Routes = (api, context) => {
    api.post(
        '/evaluations',
        {schema: {body: evaluationRequestSchema, response: {200: evaluationSchema}}},
        ({caller, body}) => evaluate(context, caller, body),
    );
    api.post(
        '/evaluations/proposal',
        {schema: {body: proposalRequestSchema, response: {200: proposalSchema}}},
        ({caller, body}) => proposeList(context, caller, body),
    );
    api.get(
        '/evaluations/options',
        {schema: {querystring: slotOptionsQuerySchema, response: {200: slotOptionsSchema}}},
        ({caller, query}) => readSlotOptions(context, caller, query),
    );
    api.get(
        '/evaluations',
        {schema: {querystring: pagingSchema, response: {200: listOf(evaluationDigestSchema)}}},
        ({caller, query}) => listEvaluations(context, caller, query),
    );
    api.get(
        '/evaluations/:id',
        {schema: {params: idParamsSchema, response: {200: evaluationSchema}}},
        ({caller, params}) => readEvaluation(context, caller, params.id),
    );
    api.patch(
        '/evaluations/:id',
        {
            schema: {
                params: idParamsSchema,
                body: renameRequestSchema,
                response: {200: evaluationSchema},
            },
        },
        ({caller, params, body}) => renameEvaluation(context, caller, params.id, body.title),
    );
    api.delete(
        '/evaluations/:id',
        {schema: {params: idParamsSchema, response: {200: idParamsSchema}}},
        ({caller, params}) => removeEvaluation(context, caller, params.id),
    );
};
