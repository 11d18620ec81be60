import {existsSync} from 'node:fs';
import {PROVINCE_CODES} from '@college-advisor/contract/provinces';
import {markChanged} from '../../repositories/data-versions';
import {ALWAYS} from '../../repositories/imports/conditions';
import {countRows} from '../../repositories/imports/replacement';
import {listSqliteTables} from '../../repositories/snapshots/copy-tables';
import type {Context} from '../context';
import {closeContext, openContext} from '../open-context';
import {copyFromSqlite, withSqliteFile} from './backup';

/** The tables that hold more, or less, than a new installation's built-in rows. */
const usedTables = async ({db, settings}: Context): Promise<string[]> => {
    const fresh = await openContext({...settings, database: {kind: 'memory'}});
    try {
        const used: string[] = [];
        for (const table of await listSqliteTables(fresh.db)) {
            const differs =
                (await countRows(db, table, ALWAYS)) !== (await countRows(fresh.db, table, ALWAYS));
            used.push(...(differs ? [table] : []));
        }
        return used;
    } finally {
        await closeContext(fresh);
    }
};

/** Copies a whole SQLite installation into the context's unused database, in one transaction. */
export const moveToPostgres = async (target: Context, sqliteFile: string): Promise<void> => {
    if (!existsSync(sqliteFile)) {
        throw new Error(`There is no database at ${sqliteFile}. Set DATA_DIR to its folder.`);
    }
    const used = await usedTables(target);
    if (used.length > 0) {
        throw new Error(
            `The PostgreSQL database already holds data (${used.join(', ')}). Nothing was ` +
                'changed. Point DATABASE_URL at an empty database.',
        );
    }
    await withSqliteFile(sqliteFile, source => copyFromSqlite(source, target.db));
    await markChanged(target.db, ['catalogue', ...PROVINCE_CODES]);
};
