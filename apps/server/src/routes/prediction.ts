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
        {
            schema: {body: predictRequestSchema, response: {200: predictionSchema}},
            // The busiest reply, and one with nothing private in it: checking its hundred rows
            // against the schema again would cost a tenth of the request.
            serializerCompiler: () => JSON.stringify,
        },
        ({caller, body}) => predict(context, caller, body),
    );
    api.get(
        '/analysis',
        {schema: {querystring: analysisQuerySchema, response: {200: analysisSchema}}},
        ({caller, query}) => analyse(context, caller, query),
    );
};
