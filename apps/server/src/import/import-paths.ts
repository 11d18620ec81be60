import type {Context} from '../services/context';
import {findFiles} from './files/find-files';
import {importFile, openFile, type FileReport} from './import-file';
import {TABLE_KINDS} from './kinds/all-kinds';
import type {ImportOptions} from './options';
import {Problem} from './problem';

export interface ImportListener {
    onProgress?: (path: string, share: number) => void;
    onReport?: (report: FileReport) => void;
    /** A file in a folder that is no table. */
    onOther?: (path: string) => void;
}

const inFile = async <Result>(path: string, work: Promise<Result>): Promise<Result> => {
    try {
        return await work;
    } catch (error) {
        const message = `${path}: ${(error as Error).message}`;
        throw error instanceof Problem ? new Problem(message) : new Error(message, {cause: error});
    }
};

/** Within one kind of table, a full catalogue goes before files that only add to it. */
const loadingOrder = async (path: string, options: ImportOptions): Promise<number> => {
    const {kind, columns} = (await openFile(path, options)).layouts[0]!;
    const has = (field: string) => columns.some(column => column.field === field);
    return TABLE_KINDS.indexOf(kind) + (has('authority') || has('level') ? 0 : 0.5);
};

/**
 * Loads files and folders, each table after those that it relies on. Every header is read before
 * anything is stored. The first file that fails ends the run, and those before it stay loaded.
 */
export const importPaths = async (
    context: Context,
    paths: readonly string[],
    options: ImportOptions = {},
    {onProgress, onReport, onOther = () => {}}: ImportListener = {},
): Promise<FileReport[]> => {
    const found = await findFiles(paths, onOther);
    const files: {path: string; order: number}[] = [];
    for (const path of found) {
        files.push({
            path,
            order: found.length > 1 ? await inFile(path, loadingOrder(path, options)) : 0,
        });
    }
    files.sort((a, b) => a.order - b.order);
    const reports: FileReport[] = [];
    for (const {path} of files) {
        const report = await inFile(
            path,
            importFile(context, path, options, share => onProgress?.(path, share)),
        );
        onReport?.(report);
        reports.push(report);
    }
    return reports;
};
