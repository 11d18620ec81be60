import {
    disciplineParamsSchema,
    disciplineQuerySchema,
    disciplinesSchema,
    disciplineTableSchema,
    roundQuerySchema,
} from '@college-advisor/contract/disciplines';
import {listDisciplines, readDiscipline} from '../services/ratings/disciplines';
import type {Routes} from './api';

export const disciplineRoutes: Routes = (api, context) => {
    api.get(
        '/disciplines',
        {schema: {querystring: roundQuerySchema, response: {200: disciplinesSchema}}},
        ({query}) => listDisciplines(context, query.round),
    );
    api.get(
        '/disciplines/:code',
        {
            schema: {
                params: disciplineParamsSchema,
                querystring: disciplineQuerySchema,
                response: {200: disciplineTableSchema},
            },
        },
        ({caller, params, query}) => readDiscipline(context, caller, params.code, query),
    );
};
