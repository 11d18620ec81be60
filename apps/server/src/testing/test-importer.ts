import {mkdirSync, writeFileSync} from 'node:fs';
import {dirname, join} from 'node:path';
import {onTestFinished} from 'vitest';
import {importPaths} from '../import/import-paths';
import type {ImportOptions} from '../import/options';
import {anyTable, DATA_TABLES, type LooseRow} from '../repositories/imports/data-tables';
import {closeContext, openContext} from '../services/open-context';
import {readSettings} from '../services/settings';
import {scratchFolder} from './scratch-folder';
import {createTestDatabase} from './test-database';

export const HENAN: ImportOptions = {province: '41', year: 2025, track: 'physics', batch: '本科批'};

const inOrder = <Row>(rows: Row[]): Row[] =>
    rows.sort((a, b) => (JSON.stringify(a) < JSON.stringify(b) ? -1 : 1));

/** A database with the starter and a folder to write files in, both gone when the test ends. */
export const startImporter = async () => {
    const {location, drop} = await createTestDatabase();
    const context = await openContext({...readSettings({EXAM_YEAR: '2026'}), database: location});
    const folder = scratchFolder();
    onTestFinished(async () => {
        await closeContext(context);
        await drop();
    });
    let files = 0;

    const write = (name: string, content: string | Uint8Array): string => {
        mkdirSync(dirname(join(folder, name)), {recursive: true});
        writeFileSync(join(folder, name), content);
        return join(folder, name);
    };
    /** Each call is a file of a new name, unless `name` is given. */
    const load = async (
        content: string | Uint8Array,
        options: ImportOptions & {name?: string} = {},
    ) =>
        (
            await importPaths(
                context,
                [write(options.name ?? `file-${++files}.csv`, content)],
                options,
            )
        )[0]!;

    const all = (table: string): Promise<LooseRow[]> =>
        anyTable(context.db).selectFrom(table).selectAll().execute();
    /** Some columns of the imported rows, sorted. `institution` gives the institution's name. */
    const rows = async (table: string, ...columns: string[]) => {
        const names = new Map((await all('institutions')).map(({id, name}) => [id, name]));
        const imported = (await all(table)).filter(({importId}) => importId !== 0);
        return inOrder(
            imported.map(row =>
                columns.map(column =>
                    column === 'institution' ? names.get(row.institutionId) : row[column],
                ),
            ),
        );
    };
    /** Everything that readers of the data can see. */
    const everything = () =>
        Promise.all([...DATA_TABLES, 'offerings'].map(async table => inOrder(await all(table))));

    return {context, folder, write, load, all, rows, everything};
};
