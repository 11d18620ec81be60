import {existsSync} from 'node:fs';
import {chmod, copyFile, mkdir, mkdtemp, rename, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {dirname, join} from 'node:path';
import {connect} from '../../repositories/connect';
import {EVERY_SCOPE, markChanged} from '../../repositories/data-versions';
import type {Database} from '../../repositories/database';
import {advanceRevision, readRevision} from '../../repositories/imports/history';
import {migrate} from '../../repositories/migrate';
import {copyTables} from '../../repositories/snapshots/copy-tables';
import {
    isSoundDatabase,
    overwriteSqlite,
    writeSqliteCopy,
} from '../../repositories/snapshots/sqlite-files';
import {listSqliteTables} from '../../repositories/sqlite/tables';
import type {Context} from '../context';

/** A backup holds accounts, so only its owner may read it. */
const OWNER_ONLY = 0o600;

const withScratchFile = async (parent: string, work: (file: string) => Promise<void>) => {
    const folder = await mkdtemp(join(parent, '.college-advisor-'));
    try {
        await work(join(folder, 'copy.sqlite'));
    } finally {
        await rm(folder, {recursive: true, force: true});
    }
};

/** Opens a backup at today's schema for the length of `work`. Its tables stay in the one file. */
const withBackupFile = async (file: string, work: (db: Database) => Promise<void>) => {
    const db = connect({kind: 'sqlite', file});
    try {
        await migrate(db);
        await work(db);
    } finally {
        await db.destroy();
    }
};

export const copyFromSqlite = async (source: Database, target: Database): Promise<void> => {
    const tables = await listSqliteTables(source);
    await target
        .transaction()
        .execute(trx => copyTables({db: source, engine: 'sqlite'}, trx, tables));
};

const copyFromPostgres = (source: Database, file: string) =>
    withBackupFile(file, async target => {
        const tables = await listSqliteTables(target);
        await target
            .transaction()
            .execute(trx => copyTables({db: source, engine: 'postgres'}, trx, tables));
    });

/** Writes everything, accounts included, to one SQLite file, which appears only once it is whole. */
export const backUp = async ({db, settings}: Context, file: string): Promise<void> => {
    if (existsSync(file)) {
        throw new Error(`${file} already exists. Give the backup a new name.`);
    }
    await mkdir(dirname(file), {recursive: true});
    const write = settings.database.kind === 'postgres' ? copyFromPostgres : writeSqliteCopy;
    await withScratchFile(dirname(file), async scratch => {
        await write(db, scratch);
        await chmod(scratch, OWNER_ONLY);
        await rename(scratch, file);
    });
};

/** Puts a backup in place of everything, after saving what is there to `keepAs`. */
export const restore = (context: Context, file: string, keepAs: string): Promise<void> =>
    withScratchFile(tmpdir(), async scratch => {
        await copyFile(file, scratch);
        await chmod(scratch, OWNER_ONLY);
        if (!isSoundDatabase(scratch)) {
            throw new Error(`${file} is damaged or is not a backup. Nothing was changed.`);
        }
        await withBackupFile(scratch, async source => {
            // New versions make running servers drop what they hold, and running imports start again.
            await markChanged(source, EVERY_SCOPE);
            await advanceRevision(source, await readRevision(source));
            await backUp(context, keepAs);
            await (context.settings.database.kind === 'postgres'
                ? copyFromSqlite(source, context.db)
                : overwriteSqlite(context.db, scratch));
        });
    });
