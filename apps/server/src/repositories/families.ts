import type {Database} from './database';
import type {FamilyInviteTable, FamilyPlaceTable} from './tables/accounts';

/** An owner has one invitation at a time. */
export const replaceInvite = (db: Database, invite: FamilyInviteTable) =>
    db
        .insertInto('familyInvites')
        .values(invite)
        .onConflict(conflict => conflict.column('ownerId').doUpdateSet(invite))
        .execute();

export const findInvite = (db: Database, codeHash: string) =>
    db.selectFrom('familyInvites').selectAll().where('codeHash', '=', codeHash).executeTakeFirst();

export const deleteInvite = (db: Database, ownerId: string) =>
    db.deleteFrom('familyInvites').where('ownerId', '=', ownerId).execute();

export const listMembers = (db: Database, ownerId: string) =>
    db
        .selectFrom('familyPlaces')
        .select(['memberId as userId', 'joinedAt'])
        .where('ownerId', '=', ownerId)
        .orderBy('joinedAt')
        .orderBy('memberId')
        .execute();

export const findPlace = (db: Database, memberId: string) =>
    db.selectFrom('familyPlaces').selectAll().where('memberId', '=', memberId).executeTakeFirst();

export const insertPlace = (db: Database, place: FamilyPlaceTable) =>
    db.insertInto('familyPlaces').values(place).execute();

export const deletePlace = (db: Database, memberId: string) =>
    db.deleteFrom('familyPlaces').where('memberId', '=', memberId).execute();
