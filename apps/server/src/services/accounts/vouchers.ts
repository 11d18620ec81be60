import {VOUCHER_LENGTH, type VipExpiry} from '@college-advisor/contract/vip';
import {extendedExpiry} from '@college-advisor/core/entitlement';
import type {Database} from '../../repositories/database';
import {insertRows} from '../../repositories/insert-rows';
import {lockUser, setVipExpiry} from '../../repositories/users';
import {claimVoucher, findVoucher} from '../../repositories/vouchers';
import type {Context} from '../context';
import {guardGuess} from '../rate-limits';
import {invalidFields, Refusal} from '../refusal';
import {randomCode} from '../secrets';
import type {Caller} from './caller';

export interface VoucherOrder {
    days: number;
    count: number;
}

/** Call inside a transaction. */
export const mintVouchers = async (
    trx: Database,
    {days, count}: VoucherOrder,
    now: Date,
    batchId: string | null = null,
): Promise<string[]> => {
    const codes = Array.from({length: count}, () => randomCode(VOUCHER_LENGTH));
    const createdAt = now.toISOString();
    await insertRows(
        trx,
        'vouchers',
        codes.map(code => ({code, days, batchId, createdAt})),
    );
    return codes;
};

export const createVouchers = ({db, now}: Context, order: VoucherOrder): Promise<string[]> =>
    db.transaction().execute(trx => mintVouchers(trx, order, now()));

/** Call inside a transaction. */
export const addVipDays = async (
    trx: Database,
    userId: string,
    days: number,
    now: Date,
): Promise<VipExpiry> => {
    const user = await lockUser(trx, userId);
    const vipExpiresAt = extendedExpiry(user.vipExpiresAt, days, now);
    await setVipExpiry(trx, userId, vipExpiresAt);
    return {vipExpiresAt};
};

export const redeemVoucher = async (
    context: Context,
    caller: Caller,
    code: string,
): Promise<VipExpiry> => {
    const {db, now} = context;
    if (!(await guardGuess(context, caller, () => findVoucher(db, code)))) {
        throw invalidFields({code: '兑换码无效，请核对后重试'});
    }
    return db.transaction().execute(async trx => {
        const voucher = await claimVoucher(trx, code, caller.userId, now().toISOString());
        if (!voucher) {
            throw new Refusal('alreadyUsed', '该兑换码已被使用');
        }
        return addVipDays(trx, caller.userId, voucher.days, now());
    });
};
