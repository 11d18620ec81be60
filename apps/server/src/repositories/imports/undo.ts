import {sql} from 'kysely';
import type {Database} from '../database';
import {columnList} from '../insert-rows';
import {allOf, anyOf, hasStagedKey, isOneOf, sameKey, type Condition} from './conditions';
import {dataColumns, replacedTable, type DataTable} from './data-tables';
import {isUnused} from './institution-use';
import {hasRows, indexByKey} from './replacement';
import {Stage} from './stage';

export const addedBy = (importId: number): Condition => sql`"importId" = ${importId}`;
export const replacedBy = (importId: number): Condition => sql`"replacedBy" = ${importId}`;

/**
 * Those of the `later` imports that have, or had, a row where this one's undo would put one back.
 * Needs a single connection.
 */
export const importsInTheWay = async (
    db: Database,
    table: DataTable,
    importId: number,
    later: readonly number[],
): Promise<number[]> => {
    if (later.length === 0 || !(await hasRows(db, replacedTable(table), replacedBy(importId)))) {
        return [];
    }
    // Replaced rows have no index on their key, and a staged copy can have one.
    const stage = await Stage.open(db, table);
    try {
        await sql`insert into ${sql.id(stage.name)} select ${columnList(stage.columns)}
            from ${sql.id(replacedTable(table))} where ${replacedBy(importId)}`.execute(db);
        await indexByKey(stage);
        const blockersIn = (source: string) => sql`
            select "importId" from ${sql.id(source)} as ${sql.id(table)}
            where ${isOneOf('importId', later)} and ${hasStagedKey(stage)}`;
        const {rows} = await sql<{importId: number}>`
            ${blockersIn(table)} union ${blockersIn(replacedTable(table))}`.execute(db);
        return rows.map(row => row.importId);
    } finally {
        await stage.close();
    }
};

/** An institution that the import made stays for as long as anything points at it. */
const goesWith = (table: DataTable, importId: number): Condition => {
    const hadEarlierRow: Condition = sql`id in
        (select id from ${sql.id(replacedTable(table))} where ${replacedBy(importId)})`;
    return table === 'institutions'
        ? allOf(addedBy(importId), anyOf(hadEarlierRow, isUnused))
        : addedBy(importId);
};

/**
 * Takes an import's rows out and puts back those that it replaced, unless another import's row has
 * their key. Rows of one import may share a key, and then belong side by side.
 */
export const revertTable = async (
    trx: Database,
    table: DataTable,
    importId: number,
    where: Condition,
) => {
    const [live, twin] = [sql.id(table), sql.id(replacedTable(table))];
    const columns = columnList([...(await dataColumns(trx, table)), 'importId']);
    const removed = await sql`delete from ${live}
        where ${where} and ${goesWith(table, importId)}`.execute(trx);
    const restored = await sql`insert into ${live} (${columns})
        select ${columns} from ${twin} where ${replacedBy(importId)} and not exists
            (select 1 from ${live} where ${sameKey(table, table, replacedTable(table))}
                and ${live}."importId" <> ${twin}."importId")`.execute(trx);
    await sql`delete from ${twin} where ${replacedBy(importId)}`.execute(trx);
    return {removed: Number(removed.numAffectedRows), restored: Number(restored.numAffectedRows)};
};
