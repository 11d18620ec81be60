import type {Database} from './database';
import type {ProfileTable, TokenTable, UserTable} from './tables/accounts';

/** Inserts the user, or returns the one who already has this device secret. */
export const findOrCreateUser = (db: Database, user: UserTable) =>
    db
        .insertInto('users')
        .values(user)
        .onConflict(conflict =>
            conflict.column('secretHash').doUpdateSet({secretHash: user.secretHash}),
        )
        .returning('id')
        .executeTakeFirstOrThrow();

/** Makes other transactions on this user wait. An empty write is a lock on either database. */
export const lockUser = (db: Database, id: string) =>
    db
        .updateTable('users')
        .set(eb => ({createdAt: eb.ref('createdAt')}))
        .where('id', '=', id)
        .returning('vipExpiresAt')
        .executeTakeFirstOrThrow();

export const setVipExpiry = (db: Database, id: string, vipExpiresAt: string) =>
    db.updateTable('users').set({vipExpiresAt}).where('id', '=', id).execute();

export const deleteUser = (db: Database, id: string) =>
    db.deleteFrom('users').where('id', '=', id).execute();

export const insertToken = (db: Database, token: TokenTable) =>
    db.insertInto('tokens').values(token).execute();

export const deleteExpiredTokens = (db: Database, userId: string, now: string) =>
    db.deleteFrom('tokens').where('userId', '=', userId).where('expiresAt', '<=', now).execute();

/** A token's user, with the two expiry dates that decide VIP. */
export const findTokenHolder = (db: Database, hash: string, now: string) =>
    db
        .selectFrom('tokens')
        .innerJoin('users', 'users.id', 'tokens.userId')
        .leftJoin('familyPlaces', 'familyPlaces.memberId', 'users.id')
        .leftJoin('users as owner', 'owner.id', 'familyPlaces.ownerId')
        .select(['users.id', 'users.vipExpiresAt as own', 'owner.vipExpiresAt as family'])
        .where('tokens.hash', '=', hash)
        .where('tokens.expiresAt', '>', now)
        .executeTakeFirst();

export const findProfile = (db: Database, userId: string) =>
    db.selectFrom('profiles').selectAll().where('userId', '=', userId).executeTakeFirst();

export const upsertProfile = (db: Database, profile: ProfileTable) =>
    db
        .insertInto('profiles')
        .values(profile)
        .onConflict(conflict => conflict.column('userId').doUpdateSet(profile))
        .execute();
