import type {Application, Referrer, ReferrerStatus} from '@college-advisor/contract/referrer';
import {findReferrer, listReferrers, upsertReferrer} from '../../repositories/referrers';
import {lockUser} from '../../repositories/users';
import type {Context} from '../context';
import {Refusal} from '../refusal';
import {randomCode} from '../secrets';

const REFERRER_CODE_LENGTH = 8;

export const readReferrer = async ({db}: Context, userId: string): Promise<Referrer> => {
    const row = await findReferrer(db, userId);
    return {status: row?.status ?? null, code: row?.status === 'approved' ? row.code : null};
};

/** Applying again corrects a waiting application, or reopens a rejected one. */
export const applyAsReferrer = (
    {db, now}: Context,
    userId: string,
    {name, phone}: Application,
): Promise<Referrer> =>
    db.transaction().execute(async trx => {
        await lockUser(trx, userId);
        if ((await findReferrer(trx, userId))?.status === 'approved') {
            throw new Refusal('conflict', '你已经是推荐人');
        }
        const referrer = {status: 'pending', code: null} as const;
        await upsertReferrer(trx, {
            ...referrer,
            userId,
            name,
            phone,
            createdAt: now().toISOString(),
        });
        return referrer;
    });

export const listApplicants = ({db}: Context, statuses: readonly ReferrerStatus[]) =>
    listReferrers(db, statuses);

/** The operator's decision. A rejected applicant's name and phone are not kept. */
export const decideApplication = ({db}: Context, userId: string, status: 'approved' | 'rejected') =>
    db.transaction().execute(async trx => {
        const row = await findReferrer(trx, userId);
        if (!row || row.status === 'rejected') {
            throw new Error(`User ${userId} has no open application. See "referrer list".`);
        }
        const decided =
            status === 'approved'
                ? {...row, status, code: row.code ?? randomCode(REFERRER_CODE_LENGTH)}
                : {...row, status, name: '', phone: ''};
        await upsertReferrer(trx, decided);
        return decided;
    });
