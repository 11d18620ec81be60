import {listOf, pagingSchema, typedCodeSchema} from '@college-advisor/contract/inputs';
import {
    applicationSchema,
    codeBatchSchema,
    referrerSchema,
    referrerVoucherSchema,
    shareRecordSchema,
    usageRecordSchema,
} from '@college-advisor/contract/referrer';
import {receiptRequestSchema} from '@college-advisor/contract/vip';
import {z} from 'zod';
import {applyAsReferrer, readReferrer} from '../services/accounts/referrer-applications';
import {
    buyBatch,
    readBatches,
    readShares,
    readUsage,
    readVouchers,
    recordShare,
} from '../services/accounts/referrer-zone';
import type {Routes} from './api';

const paged = <Item extends z.ZodType>(item: Item) => ({
    schema: {querystring: pagingSchema, response: {200: listOf(item)}},
});

export const referrerRoutes: Routes = (api, context) => {
    api.post(
        '/referrers',
        {schema: {body: applicationSchema, response: {200: referrerSchema}}},
        ({caller, body}) => applyAsReferrer(context, caller.userId, body),
    );
    api.get('/referrers/me', {schema: {response: {200: referrerSchema}}}, ({caller}) =>
        readReferrer(context, caller.userId),
    );
    api.post(
        '/referrers/batches',
        {schema: {body: receiptRequestSchema, response: {200: codeBatchSchema}}},
        ({caller, body}) => buyBatch(context, caller.userId, body.receipt),
    );
    api.post(
        '/referrers/shares',
        {schema: {body: z.object({code: typedCodeSchema}), response: {200: shareRecordSchema}}},
        ({caller, body}) => recordShare(context, caller.userId, body.code),
    );
    api.get('/referrers/batches', paged(codeBatchSchema), ({caller, query}) =>
        readBatches(context, caller.userId, query),
    );
    api.get('/referrers/codes', paged(referrerVoucherSchema), ({caller, query}) =>
        readVouchers(context, caller.userId, query),
    );
    api.get('/referrers/shares', paged(shareRecordSchema), ({caller, query}) =>
        readShares(context, caller.userId, query),
    );
    api.get('/referrers/usage', paged(usageRecordSchema), ({caller, query}) =>
        readUsage(context, caller.userId, query),
    );
};
