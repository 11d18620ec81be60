import {sql} from 'kysely';
import type {Database, Tables} from '../database';
import {anyTable, type LooseRow} from '../imports/data-tables';
import {insertRows} from '../insert-rows';

export type Engine = 'sqlite' | 'postgres';

const PAGE_ROWS = 1000;

async function* sqlitePages(trx: Database, table: string) {
    for (let last = 0; ;) {
        const {rows} = await sql<LooseRow>`select rowid as "copy place", *
            from ${sql.id(table)} where rowid > ${last} order by rowid limit ${PAGE_ROWS}`.execute(
            trx,
        );
        if (rows.length === 0) {
            return;
        }
        last = rows.at(-1)!['copy place'] as number;
        yield rows.map(({'copy place': place, ...row}) => row);
    }
}

async function* postgresPages(trx: Database, table: string) {
    await sql`declare copied no scroll cursor for select * from ${sql.id(table)}`.execute(trx);
    for (;;) {
        const {rows} = await sql<LooseRow>`fetch ${sql.lit(PAGE_ROWS)} from copied`.execute(trx);
        if (rows.length === 0) {
            break;
        }
        yield rows;
    }
    await sql`close copied`.execute(trx);
}

const PAGES = {sqlite: sqlitePages, postgres: postgresPages};

/** Makes the target's tables hold exactly what the source's held at one moment. */
export const copyTables = (
    source: {db: Database; engine: Engine},
    targetTrx: Database,
    tables: readonly string[],
): Promise<void> =>
    source.db
        .transaction()
        .setAccessMode('read only')
        .setIsolationLevel('repeatable read')
        .execute(async sourceTrx => {
            for (const table of tables.toReversed()) {
                await anyTable(targetTrx).deleteFrom(table).execute();
            }
            for (const table of tables) {
                for await (const rows of PAGES[source.engine](sourceTrx, table)) {
                    await insertRows(targetTrx, table as keyof Tables, rows);
                }
            }
        });
