import {mkdirSync} from 'node:fs';
import {dirname} from 'node:path';
import Sqlite from 'better-sqlite3';
import {Kysely, PostgresDialect} from 'kysely';
import pg from 'pg';
import type {Database, Tables} from './database';
import {PatientSqliteDialect} from './sqlite/dialect';

export type DatabaseLocation =
    {kind: 'sqlite'; file: string} | {kind: 'postgres'; url: string} | {kind: 'memory'};

/** Where the imported tables of a SQLite database are kept. */
export const importedFileOf = (file: string): string =>
    file.replace(/(\.sqlite)?$/u, '.imported.sqlite');

const openSqlite = (file: string, importedFile: string): Database => {
    const sqlite = new Sqlite(file);
    sqlite.prepare('attach ? as imported').run(importedFile);
    for (const name of ['main', 'imported']) {
        sqlite.pragma(`${name}.journal_mode = WAL`);
        sqlite.pragma(`${name}.synchronous = FULL`);
    }
    sqlite.pragma('foreign_keys = ON');
    return new Kysely<Tables>({dialect: new PatientSqliteDialect(sqlite)});
};

const openPool = (connectionString: string): pg.Pool => {
    const types = new pg.TypeOverrides();
    // Counts and sums arrive as text otherwise; SQLite gives numbers.
    types.setTypeParser(pg.types.builtins.INT8, Number);
    types.setTypeParser(pg.types.builtins.NUMERIC, Number);
    const pool = new pg.Pool({connectionString, types, connectionTimeoutMillis: 10_000});
    // A restart drops every connection. Queries report it and the pool reconnects, but an
    // unheard error event would end the process.
    pool.on('error', () => {});
    pool.on('connect', client => client.on('error', () => {}));
    return pool;
};

export const connect = (location: DatabaseLocation): Database => {
    if (location.kind === 'postgres') {
        return new Kysely<Tables>({dialect: new PostgresDialect({pool: openPool(location.url)})});
    }
    if (location.kind === 'memory') {
        return openSqlite(':memory:', ':memory:');
    }
    mkdirSync(dirname(location.file), {recursive: true});
    return openSqlite(location.file, importedFileOf(location.file));
};
