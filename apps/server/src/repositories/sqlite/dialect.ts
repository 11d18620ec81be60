import {setTimeout as sleep} from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import {
    SqliteAdapter,
    SqliteDialect,
    SqliteDriver,
    type DatabaseConnection,
    type TransactionSettings,
    type SqliteDatabase,
} from 'kysely';
import {LRUCache} from 'lru-cache';
import type {Database} from '../database';

/** Under the app's 15 s timeout, so that the user hears the refusal. */
const LOCK_WAIT_MS = 12_000;
const STILL_LOCKED =
    `Another command has held the database for ${LOCK_WAIT_MS / 1000} s, so this change was not ` +
    'made. Run it again when that one has finished.';
const RETRY_MS = 20;
const PREPARED_SQL_CHARACTERS = 500_000;

export const isSqliteBusy = (error: unknown): boolean =>
    error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY');

/** `begin immediate` would lock every file. This write of nothing locks the main one alone. */
const LOCK_ACCOUNTS = 'delete from main.kysely_migration_lock where 0';

/**
 * A transaction that locks a file only by writing to it, as PostgreSQL's lock rows. To be able to
 * wait for that lock, it must write to the file before it reads from it.
 */
export const withoutAccountsLock = (db: Database) =>
    db.transaction().setIsolationLevel('read committed');

/** The addon takes three times as long to make an object of a row as JavaScript does. */
const readObjects = (statement: Sqlite.Statement<unknown[]>, parameters: readonly unknown[]) => {
    const rows = statement.raw().all(parameters) as unknown[][];
    const names = statement.columns().map(({name}) => name);
    // Copies of one object share its shape, which keeps wide rows quick to read.
    const blank = Object.fromEntries<unknown>(names.map(name => [name, null]));
    return rows.map(values => {
        const row = {...blank};
        names.forEach((name, at) => (row[name] = values[at]));
        return row;
    });
};

/** Kysely prepares every statement afresh, which can cost more than running it. */
const withPreparedStatements = (database: Sqlite.Database): SqliteDatabase => {
    const statements = new LRUCache<string, Sqlite.Statement<unknown[]>>({
        maxSize: PREPARED_SQL_CHARACTERS,
        sizeCalculation: (_statement, text) => text.length,
        memoMethod: text => database.prepare(text),
    });
    return {
        prepare: text => {
            const kept = statements.memo(text);
            const statement = kept.busy ? database.prepare(text) : kept;
            return {
                reader: statement.reader,
                all: parameters => readObjects(statement, parameters),
                run: parameters => statement.run(parameters),
                iterate: parameters => statement.raw(false).iterate(parameters),
            };
        },
        close: () => database.close(),
    };
};

/**
 * SQLite's own busy timeout sleeps on the event loop, so one sign-in during a restore would stall
 * every request. This driver waits with the connection released, and reads go on meanwhile.
 */
class PatientDriver extends SqliteDriver {
    constructor(private readonly database: Sqlite.Database) {
        super({database: withPreparedStatements(database)});
    }

    override async acquireConnection(): Promise<DatabaseConnection> {
        const connection = await super.acquireConnection();
        return {
            executeQuery: query => this.whenFree(() => connection.executeQuery(query)),
            streamQuery: (query, size) => connection.streamQuery(query, size),
        };
    }

    /** A writer takes the lock at the start, so that what it reads stays true. */
    override async beginTransaction(_: DatabaseConnection, settings?: TransactionSettings) {
        const locks =
            settings?.accessMode !== 'read only' && settings?.isolationLevel !== 'read committed';
        await this.whenFree(async () => {
            this.database.exec('begin');
            try {
                this.database.exec(locks ? LOCK_ACCOUNTS : '');
            } catch (error) {
                this.database.exec('rollback');
                throw error;
            }
        });
    }

    private async whenFree<Result>(run: () => Promise<Result>): Promise<Result> {
        const deadline = Date.now() + LOCK_WAIT_MS;
        for (;;) {
            try {
                return await run();
            } catch (error) {
                if (!isSqliteBusy(error)) {
                    throw error;
                }
                if (Date.now() > deadline) {
                    throw new Sqlite.SqliteError(STILL_LOCKED, 'SQLITE_BUSY');
                }
                await (this.database.inTransaction ? sleep(RETRY_MS) : this.giveWay());
            }
        }
    }

    private async giveWay(): Promise<void> {
        await super.releaseConnection();
        await sleep(RETRY_MS);
        await super.acquireConnection();
    }
}

/** SQLite can roll back schema changes, which makes a migration all or nothing. */
class TransactionalAdapter extends SqliteAdapter {
    override get supportsTransactionalDdl(): boolean {
        return true;
    }
}

export class PatientSqliteDialect extends SqliteDialect {
    constructor(private readonly database: Sqlite.Database) {
        super({database});
        database.pragma('busy_timeout = 0');
    }

    override createDriver() {
        return new PatientDriver(this.database);
    }

    override createAdapter() {
        return new TransactionalAdapter();
    }
}
