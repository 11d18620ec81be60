import {readdir, stat} from 'node:fs/promises';
import {join, sep} from 'node:path';
import {Problem} from '../problem';

const TABLE_FILE = /\.(csv|tsv|txt|xlsx?)(\.gz)?$/iu;
/** Documentation, hidden files, and the lock files of open spreadsheets. */
const NOT_DATA = /^(\.|~\$|__MACOSX$|readme|licen[cs]e)|\.(md|markdown)$/iu;

const inFolder = async (folder: string, onOther: (path: string) => void): Promise<string[]> => {
    const files: string[] = [];
    for (const entry of (await readdir(folder, {recursive: true})).sort()) {
        const path = join(folder, entry);
        if (entry.split(sep).some(part => NOT_DATA.test(part)) || !(await stat(path)).isFile()) {
            continue;
        }
        if (TABLE_FILE.test(entry)) {
            files.push(path);
        } else {
            onOther(path);
        }
    }
    if (files.length === 0) {
        throw new Problem(`${folder}: the folder holds no .csv, .tsv, .txt, .xls or .xlsx file`);
    }
    return files;
};

/** The files named, and the tables in the folders named, at any depth. */
export const findFiles = async (paths: readonly string[], onOther: (path: string) => void) => {
    const files: string[] = [];
    for (const path of paths) {
        const found = await stat(path).catch(() => null);
        if (!found?.isDirectory() && !found?.isFile()) {
            throw new Problem(`${path}: there is no such file or folder`);
        }
        files.push(...(found.isDirectory() ? await inFolder(path, onOther) : [path]));
    }
    return [...new Set(files)];
};
