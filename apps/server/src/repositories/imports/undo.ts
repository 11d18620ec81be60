import {sql} from 'kysely';
import type {Database} from '../database';
import {allOf, anyOf, sameKey, type Condition} from './conditions';
import {dataColumns, replacedTable, type DataTable} from './data-tables';
import {isUnused} from './institution-use';
import {columnList} from './stage';

export const addedBy = (importId: number): Condition => sql`"importId" = ${importId}`;
export const replacedBy = (importId: number): Condition => sql`"replacedBy" = ${importId}`;

/** An institution that the import made stays for as long as anything points at it. */
const goesWith = (table: DataTable, importId: number): Condition => {
    const hadEarlierRow: Condition = sql`id in
        (select id from ${sql.id(replacedTable(table))} where ${replacedBy(importId)})`;
    return table === 'institutions'
        ? allOf(addedBy(importId), anyOf(hadEarlierRow, isUnused))
        : addedBy(importId);
};

/** Takes an import's rows out and puts back those that it replaced, unless a later one has since. */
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
            (select 1 from ${live} where ${sameKey(table, table, replacedTable(table))})`.execute(
        trx,
    );
    await sql`delete from ${twin} where ${replacedBy(importId)}`.execute(trx);
    return {removed: Number(removed.numAffectedRows), restored: Number(restored.numAffectedRows)};
};
