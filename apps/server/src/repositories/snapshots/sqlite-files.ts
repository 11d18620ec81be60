import {setTimeout as sleep} from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import {sql} from 'kysely';
import type {Database} from '../database';

const LOCK_ATTEMPTS = 600;
const RETRY_MS = 50;
const EVERY_PAGE = 2 ** 31 - 1;

/** One consistent, compact file. Other connections go on reading and writing meanwhile. */
export const writeSqliteCopy = async (db: Database, file: string): Promise<void> => {
    await sql`vacuum into ${file}`.execute(db);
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

/** Replaces a database page by page in one transaction, so that it can be open in a server. */
export const overwriteSqlite = async (sourceFile: string, targetFile: string): Promise<void> => {
    const source = new Sqlite(sourceFile, {fileMustExist: true});
    try {
        for (let attempt = 0; attempt < LOCK_ATTEMPTS; attempt++) {
            // When the target is locked at the start, the driver reports success with no pages.
            const {totalPages} = await source.backup(targetFile, {progress: () => EVERY_PAGE});
            if (totalPages > 0) {
                return;
            }
            await sleep(RETRY_MS);
        }
        throw new Error('The database stayed locked by another writer. Nothing was changed.');
    } finally {
        source.close();
    }
};
