import {sql} from 'kysely';
import type {Database} from '../database';
import type {Condition} from './conditions';

/** VACUUM may renumber rows, and counts as a change of schema. */
const schemaVersion = async (db: Database) =>
    (await sql<{schema_version: number}>`pragma schema_version`.execute(db)).rows[0]!
        .schema_version;

/**
 * SQLite has one write lock, and every sign-in waits for it. So the rows that pass a costly test
 * are found beforehand, and the transaction names them by number. The test may read imported data
 * only, which the revision guards.
 */
export const pinRows = async (db: Database, table: string, where: Condition) => {
    const numbering = await schemaVersion(db);
    const {rows} = await sql<{numbers: string}>`
        select json_group_array(rowid) as numbers from ${sql.id(table)} where ${where}`.execute(db);
    return async (trx: Database): Promise<Condition> =>
        (await schemaVersion(trx)) === numbering
            ? sql`rowid in (select value from json_each(${rows[0]!.numbers}))`
            : where;
};
