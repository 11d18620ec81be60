import {sql} from 'kysely';
import type {DataScope} from '../data-versions';
import type {Database} from '../database';
import {columnList} from '../insert-rows';
import {allOf, hasStagedKey, inStagedSlices, matchesStaged, type Condition} from './conditions';
import {
    anyTable,
    identityOf,
    isProvincial,
    isRanking,
    replacedTable,
    type DataTable,
} from './data-tables';
import type {Stage} from './stage';

export const countRows = async (db: Database, table: string, where: Condition) => {
    const {rows} = await sql<{count: number}>`
        select count(*) as count from ${sql.id(table)} where ${where}`.execute(db);
    return rows[0]!.count;
};

export const hasRows = async (db: Database, table: string, where: Condition) =>
    (await sql`select 1 from ${sql.id(table)} where ${where} limit 1`.execute(db)).rows.length > 0;

/**
 * The index never begins with the slice: PostgreSQL, which expects a handful of stored rows where
 * there are 100,000, would merge on it alone and compare every pair of rows in a slice.
 */
export const indexByKey = (stage: Stage): Promise<void> => {
    const {key, slice = []} = identityOf(stage.table);
    return stage.index([...key.slice(0, 1), ...slice, ...key.slice(1)]);
};

/** Readies a filled stage for comparison with the stored rows. */
export const readyStage = async (db: Database, stage: Stage): Promise<void> => {
    const {slice} = identityOf(stage.table);
    if (slice) {
        await stage.listSlices(slice);
    }
    if (await hasRows(db, stage.table, inStagedSlices(stage))) {
        await indexByKey(stage);
    }
};

/** How staged rows stand to the stored rows that have their keys. */
export const compareStaged = async (db: Database, stage: Stage) => {
    const {table, name, count} = stage;
    if (!(await hasRows(db, table, matchesStaged(stage)))) {
        return {added: count, replaced: 0, unchanged: 0};
    }
    const columns = columnList(stage.columns);
    const {rows} = await sql<{fresh: number; stale: number}>`
        select coalesce(sum(case when excess > 0 then excess end), 0) as fresh,
            coalesce(sum(case when excess < 0 then -excess end), 0) as stale
        from (
            select sum(side) as excess from (
                select ${columns}, 1 as side from ${sql.id(name)}
                union all
                select ${columns}, -1 from ${sql.id(table)} where ${matchesStaged(stage)}
            ) as sides group by ${columns}
        ) as balance`.execute(db);
    const {fresh, stale} = rows[0]!;
    return {added: Math.max(0, fresh - stale), replaced: stale, unchanged: count - fresh};
};

/** Of the stored rows that pass `where` in the staged slices, how many the stage has again. */
export const countRepeated = async (db: Database, stage: Stage, where: Condition) => {
    const stored = allOf(inStagedSlices(stage), where);
    return {
        stored: await countRows(db, stage.table, stored),
        repeated: await countRows(db, stage.table, allOf(stored, hasStagedKey(stage))),
    };
};

export const distinctValues = async (
    db: Database,
    table: string,
    column: string,
    where: Condition,
): Promise<string[]> => {
    const query = anyTable(db).selectFrom(table).select(column).distinct().where(where);
    return (await query.execute()).map(row => String(row[column]));
};

/** The caches that must go when rows of `table`, found in `source`, come or go. */
export const scopesOfRows = async (
    db: Database,
    table: DataTable,
    source: string,
    where: Condition,
): Promise<DataScope[]> => {
    if (isProvincial(table)) {
        return (await distinctValues(db, source, 'province', where)) as DataScope[];
    }
    return (await hasRows(db, source, where)) ? [isRanking(table) ? 'rankings' : 'catalogue'] : [];
};

/** Moves stored rows to the table's twin. */
export const retireRows = async (
    trx: Database,
    {table, columns}: Pick<Stage, 'table' | 'columns'>,
    where: Condition,
    importId: number,
): Promise<void> => {
    const list = columnList([...columns, 'importId']);
    const {numAffectedRows} = await sql`
        insert into ${sql.id(replacedTable(table))} (${list}, ${sql.id('replacedBy')})
        select ${list}, ${sql.lit(importId)} from ${sql.id(table)} where ${where}`.execute(trx);
    if (numAffectedRows) {
        await sql`delete from ${sql.id(table)} where ${where}`.execute(trx);
    }
};

export const copyStaged = async (trx: Database, stage: Stage, importId: number): Promise<void> => {
    const list = columnList(stage.columns);
    await sql`insert into ${sql.id(stage.table)} (${list}, ${sql.id('importId')})
        select ${list}, ${sql.lit(importId)} from ${sql.id(stage.name)}`.execute(trx);
};

/** PostgreSQL plans badly for freshly loaded rows until it has sampled what identifies them. */
export const refreshStatistics = async (db: Database, table: DataTable): Promise<void> => {
    const {key, slice = []} = identityOf(table);
    await sql`analyze ${sql.id(table)} (${columnList(['importId', ...slice, ...key])})`.execute(db);
};
