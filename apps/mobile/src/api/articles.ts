import {
    articleListSchema,
    articleSchema,
    type Article,
    type ArticleCategory,
    type ArticleSummary,
} from '@college-advisor/contract/articles';
import type {List} from '@college-advisor/contract/inputs';
import {api, BY_PAGE} from './base-api';

const LATEST_COUNT = 3;

export const {useLatestArticlesQuery, useArticlesInfiniteQuery, useArticleQuery} =
    api.injectEndpoints({
        endpoints: build => ({
            latestArticles: build.query<List<ArticleSummary>, void>({
                query: () => ({
                    url: '/articles',
                    params: {pageSize: LATEST_COUNT},
                    schema: articleListSchema,
                    offline: true,
                }),
            }),
            articles: build.infiniteQuery<List<ArticleSummary>, ArticleCategory, number>({
                infiniteQueryOptions: BY_PAGE,
                query: ({queryArg: category, pageParam: page}) => ({
                    url: '/articles',
                    params: {category, page},
                    schema: articleListSchema,
                    offline: true,
                }),
            }),
            article: build.query<Article, string>({
                query: id => ({
                    url: `/articles/${encodeURIComponent(id)}`,
                    schema: articleSchema,
                    offline: true,
                }),
            }),
        }),
    });
