import type {Database} from './database';
import type {ReceiptTable} from './tables/accounts';

export const findVoucher = (db: Database, code: string) =>
    db.selectFrom('vouchers').selectAll().where('code', '=', code).executeTakeFirst();

/** Marks a voucher used. Of any number of simultaneous claims, one gets the row. */
export const claimVoucher = (db: Database, code: string, userId: string, now: string) =>
    db
        .updateTable('vouchers')
        .set({redeemedAt: now, redeemedBy: userId})
        .where('code', '=', code)
        .where('redeemedAt', 'is', null)
        .returning('days')
        .executeTakeFirst();

/** Records a receipt, and says whether this was its first use. */
export const claimReceipt = async (db: Database, receipt: ReceiptTable): Promise<boolean> => {
    const inserted = await db
        .insertInto('receipts')
        .values(receipt)
        .onConflict(conflict => conflict.column('hash').doNothing())
        .returning('hash')
        .executeTakeFirst();
    return inserted !== undefined;
};

export const findReceipt = (db: Database, hash: string) =>
    db.selectFrom('receipts').selectAll().where('hash', '=', hash).executeTakeFirst();
