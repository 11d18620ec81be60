import {existsSync} from 'node:fs';
import {EVERY_SCOPE, markChanged} from '../../repositories/data-versions';
import {ALWAYS} from '../../repositories/imports/conditions';
import {countRows} from '../../repositories/imports/replacement';
import {listSqliteTables} from '../../repositories/sqlite/tables';
import type {Context} from '../context';
import {usingContext} from '../open-context';
import {copyFromSqlite} from './backup';

/** The tables that hold more, or less, than a new installation's built-in rows. */
const usedTables = ({db, settings}: Context): Promise<string[]> =>
    usingContext({...settings, database: {kind: 'memory'}}, async fresh => {
        const used: string[] = [];
        for (const table of await listSqliteTables(fresh.db)) {
            const differs =
                (await countRows(db, table, ALWAYS)) !== (await countRows(fresh.db, table, ALWAYS));
            used.push(...(differs ? [table] : []));
        }
        return used;
    });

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
    await usingContext({...target.settings, database: {kind: 'sqlite', file: sqliteFile}}, source =>
        copyFromSqlite(source.db, target.db),
    );
    await markChanged(target.db, EVERY_SCOPE);
};
