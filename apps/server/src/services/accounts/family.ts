import {
    INVITE_CODE_LENGTH,
    INVITE_MINUTES,
    MAX_FAMILY_MEMBERS,
    type Family,
    type Invite,
} from '@college-advisor/contract/family';
import {addMinutes} from 'date-fns';
import type {Database} from '../../repositories/database';
import {
    deleteInvite,
    deletePlace,
    findInvite,
    findPlace,
    insertPlace,
    listMembers,
    replaceInvite,
} from '../../repositories/families';
import {lockUser} from '../../repositories/users';
import type {Context} from '../context';
import {guardGuess} from '../rate-limits';
import {invalidFields, Refusal} from '../refusal';
import {hashSecret, randomCode} from '../secrets';
import {requireVip, type Caller} from './caller';

export const readFamily = async ({db}: Context, {userId}: Caller): Promise<Family> => ({
    members: await listMembers(db, userId),
    joinedAt: (await findPlace(db, userId))?.joinedAt ?? null,
});

/** A new invitation replaces the last one. */
export const createInvite = async ({db, now}: Context, caller: Caller): Promise<Invite> => {
    requireVip(caller, '家庭共享');
    if (caller.vipSource !== 'own') {
        throw new Refusal('forbidden', '家人共享给你的 VIP 不能再转给他人');
    }
    const code = randomCode(INVITE_CODE_LENGTH);
    const expiresAt = addMinutes(now(), INVITE_MINUTES).toISOString();
    await replaceInvite(db, {codeHash: hashSecret(code), ownerId: caller.userId, expiresAt});
    return {code, expiresAt};
};

const takePlace = async (trx: Database, ownerId: string, memberId: string, joinedAt: string) => {
    // One order for every pair, so that two people joining each other cannot deadlock.
    for (const id of [ownerId, memberId].sort()) {
        await lockUser(trx, id);
    }
    const place = await findPlace(trx, memberId);
    if (place?.ownerId === ownerId) {
        return;
    }
    if (place) {
        throw new Refusal('conflict', '你已加入另一个家庭，请先退出');
    }
    if ((await listMembers(trx, ownerId)).length >= MAX_FAMILY_MEMBERS) {
        throw new Refusal('familyFull', `这个家庭已有 ${MAX_FAMILY_MEMBERS} 位成员，名额已满`);
    }
    await insertPlace(trx, {ownerId, memberId, joinedAt});
};

export const joinFamily = async (
    context: Context,
    caller: Caller,
    code: string,
): Promise<Family> => {
    const {db} = context;
    const now = context.now().toISOString();
    const invite = await guardGuess(context, caller, () => findInvite(db, hashSecret(code)));
    if (!invite) {
        throw invalidFields({code: '邀请码无效，请核对或请家人重新生成'});
    }
    if (invite.expiresAt <= now) {
        throw new Refusal('expired', '邀请码已过期，请家人重新生成');
    }
    if (invite.ownerId === caller.userId) {
        throw invalidFields({code: '这是你自己的邀请码，请发给家人使用'});
    }
    await db.transaction().execute(trx => takePlace(trx, invite.ownerId, caller.userId, now));
    return readFamily(context, caller);
};

/** A member leaves, or an owner removes a member and so also ends the open invitation. */
export const removeMember = async (
    context: Context,
    caller: Caller,
    memberId: string,
): Promise<Family> => {
    await context.db.transaction().execute(async trx => {
        const place = await findPlace(trx, memberId);
        if (!place || ![place.ownerId, place.memberId].includes(caller.userId)) {
            throw new Refusal('notFound', '没有找到这位家庭成员');
        }
        await deletePlace(trx, memberId);
        if (place.ownerId === caller.userId) {
            await deleteInvite(trx, caller.userId);
        }
    });
    return readFamily(context, caller);
};
