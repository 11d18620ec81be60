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

/** Refuses a database from a newer version, and returns the migrations that any other has had. */
export const refuseNewer = async (db: Database): Promise<string[]> => {
    const applied = await appliedMigrations(db);
    const unknown = applied.filter(name => !(name in MIGRATIONS));
    if (unknown.length > 0) {
        throw new Error(
            `This database was written by a newer version (migration ${unknown.join(', ')}). ` +
                'Nothing was changed. Upgrade college-advisor to open it.',
        );
    }
    return applied;
};

/**
 * Brings a database up to date. One that is current, or newer than this code, is not written.
 * `prepare` runs before each migration, in its transaction.
 */
export const migrate = async (
    db: Database,
    prepare?: (trx: Database) => Promise<void>,
): Promise<void> => {
    const applied = await refuseNewer(db);
    if (applied.length === Object.keys(MIGRATIONS).length) {
        return;
    }
    const migrations = Object.entries(MIGRATIONS).map(([name, migration]) => {
        const up = async (trx: Database) => {
            await prepare?.(trx);
            await migration.up(trx);
        };
        return [name, {up}] as const;
    });
    const provider = {getMigrations: async () => Object.fromEntries(migrations)};
    const {error} = await new Migrator({db, provider}).migrateToLatest();
    if (error) {
        throw error;
    }
};
