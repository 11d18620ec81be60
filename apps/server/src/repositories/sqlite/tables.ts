import {sql} from 'kysely';
import type {Database} from '../database';

/** What a connection calls its files: the accounts, the imported data, and a backup. */
export type FileName = 'main' | 'imported' | 'backup';

/** In the order that they were created, so that a table comes after those that it refers to. */
export const tablesIn = async (db: Database, file: FileName): Promise<string[]> => {
    const {rows} = await sql<{name: string}>`select name from ${sql.id(file, 'sqlite_master')}
        where type = 'table' order by rowid`.execute(db);
    return rows.map(({name}) => name).filter(name => !/^(sqlite|kysely)_/u.test(name));
};

export const listSqliteTables = async (db: Database): Promise<string[]> => [
    ...(await tablesIn(db, 'main')),
    ...(await tablesIn(db, 'imported')),
];

export const dropTables = async (trx: Database, file: FileName, tables: readonly string[]) => {
    for (const table of tables.toReversed()) {
        await sql`drop table if exists ${sql.id(file, table)}`.execute(trx);
    }
};

/** SQLite stores every definition with exactly this opening, and without the file's name. */
const OPENING = /^CREATE (TABLE|INDEX|UNIQUE INDEX) /u;

/** Copies tables, with their indexes, over any of the same names in another file. */
export const cloneTables = async (
    trx: Database,
    {from, to}: {from: FileName; to: FileName},
    tables: readonly string[],
): Promise<void> => {
    await dropTables(trx, to, tables);
    for (const table of tables) {
        const {rows} = await sql<{sql: string}>`select sql from ${sql.id(from, 'sqlite_master')}
            where tbl_name = ${table} and sql is not null order by type desc`.execute(trx);
        for (const definition of rows) {
            await sql.raw(definition.sql.replace(OPENING, `$&${to}.`)).execute(trx);
        }
        await sql`insert into ${sql.id(to, table)} select * from ${sql.id(from, table)}`.execute(
            trx,
        );
    }
};
