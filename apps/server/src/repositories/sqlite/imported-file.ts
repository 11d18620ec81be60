import {sql} from 'kysely';
import {importedFileOf} from '../connect';
import type {Database} from '../database';
import {DATA_TABLES, replacedTable} from '../imports/data-tables';
import {cloneTables, dropTables, tablesIn} from './tables';

// A SQLite file has one write lock, so all that an import writes lives in a second file, where no
// sign-in waits for it. Migrations and backups know one file only. A table that the main file holds
// is therefore always the true one, and is moved out when the database is opened.

const IMPORTED_TABLES = new Set([
    'imports',
    'importRevision',
    'dataVersions',
    'offerings',
    ...DATA_TABLES,
    ...DATA_TABLES.map(replacedTable),
]);

/** Without this check, one file of the two would pass for a new or a broken installation. */
export const requireBothFiles = async (db: Database, mainFile: string): Promise<void> => {
    const {rows} = await sql<{name: string}>`
        select name from main.sqlite_master where name in ('users', 'imports')
        union select name from imported.sqlite_master where name = 'imports'`.execute(db);
    if (rows.length === 1) {
        const files = [mainFile, importedFileOf(mainFile)];
        const [kept, lost] = rows[0]!.name === 'users' ? files : files.toReversed();
        throw new Error(
            `${lost} is missing or empty, and belongs with ${kept}. Put it back, or move the ` +
                'folder aside and restore a backup. Nothing was changed.',
        );
    }
};

/** Brings the imported tables into the main file. */
export const gatherImported = async (trx: Database): Promise<void> => {
    const present = await tablesIn(trx, 'main');
    const absent = (await tablesIn(trx, 'imported')).filter(table => !present.includes(table));
    await cloneTables(trx, {from: 'imported', to: 'main'}, absent);
};

const stillInMain = async (db: Database) =>
    (await tablesIn(db, 'main')).filter(table => IMPORTED_TABLES.has(table));

/**
 * Moves the imported tables out of the main file. A crash can split a commit to two files, so the
 * copy is committed before the original is dropped.
 */
export const separateImported = async (db: Database): Promise<void> => {
    if ((await stillInMain(db)).length === 0) {
        return;
    }
    await db
        .transaction()
        .execute(async trx =>
            cloneTables(trx, {from: 'main', to: 'imported'}, await stillInMain(trx)),
        );
    await db.transaction().execute(async trx => dropTables(trx, 'main', await stillInMain(trx)));
    await sql`vacuum main`.execute(db);
    await sql`pragma wal_checkpoint(truncate)`.execute(db);
};
