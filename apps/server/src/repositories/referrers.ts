import type {Paging} from '@college-advisor/contract/inputs';
import type {ReferrerStatus} from '@college-advisor/contract/referrer';
import {sql} from 'kysely';
import type {Database} from './database';
import {selectPage} from './paging';
import type {ReferrerTable} from './tables/accounts';

export const findReferrer = (db: Database, userId: string) =>
    db.selectFrom('referrers').selectAll().where('userId', '=', userId).executeTakeFirst();

export const findApprovedReferrer = (db: Database, code: string) =>
    db
        .selectFrom('referrers')
        .select('userId')
        .where('code', '=', code)
        .where('status', '=', 'approved')
        .executeTakeFirst();

export const upsertReferrer = (db: Database, referrer: ReferrerTable) =>
    db
        .insertInto('referrers')
        .values(referrer)
        .onConflict(conflict => conflict.column('userId').doUpdateSet(referrer))
        .execute();

export const listReferrers = (db: Database, statuses: readonly ReferrerStatus[]) =>
    db
        .selectFrom('referrers')
        .selectAll()
        .where('status', 'in', statuses)
        .orderBy('createdAt')
        .execute();

export const listBatches = (db: Database, referrerId: string, paging: Paging) =>
    selectPage(
        db,
        db
            .selectFrom('codeBatches')
            .select(['id', 'count', 'days', 'createdAt'])
            .where('referrerId', '=', referrerId)
            .orderBy('createdAt', 'desc')
            .orderBy('id'),
        paging,
    );

export const findBatch = (db: Database, id: string) =>
    db.selectFrom('codeBatches').selectAll().where('id', '=', id).executeTakeFirstOrThrow();

const vouchersOf = (db: Database, referrerId: string) =>
    db
        .selectFrom('vouchers')
        .innerJoin('codeBatches', 'codeBatches.id', 'vouchers.batchId')
        .where('codeBatches.referrerId', '=', referrerId);

export const findOwnVoucher = (db: Database, referrerId: string, code: string) =>
    vouchersOf(db, referrerId).select('code').where('code', '=', code).executeTakeFirst();

export const listVouchers = (db: Database, referrerId: string, paging: Paging) =>
    selectPage(
        db,
        vouchersOf(db, referrerId)
            .select(['code', 'vouchers.days', 'vouchers.createdAt', 'redeemedAt'])
            .orderBy('vouchers.createdAt', 'desc')
            .orderBy('code'),
        paging,
    );

export const listShares = (db: Database, referrerId: string, paging: Paging) =>
    selectPage(
        db,
        db
            .selectFrom('shareRecords')
            .select(['code', 'sharedAt'])
            .where('referrerId', '=', referrerId)
            .orderBy('sharedAt', 'desc')
            .orderBy('code'),
        paging,
    );

export const listUsage = (db: Database, referrerId: string, paging: Paging) => {
    const discounts = db
        .selectFrom('receipts')
        .select([sql<string | null>`null`.as('code'), 'createdAt as usedAt'])
        .where('referrerId', '=', referrerId);
    const redemptions = vouchersOf(db, referrerId)
        .select(['code', 'redeemedAt as usedAt'])
        .where('redeemedAt', 'is not', null)
        .$castTo<{code: string | null; usedAt: string}>();
    return selectPage(db, redemptions.unionAll(discounts).orderBy('usedAt', 'desc'), paging);
};
