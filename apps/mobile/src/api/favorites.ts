import {favoriteListSchema, type FavoriteList} from '@college-advisor/contract/favorites';
import {comparisonSchema, type Comparison} from '@college-advisor/contract/institution-detail';
import {api} from './base-api';

interface Membership {
    list: 'favorites' | 'comparison';
    institutionId: string;
    member: boolean;
}

export const {useFavoritesQuery, useComparisonQuery, useSetMembershipMutation} = api
    .enhanceEndpoints({addTagTypes: ['Favorites']})
    .injectEndpoints({
        endpoints: build => ({
            favorites: build.query<FavoriteList, void>({
                query: () => ({url: '/favorites', schema: favoriteListSchema, offline: true}),
                providesTags: ['Favorites'],
            }),
            comparison: build.query<Comparison, void>({
                query: () => ({url: '/comparison', schema: comparisonSchema}),
                providesTags: ['Favorites', 'Vip', 'Profile'],
            }),
            setMembership: build.mutation<null, Membership>({
                query: ({list, institutionId, member}) =>
                    member
                        ? {url: `/${list}`, method: 'POST', body: {institutionId}}
                        : {url: `/${list}`, method: 'DELETE', params: {institutionId}},
                invalidatesTags: ['Favorites'],
            }),
        }),
    });
