import type {ColumnDefinitionBuilder} from 'kysely';
import {
    createIndex,
    createTable,
    createUniqueIndex,
    ownedByUser,
    primaryKey,
    required,
    type Schema,
} from './columns';

/** A row that outlives the account it mentions, and then mentions no one. */
const mentionsUser = [
    'text',
    (column: ColumnDefinitionBuilder) => column.references('users.id').onDelete('set null'),
] as const;

const createIdentity = async (db: Schema) => {
    await createTable(db, 'users', {
        id: primaryKey('text'),
        secretHash: 'text',
        vipExpiresAt: 'text',
        createdAt: required('text'),
    });
    await createUniqueIndex(db, 'users', ['secretHash']);
    await createTable(db, 'tokens', {
        hash: primaryKey('text'),
        userId: ownedByUser,
        expiresAt: required('text'),
    });
    await createIndex(db, 'tokens', ['userId']);
    await createTable(db, 'profiles', {
        userId: ownedByUser,
        name: required('text'),
        province: required('text'),
        track: required('text'),
        scoreMode: required('text'),
        estScore: 'integer',
        realScore: 'integer',
        rank: 'integer',
        juniorRank: 'integer',
        electives: required('text'),
        lastEstimate: 'text',
        estEditsUsed: required('integer'),
    });
    await createUniqueIndex(db, 'profiles', ['userId']);
};

const createMembership = async (db: Schema) => {
    await createTable(db, 'vouchers', {
        code: primaryKey('text'),
        days: required('integer'),
        batchId: 'text',
        createdAt: required('text'),
        redeemedAt: 'text',
        redeemedBy: mentionsUser,
    });
    await createIndex(db, 'vouchers', ['batchId']);
    await createIndex(db, 'vouchers', ['redeemedBy']);
    await createTable(db, 'receipts', {
        hash: primaryKey('text'),
        userId: mentionsUser,
        productId: required('text'),
        referrerId: mentionsUser,
        createdAt: required('text'),
    });
    await createIndex(db, 'receipts', ['userId']);
    await createIndex(db, 'receipts', ['referrerId']);
    await createTable(db, 'familyInvites', {
        codeHash: primaryKey('text'),
        ownerId: ownedByUser,
        expiresAt: required('text'),
    });
    await createUniqueIndex(db, 'familyInvites', ['ownerId']);
    await createTable(db, 'familyPlaces', {
        ownerId: ownedByUser,
        memberId: ownedByUser,
        joinedAt: required('text'),
    });
    await createIndex(db, 'familyPlaces', ['ownerId']);
    await createUniqueIndex(db, 'familyPlaces', ['memberId']);
};

const createReferrals = async (db: Schema) => {
    await createTable(db, 'referrers', {
        userId: ownedByUser,
        name: required('text'),
        phone: required('text'),
        status: required('text'),
        code: 'text',
        createdAt: required('text'),
    });
    await createUniqueIndex(db, 'referrers', ['userId']);
    await createUniqueIndex(db, 'referrers', ['code']);
    await createTable(db, 'codeBatches', {
        id: primaryKey('text'),
        referrerId: mentionsUser,
        count: required('integer'),
        days: required('integer'),
        createdAt: required('text'),
    });
    await createIndex(db, 'codeBatches', ['referrerId']);
    await createTable(db, 'shareRecords', {
        code: required('text'),
        referrerId: ownedByUser,
        sharedAt: required('text'),
    });
    await createIndex(db, 'shareRecords', ['referrerId']);
};

export const up = async (db: Schema): Promise<void> => {
    await createIdentity(db);
    await createMembership(db);
    await createReferrals(db);
};
