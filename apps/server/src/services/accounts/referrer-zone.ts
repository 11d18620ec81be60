import {randomUUID} from 'node:crypto';
import type {Paging} from '@college-advisor/contract/inputs';
import type {CodeBatch, ShareRecord} from '@college-advisor/contract/referrer';
import type {Database} from '../../repositories/database';
import {insertRows} from '../../repositories/insert-rows';
import {
    findBatch,
    findOwnVoucher,
    listBatches,
    listShares,
    listUsage,
    listVouchers,
} from '../../repositories/referrers';
import type {Context} from '../context';
import {Refusal} from '../refusal';
import {readReceipt, spendReceipt} from './receipts';
import {readReferrer} from './referrer-applications';
import {mintVouchers, type VoucherOrder} from './vouchers';

const requireApproved = async (context: Context, userId: string) => {
    const referrer = await readReferrer(context, userId);
    if (referrer.status !== 'approved') {
        throw new Refusal('forbidden', '只有审核通过的推荐人可以使用推荐人专区');
    }
    return referrer;
};

const issueBatch = async (
    trx: Database,
    id: string,
    referrerId: string,
    order: VoucherOrder,
    now: Date,
) => {
    await insertRows(trx, 'codeBatches', [
        {id, referrerId, ...order, createdAt: now.toISOString()},
    ]);
    return mintVouchers(trx, order, now, id);
};

/** The batch takes its receipt's hash as its id, so a replay returns the same batch. */
export const buyBatch = async (
    context: Context,
    userId: string,
    receipt: string,
): Promise<CodeBatch> => {
    await requireApproved(context, userId);
    const {product, hash} = readReceipt(context, receipt, ['codes']);
    const now = context.now();
    return context.db.transaction().execute(async trx => {
        const row = {
            hash,
            userId,
            productId: product.id,
            referrerId: null,
            createdAt: now.toISOString(),
        };
        if (await spendReceipt(trx, row)) {
            await issueBatch(trx, hash, userId, {days: product.days, count: product.quantity}, now);
        }
        return findBatch(trx, hash);
    });
};

/** The operator's gift of a batch. */
export const grantBatch = async (
    context: Context,
    userId: string,
    order: VoucherOrder,
): Promise<string[]> => {
    if ((await readReferrer(context, userId)).status !== 'approved') {
        throw new Error(`User ${userId} is not an approved referrer. See "referrer list".`);
    }
    return context.db
        .transaction()
        .execute(trx => issueBatch(trx, randomUUID(), userId, order, context.now()));
};

/** Notes that a referrer passed on one of their vouchers, or their discount code. */
export const recordShare = async (
    context: Context,
    userId: string,
    code: string,
): Promise<ShareRecord> => {
    const referrer = await requireApproved(context, userId);
    if (code !== referrer.code && !(await findOwnVoucher(context.db, userId, code))) {
        throw new Refusal('notFound', '没有找到这个兑换码');
    }
    const record = {code, sharedAt: context.now().toISOString()};
    await insertRows(context.db, 'shareRecords', [{...record, referrerId: userId}]);
    return record;
};

const forReferrer =
    <Page>(list: (db: Database, userId: string, paging: Paging) => Promise<Page>) =>
    async (context: Context, userId: string, paging: Paging): Promise<Page> => {
        await requireApproved(context, userId);
        return list(context.db, userId, paging);
    };

export const readBatches = forReferrer(listBatches);
export const readVouchers = forReferrer(listVouchers);
export const readShares = forReferrer(listShares);
export const readUsage = forReferrer(listUsage);
