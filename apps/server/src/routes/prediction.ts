import {
    analysisQuerySchema,
    analysisSchema,
    predictionSchema,
    predictRequestSchema,
} from '@college-advisor/contract/prediction';
import {analyse} from '../services/prediction/analysis';
import {predict} from '../services/prediction/predict';
import type {Routes} from './api';

export const predictionRoutes: Routes = (api, context) => {
    api.post(
        '/predict',
        {schema: {body: predictRequestSchema, response: {200: predictionSchema}}},
        ({caller, body}) => predict(context, caller, body),
    );
    api.get(
        '/analysis',
        {schema: {querystring: analysisQuerySchema, response: {200: analysisSchema}}},
        ({caller, query}) => analyse(context, caller, query),
    );
};
