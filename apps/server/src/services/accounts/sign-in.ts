import type {Session} from '@college-advisor/contract/account';
import {entitlementAt} from '@college-advisor/core/entitlement';
import {addDays} from 'date-fns';
import {
    deleteExpiredTokens,
    findOrCreateUser,
    findTokenHolder,
    insertToken,
} from '../../repositories/users';
import type {Context} from '../context';
import {Refusal} from '../refusal';
import {hashSecret, randomCode, randomToken} from '../secrets';
import type {Caller} from './caller';

const USER_ID_LENGTH = 14;
const TOKEN_DAYS = 730;

export const signIn = ({db, now}: Context, deviceSecret?: string): Promise<Session> =>
    db.transaction().execute(async trx => {
        const {id: userId} = await findOrCreateUser(trx, {
            id: randomCode(USER_ID_LENGTH),
            secretHash: deviceSecret ? hashSecret(deviceSecret) : null,
            vipExpiresAt: null,
            createdAt: now().toISOString(),
        });
        const token = randomToken();
        await deleteExpiredTokens(trx, userId, now().toISOString());
        await insertToken(trx, {
            hash: hashSecret(token),
            userId,
            expiresAt: addDays(now(), TOKEN_DAYS).toISOString(),
        });
        return {userId, token};
    });

export const identify = async (
    context: Context,
    token: string | undefined,
    address: string,
): Promise<Caller> => {
    const now = context.now();
    const holder =
        token && (await findTokenHolder(context.db, hashSecret(token), now.toISOString()));
    if (!holder) {
        throw new Refusal('unauthorized', '登录已失效，请重试');
    }
    return {userId: holder.id, address, ...entitlementAt(holder, now)};
};
