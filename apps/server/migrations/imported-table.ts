import {createIndex, createTable, required, type Schema} from './columns';

type Columns = Parameters<typeof createTable>[2];

/** A table that imports fill, and its twin, which keeps replaced rows so that undo can return them. */
export const createImportedTable = async (db: Schema, name: string, columns: Columns) => {
    const live = {importId: required('integer'), ...columns};
    const types = Object.entries(live).map(([column, rule]) => [
        column,
        typeof rule === 'string' ? rule : rule[0],
    ]);
    await createTable(db, name, live);
    await createTable(db, `${name}Replaced`, {
        ...Object.fromEntries(types),
        replacedBy: required('integer'),
    });
    await createIndex(db, `${name}Replaced`, ['replacedBy']);
};
