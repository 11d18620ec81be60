import {Migrator, sql} from 'kysely';
import {MIGRATIONS} from '../../migrations';
import type {Database} from './database';

const HISTORY_TABLE = 'kysely_migration';

const appliedMigrations = async (db: Database): Promise<string[]> => {
    const tables = await db.introspection.getTables({withInternalKyselyTables: true});
    if (!tables.some(({name}) => name === HISTORY_TABLE)) {
        return [];
    }
    const {rows} = await sql<{name: string}>`select name from ${sql.id(HISTORY_TABLE)}`.execute(db);
    return rows.map(({name}) => name);
};

/** Brings a database up to date. One that is current, or newer than this code, is not written. */
export const migrate = async (db: Database): Promise<void> => {
    const applied = await appliedMigrations(db);
    const unknown = applied.filter(name => !(name in MIGRATIONS));
    if (unknown.length > 0) {
        throw new Error(
            `This database was written by a newer version (migration ${unknown.join(', ')}). ` +
                'Nothing was changed. Upgrade college-advisor to open it.',
        );
    }
    if (applied.length < Object.keys(MIGRATIONS).length) {
        const provider = {getMigrations: async () => MIGRATIONS};
        const {error} = await new Migrator({db, provider}).migrateToLatest();
        if (error) {
            throw error;
        }
    }
};
