import {listOf, type List} from '@college-advisor/contract/inputs';
import {
    codeBatchSchema,
    referrerSchema,
    referrerVoucherSchema,
    shareRecordSchema,
    usageRecordSchema,
    type Application,
    type Referrer,
} from '@college-advisor/contract/referrer';
import type {z} from 'zod';
import {api, BY_PAGE} from './base-api';

const referrersApi = api.enhanceEndpoints({addTagTypes: ['Referrer']}).injectEndpoints({
    endpoints: build => {
        const pagedList = <Item>(url: string, item: z.ZodType<Item>) =>
            build.infiniteQuery<List<Item>, void, number>({
                infiniteQueryOptions: BY_PAGE,
                query: ({pageParam: page}) => ({url, params: {page}, schema: listOf(item)}),
                providesTags: ['Referrer'],
                // Other people use the codes, so a list is read afresh each time it is opened.
                keepUnusedDataFor: 0,
            });
        const post = <Body extends object>(url: string) =>
            build.mutation<null, Body>({
                query: body => ({url, method: 'POST', body}),
                invalidatesTags: ['Referrer'],
            });
        return {
            referrer: build.query<Referrer, void>({
                query: () => ({url: '/referrers/me', schema: referrerSchema}),
                providesTags: ['Referrer'],
                keepUnusedDataFor: 0,
            }),
            referrerCodes: pagedList('/referrers/codes', referrerVoucherSchema),
            referrerBatches: pagedList('/referrers/batches', codeBatchSchema),
            referrerShares: pagedList('/referrers/shares', shareRecordSchema),
            referrerUsage: pagedList('/referrers/usage', usageRecordSchema),
            applyAsReferrer: post<Application>('/referrers'),
            buyCodeBatch: post<{receipt: string}>('/referrers/batches'),
            recordCodeShare: post<{code: string}>('/referrers/shares'),
        };
    },
});

export const {
    useReferrerQuery,
    useReferrerCodesInfiniteQuery,
    useReferrerBatchesInfiniteQuery,
    useReferrerSharesInfiniteQuery,
    useReferrerUsageInfiniteQuery,
    useApplyAsReferrerMutation,
    useBuyCodeBatchMutation,
    useRecordCodeShareMutation,
} = referrersApi;
