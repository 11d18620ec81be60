import {decideApplication} from '../services/accounts/referrer-applications';
import {createVouchers} from '../services/accounts/vouchers';
import type {Context} from '../services/context';

/** What an operator does from the command line, for tests that hold only a server. */

export const newVoucher = async ({context}: {context: Context}, days: number) =>
    (await createVouchers(context, {days, count: 1})).join();

export const approveReferrer = async ({context}: {context: Context}, userId: string) =>
    (await decideApplication(context, userId, 'approved')).code;
