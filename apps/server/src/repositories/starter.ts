import type {Database} from './database';

export const hasInstitutions = async (db: Database): Promise<boolean> =>
    (await db.selectFrom('institutions').select('id').limit(1).execute()).length > 0;

/** True for one transaction only. Another that tries meanwhile waits for that one to end. */
export const claimStarterInstall = async (db: Database): Promise<boolean> => {
    const claimed = await db
        .insertInto('dataVersions')
        .values({scope: 'starter', version: 'installed'})
        .onConflict(conflict => conflict.column('scope').doNothing())
        .returning('scope')
        .execute();
    return claimed.length > 0;
};
