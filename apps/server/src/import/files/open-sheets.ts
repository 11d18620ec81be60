import {Problem} from '../problem';
import {encodingOf, readStart} from './bytes';
import {checkSize, LIMITS} from './limits';
import type {Sheet} from './sheet';
import {textSheets} from './text-sheets';
import {workbookSheets} from './workbook-sheets';

const START_BYTES = 20_000;
/** A zip archive (.xlsx) or a compound file (.xls). */
const WORKBOOK_MAGIC = /^(504b0304|d0cf11e0)/u;

const readWhole = async (path: string): Promise<Buffer> => {
    const bytes = await readStart(path, LIMITS.workbookBytes);
    checkSize(bytes.length, LIMITS.workbookBytes, "the workbook's size");
    return bytes;
};

/** Goes by a file's content, since a download's name often lies about its format. */
export const openSheets = async (path: string): Promise<Sheet[]> => {
    const start = (await readStart(path, START_BYTES)).subarray(0, START_BYTES);
    if (WORKBOOK_MAGIC.test(start.toString('hex', 0, 4))) {
        return workbookSheets(await readWhole(path));
    }
    const encoding = encodingOf(start);
    const text = new TextDecoder(encoding).decode(start);
    if (text.trim() === '') {
        throw new Problem('the file is empty');
    }
    if (text.startsWith('%PDF')) {
        throw new Problem('it is a PDF; copy its table into a spreadsheet and import that');
    }
    return /^\s*<[!?a-z]/iu.test(text)
        ? workbookSheets(new TextDecoder(encoding).decode(await readWhole(path)))
        : textSheets(path, text, encoding);
};
