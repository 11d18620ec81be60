import {
    rankingChoiceSchema,
    rankingListsSchema,
    rankingQuerySchema,
    rankingSourcesSchema,
    rankingTableSchema,
} from '@college-advisor/contract/rankings';
import {listRankingLists, listRankingSources, readRanking} from '../services/ratings/rankings';
import type {Routes} from './api';

export const rankingRoutes: Routes = (api, context) => {
    api.get(
        '/rankings',
        {schema: {querystring: rankingQuerySchema, response: {200: rankingTableSchema}}},
        ({caller, query}) => readRanking(context, caller, query),
    );
    api.get('/rankings/sources', {schema: {response: {200: rankingSourcesSchema}}}, () =>
        listRankingSources(context),
    );
    api.get(
        '/rankings/lists',
        {schema: {querystring: rankingChoiceSchema, response: {200: rankingListsSchema}}},
        ({query}) => listRankingLists(context, query),
    );
};
