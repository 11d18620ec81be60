import Sqlite from 'better-sqlite3';
import {sql} from 'kysely';
import type {Database} from '../database';
import {withoutAccountsLock} from '../sqlite/dialect';
import {cloneTables, tablesIn} from '../sqlite/tables';

const withBackup = async (db: Database, file: string, work: () => Promise<void>) => {
    await sql`attach ${file} as backup`.execute(db);
    try {
        await work();
    } finally {
        await sql`detach backup`.execute(db);
    }
};

/** One compact file of the two. Other connections go on reading and writing meanwhile. */
export const writeSqliteCopy = async (db: Database, file: string): Promise<void> => {
    await sql`vacuum into ${file}`.execute(db);
    await withBackup(db, file, () =>
        withoutAccountsLock(db).execute(async trx =>
            cloneTables(trx, {from: 'imported', to: 'backup'}, await tablesIn(trx, 'imported')),
        ),
    );
};

/** Whether a file is a whole database of this program's. */
export const isSoundDatabase = (file: string): boolean => {
    const sqlite = new Sqlite(file, {fileMustExist: true});
    try {
        sqlite.prepare('select 1 from imports, users, kysely_migration limit 0');
        return sqlite.pragma('quick_check', {simple: true}) === 'ok';
    } catch (error) {
        if (error instanceof Sqlite.SqliteError) {
            return false;
        }
        throw error;
    } finally {
        sqlite.close();
    }
};

/** Replaces every table with that of a copy at today's schema, while servers keep running. */
export const overwriteSqlite = async (db: Database, file: string): Promise<void> => {
    // Listed first: a transaction that has read a file cannot wait for an import to release it.
    const tables = {imported: await tablesIn(db, 'imported'), main: await tablesIn(db, 'main')};
    await withBackup(db, file, () =>
        db.transaction().execute(async trx => {
            for (const to of ['imported', 'main'] as const) {
                await cloneTables(trx, {from: 'backup', to}, tables[to]);
            }
        }),
    );
};
