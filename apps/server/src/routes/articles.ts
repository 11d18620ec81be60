import {
    articleListSchema,
    articleQuerySchema,
    articleSchema,
} from '@college-advisor/contract/articles';
import {idParamsSchema} from '@college-advisor/contract/inputs';
import {listArticles, readArticle} from '../services/articles/reading';
import type {Routes} from './api';

export const articleRoutes: Routes = (api, context) => {
    api.get(
        '/articles',
        {schema: {querystring: articleQuerySchema, response: {200: articleListSchema}}},
        ({query}) => listArticles(context, query),
    );

    api.get(
        '/articles/:id',
        {schema: {params: idParamsSchema, response: {200: articleSchema}}},
        ({params}) => readArticle(context, params.id),
    );
};
