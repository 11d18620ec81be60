import {favoriteInputSchema, favoriteListSchema} from '@college-advisor/contract/favorites';
import {
    readFavorites,
    removeFavorite,
    saveFavorite,
    stopComparing,
} from '../services/favorites/favorites';
import type {Routes} from './api';

const response = {200: favoriteListSchema};
const adding = {schema: {body: favoriteInputSchema, response}};
const removing = {schema: {querystring: favoriteInputSchema, response}};

export const favoriteRoutes: Routes = (api, context) => {
    api.get('/favorites', {schema: {response}}, ({caller}) => readFavorites(context, caller));
    api.post('/favorites', adding, ({caller, body}) =>
        saveFavorite(context, caller, {...body, compare: false}),
    );
    api.delete('/favorites', removing, ({caller, query}) =>
        removeFavorite(context, caller, query.institutionId),
    );
    api.post('/comparison', adding, ({caller, body}) =>
        saveFavorite(context, caller, {...body, compare: true}),
    );
    api.delete('/comparison', removing, ({caller, query}) =>
        stopComparing(context, caller, query.institutionId),
    );
};
