import type {Subject} from '@college-advisor/contract/enums';
import {fieldErrors} from '@college-advisor/contract/errors';
import {
    FREE_ESTIMATE_EDITS,
    profileRulesFor,
    type Profile,
    type ProfileInput,
} from '@college-advisor/contract/profile';
import {estimateIn, reviseEstimate, type Estimate} from '@college-advisor/core/estimate-edits';
import type {ProfileTable} from '../../repositories/tables/accounts';
import {findProfile, lockUser, upsertProfile} from '../../repositories/users';
import {examYear, type Context} from '../context';
import {invalidFields, Refusal} from '../refusal';
import {requireVip, type Caller} from './caller';

const toProfile = (row: ProfileTable): Profile => {
    const {name, province, track, scoreMode, estScore, realScore, rank, juniorRank} = row;
    const electives = JSON.parse(row.electives) as Subject[];
    const results = {scoreMode, estScore, realScore, rank, juniorRank};
    return {name, province, track, ...results, electives, estEditsUsed: row.estEditsUsed};
};

export const readProfile = async ({db}: Context, userId: string): Promise<Profile | null> => {
    const row = await findProfile(db, userId);
    return row ? toProfile(row) : null;
};

export const requireProfile = async (context: Context, {userId}: Caller): Promise<Profile> => {
    const profile = await readProfile(context, userId);
    if (!profile) {
        throw new Refusal('profileRequired', '请先填写考生信息');
    }
    return profile;
};

/** Replaces the whole profile. Only a free user's edits of the estimate are counted. */
export const saveProfile = async (
    context: Context,
    caller: Caller,
    input: ProfileInput,
): Promise<Profile> => {
    const checked = profileRulesFor(examYear(context)).safeParse(input);
    if (!checked.success) {
        throw invalidFields(fieldErrors(checked.error));
    }
    return context.db.transaction().execute(async trx => {
        await lockUser(trx, caller.userId);
        const before = await findProfile(trx, caller.userId);
        const last = JSON.parse(before?.lastEstimate ?? 'null') as Estimate | null;
        const {remembered, edited} = reviseEstimate(last, estimateIn(input));
        const editsUsed = before?.estEditsUsed ?? 0;
        if (edited && editsUsed >= FREE_ESTIMATE_EDITS) {
            requireVip(caller, '免费修改次数已用完，再次修改预估成绩');
        }
        const row: ProfileTable = {
            userId: caller.userId,
            name: input.name,
            province: input.province,
            track: input.track,
            scoreMode: input.scoreMode,
            estScore: input.estScore ?? null,
            realScore: input.realScore ?? null,
            rank: input.rank ?? null,
            juniorRank: input.juniorRank ?? null,
            electives: JSON.stringify(input.electives ?? []),
            lastEstimate: remembered && JSON.stringify(remembered),
            estEditsUsed: editsUsed + Number(edited && !caller.vip),
        };
        await upsertProfile(trx, row);
        return toProfile(row);
    });
};
