import type {DataScope} from '../repositories/data-versions';
import type {Database} from '../repositories/database';
import {allOf, ALWAYS, isOneOf} from '../repositories/imports/conditions';
import {
    addsNewcomers,
    DATA_TABLES,
    isProvincial,
    replacedTable,
    type DataTable,
} from '../repositories/imports/data-tables';
import {listImports, markUndone, readRevision} from '../repositories/imports/history';

import {distinctValues, scopesOfRows} from '../repositories/imports/replacement';
import {addedBy, importsInTheWay, replacedBy, revertTable} from '../repositories/imports/undo';
import type {ImportTable} from '../repositories/tables/imports';
import type {Context} from '../services/context';
import {commitChange, retryIfOvertaken} from './commit';

import {Problem} from './problem';

export const importHistory = ({db}: Context) => listImports(db);

/** Undoing a row that a later import has built on would lose track of what came before both. */
const requireUndoable = async (db: Database, id: number): Promise<ImportTable> => {
    const imports = await listImports(db);
    const record = imports.find(row => row.id === id);
    if (!record || record.undoneAt) {
        throw new Problem(record ? `Import ${id} is already undone.` : `There is no import ${id}.`);
    }
    const standing = imports.filter(row => row.id > id && !row.undoneAt).map(row => row.id);
    const later = new Set<number>();
    for (const table of DATA_TABLES.filter(
        name => name !== 'institutions' || name === record.tableName,
    )) {
        const ids = await distinctValues(db, replacedTable(table), 'replacedBy', addedBy(id));
        const inTheWay = await importsInTheWay(db, table, id, standing);
        [...ids, ...inTheWay].forEach(other => later.add(Number(other)));
    }
    if (later.size > 0) {
        const ids = [...later].sort((a, b) => b - a).join(', ');
        throw new Problem(
            `Rows that import ${id} added or removed have since been replaced. First undo ${ids}.`,
        );
    }
    return record;
};

const touchedTables = async (db: Database, {id, tableName}: ImportTable) => {
    const touched: {table: DataTable; scopes: DataScope[]}[] = [];
    // Institutions go last, when it is known which of them nothing points at any more.
    for (const table of DATA_TABLES.toReversed()) {
        const going = await scopesOfRows(db, table, table, addedBy(id));
        const coming = await scopesOfRows(db, table, replacedTable(table), replacedBy(id));
        const newcomers = addsNewcomers(tableName as DataTable, table);
        touched.push({
            table,
            scopes: [...(newcomers ? going.map(() => 'newcomers' as const) : going), ...coming],
        });
    }
    return touched
        .filter(({scopes}) => scopes.length > 0)
        .map(({table, scopes}) => ({
            table,
            scopes,
            within: isProvincial(table) ? isOneOf('province', scopes) : ALWAYS,
        }));
};

const undoOnce = async ({db, now}: Context, id: number) => {
    const revision = await readRevision(db);
    const tables = await touchedTables(db, await requireUndoable(db, id));
    const ofLines = tables.find(({table}) => table === 'admissionLines');
    const lines = ofLines && {
        source: replacedTable(ofLines.table),
        coming: replacedBy(id),
        going: allOf(ofLines.within, addedBy(id)),
    };
    const reverted: {table: DataTable; removed: number; restored: number}[] = [];
    await commitChange(
        db,
        {revision, lines, scopes: tables.flatMap(({scopes}) => scopes)},
        async trx => {
            await markUndone(trx, id, now().toISOString());
            for (const {table, within} of tables) {
                reverted.push({table, ...(await revertTable(trx, table, id, within))});
            }
        },
    );
    return reverted;
};

/** Takes back one import, in one transaction. */
export const undoImport = (context: Context, id: number) =>
    context.db.connection().execute(db => retryIfOvertaken(() => undoOnce({...context, db}, id)));
