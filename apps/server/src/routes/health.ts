import {z} from 'zod';
import {checkHealth} from '../services/health';
import type {Routes} from './api';

export const healthRoutes: Routes = (api, context) => {
    api.get(
        '/health',
        {config: {public: true}, schema: {response: {200: z.object({status: z.literal('ok')})}}},
        () => checkHealth(context),
    );
};
