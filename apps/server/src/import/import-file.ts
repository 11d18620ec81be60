import {resolve} from 'node:path';
import type {DataTable} from '../repositories/imports/data-tables';
import {listImports, readRevision, recordImport} from '../repositories/imports/history';
import {refreshStatistics} from '../repositories/imports/replacement';
import type {Context} from '../services/context';
import {commitChange, retryIfOvertaken} from './commit';
import {Draft} from './draft';
import {openSheets} from './files/open-sheets';
import {chooseTables} from './layout/choose-tables';
import type {Layout} from './layout/layout';
import {Notes} from './notes';
import type {ImportOptions} from './options';
import {planImport, type Counts} from './plan';
import {readFile, type OpenFile, type UnmatchedName} from './read-file';
import {writePlan} from './write-plan';

export interface FileReport {
    path: string;
    layouts: Layout[];
    /** Null after a dry run, and where the file changed nothing. */
    importId: number | null;
    rowsRead: number;
    counts: Partial<Record<DataTable, Counts>>;
    preview: object[];
    notes: string[];
    unmatched: UnmatchedName[];
}

export const openFile = async (path: string, options: ImportOptions): Promise<OpenFile> => {
    const notes = new Notes();
    return {path, notes, layouts: chooseTables(await openSheets(path), options, notes)};
};

const importOnce = async (
    context: Context,
    path: string,
    options: ImportOptions,
    onProgress: (share: number) => void,
): Promise<FileReport> => {
    const {db, now, settings} = context;
    const file = await openFile(path, options);
    const {table} = file.layouts[0]!.kind;
    const filePath = resolve(path);
    const revision = await readRevision(db);
    const draft = new Draft(db);
    try {
        const {rowsRead, unmatched, preview} = await readFile(db, file, draft, options, onProgress);
        const plan = await planImport(db, draft, {table, filePath, replaces: options.replaces});
        const id = ((await listImports(db)).at(-1)?.id ?? 0) + 1;
        const commits = !options.dryRun && plan.scopes.size > 0;
        if (commits) {
            await commitChange(db, {...plan, revision}, async trx => {
                await recordImport(trx, {
                    id,
                    importedAt: now().toISOString(),
                    source: options.source ?? filePath,
                    filePath,
                    tableName: table,
                    rowCount: rowsRead,
                    undoneAt: null,
                });
                await writePlan(trx, plan, id);
            });
        }
        if (commits && settings.database.kind === 'postgres') {
            await refreshStatistics(db, table);
        }
        return {
            path,
            layouts: file.layouts,
            importId: commits ? id : null,
            rowsRead,
            counts: Object.fromEntries(plan.tables.map(({stage, counts}) => [stage.table, counts])),
            preview,
            notes: file.notes.list(),
            unmatched,
        };
    } finally {
        await draft.discard();
    }
};

/** Loads one file, wholly or not at all. */
export const importFile = (
    context: Context,
    path: string,
    options: ImportOptions,
    onProgress: (share: number) => void,
): Promise<FileReport> =>
    context.db
        .connection()
        .execute(db =>
            retryIfOvertaken(() => importOnce({...context, db}, path, options, onProgress)),
        );
