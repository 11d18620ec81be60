import type {List} from '@college-advisor/contract/inputs';
import {createAction} from '@reduxjs/toolkit';
import {createApi, type BaseQueryFn} from '@reduxjs/toolkit/query/react';
import axios from 'axios';
import type {z} from 'zod';
import {evictOfflineCopy, readOfflineCopy, saveOfflineCopy} from '../storage/offline-copies';
import type {Client} from './client';
import {isTransient, toApiError, type ApiError} from './errors';

interface ApiRequest {
    url: string;
    method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
    params?: object;
    body?: object;
    /** Checks the answer. Without one, the result is null. */
    schema?: z.ZodType;
    /** Keeps the answer on the phone, and falls back on it when the server cannot answer. */
    offline?: boolean;
    /** Whether a 402 opens the paywall. By default a mutation's does, and a query's does not. */
    paywall?: boolean;
}

export const vipRefused = createAction<{reason: string; paywall: boolean}>('api/vipRefused');
export const serverUnreachable = createAction('api/serverUnreachable');

/** When this answer was stored, if it is an offline copy rather than the server's own. */
export const offlineCopyTime = (data: unknown): string | undefined =>
    (data as {offlineCopyAt?: string} | null | undefined)?.offlineCopyAt;

const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = async (request, call) => {
    const {url, method, params, body, schema, offline} = request;
    const address = axios.getUri({url, params});
    try {
        const answer = await (call.extra as Client).send({url, method, params, data: body});
        const data = schema ? schema.parse(answer) : null;
        if (offline) {
            void saveOfflineCopy(address, answer);
        }
        return {data};
    } catch (failure) {
        const error = toApiError(failure);
        if (error.code === 'offline') {
            call.dispatch(serverUnreachable());
        }
        if (error.code === 'vipRequired') {
            const paywall = request.paywall ?? call.type === 'mutation';
            call.dispatch(vipRefused({reason: error.message, paywall}));
        }
        if (offline && error.code === 'notFound') {
            void evictOfflineCopy(url);
        }
        const copy =
            offline && schema && isTransient(error) && (await readOfflineCopy(address, schema));
        return copy ? {data: {...copy.data, offlineCopyAt: copy.savedAt}} : {error};
    }
};

/**
 * Each resource adds its endpoints with `injectEndpoints`. A query whose answer depends on the
 * student's profile or on VIP provides the `Profile` or `Vip` tag, and is refreshed when they
 * change. A mutation that may change either invalidates `Account`.
 */
export const api = createApi({
    baseQuery,
    tagTypes: ['Account', 'Profile', 'Vip'],
    refetchOnReconnect: true,
    endpoints: () => ({}),
});

/** `infiniteQueryOptions` for any `{items, total}` list with pages from 1. */
export const BY_PAGE = {
    initialPageParam: 1,
    getNextPageParam: (last: List<unknown>, pages: List<unknown>[], page: number) => {
        const loaded = pages.reduce((count, {items}) => count + items.length, 0);
        return last.items.length > 0 && loaded < last.total ? page + 1 : undefined;
    },
};
