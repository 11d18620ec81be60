import type {Account} from '@college-advisor/contract/account';
import {deleteUser} from '../../repositories/users';
import {examYear, type Context} from '../context';
import type {Caller} from './caller';
import {readProfile} from './profile';
import {readReferrer} from './referrer-applications';

export const readAccount = async (context: Context, caller: Caller): Promise<Account> => {
    const {userId, vip, vipExpiresAt, vipSource} = caller;
    const {status} = await readReferrer(context, userId);
    const level = status === 'approved' ? 'referrer' : vip ? 'vip' : 'free';
    const profile = await readProfile(context, userId);
    return {userId, level, vip, vipExpiresAt, vipSource, profile, examYear: examYear(context)};
};

/** Every row that the user owns goes with the user, by its foreign key. */
export const deleteAccount = async ({db}: Context, {userId}: Caller): Promise<void> => {
    await deleteUser(db, userId);
};
