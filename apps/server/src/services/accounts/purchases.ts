import type {VerifyRequest, VipExpiry} from '@college-advisor/contract/vip';
import {findApprovedReferrer} from '../../repositories/referrers';
import {lockUser} from '../../repositories/users';
import {findReceipt} from '../../repositories/vouchers';
import type {Context} from '../context';
import {guardGuess} from '../rate-limits';
import {invalidFields} from '../refusal';
import type {Caller} from './caller';
import {readReceipt, spendReceipt} from './receipts';
import {addVipDays} from './vouchers';

/** The id of the approved referrer whose discount this code gives. */
export const requireReferral = async (
    context: Context,
    caller: Caller,
    code = '',
): Promise<string> => {
    const referrer = await guardGuess(context, caller, () =>
        findApprovedReferrer(context.db, code),
    );
    if (!referrer) {
        throw invalidFields({referrerCode: '推荐码无效，请核对后重试'});
    }
    if (referrer.userId === caller.userId) {
        throw invalidFields({referrerCode: '不能使用自己的推荐码'});
    }
    return referrer.userId;
};

export const verifyPurchase = async (
    context: Context,
    caller: Caller,
    {receipt, referrerCode}: VerifyRequest,
): Promise<VipExpiry> => {
    const {db, now} = context;
    const {userId} = caller;
    const {product, hash} = readReceipt(context, receipt, ['vip', 'referral']);
    const needsReferrer = product.kind === 'referral' && !(await findReceipt(db, hash));
    const referrerId = needsReferrer ? await requireReferral(context, caller, referrerCode) : null;
    return db.transaction().execute(async trx => {
        const current = await lockUser(trx, userId);
        const row = {
            hash,
            userId,
            productId: product.id,
            referrerId,
            createdAt: now().toISOString(),
        };
        return (await spendReceipt(trx, row))
            ? addVipDays(trx, userId, product.days, now())
            : current;
    });
};
