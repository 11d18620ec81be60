import {read, type CellObject, type WorkSheet} from '@e965/xlsx';
import {unzipSync, zipSync} from 'fflate';
import {Problem} from '../problem';
import {checkSize, LIMITS} from './limits';
import {CHUNK_ROWS, HEAD_ROWS, holdsText, type Sheet, type SheetRow} from './sheet';

const MAX_COLUMNS = 512;

const textOf = (cell: CellObject | undefined): string => {
    if (cell?.t === 'e') {
        return '#ERROR';
    }
    return cell?.v instanceof Date ? cell.v.toISOString().slice(0, 10) : String(cell?.v ?? '');
};

const rowsOf = (sheet: WorkSheet): SheetRow[] => {
    const grid: string[][] = [];
    (sheet['!data'] as CellObject[][] | undefined)?.forEach((cells, index) => {
        grid[index] = Array.from(cells?.slice(0, MAX_COLUMNS) ?? [], textOf);
    });
    // A cell merged downwards speaks for each row that it spans.
    for (const {s: first, e: last} of sheet['!merges'] ?? []) {
        const text = grid[first.r]?.[first.c] ?? '';
        for (const cells of grid.slice(first.r + 1, last.r + 1).filter(holdsText)) {
            cells[first.c] = text;
        }
    }
    return grid
        .map((cells, index) => ({number: index + 1, cells: Array.from(cells, cell => cell ?? '')}))
        .filter(row => holdsText(row.cells));
};

/** Unpacks no more than the archive declares, so one that understates its size gains nothing. */
const unpacked = (zip: Buffer): Buffer => {
    let total = 0;
    const files = unzipSync(zip, {
        filter: ({originalSize}) => {
            checkSize((total += originalSize), LIMITS.unpackedWorkbookBytes, 'its unpacked size');
            return true;
        },
    });
    return Buffer.from(zipSync(files, {level: 0}).buffer);
};

const readWorkbook = (content: Buffer | string) => {
    const isText = typeof content === 'string';
    try {
        const isZip = !isText && content.toString('latin1', 0, 2) === 'PK';
        return read(isZip ? unpacked(content) : content, {
            type: isText ? 'string' : 'buffer',
            raw: isText,
            dense: true,
            cellDates: true,
            cellText: false,
        });
    } catch (error) {
        const cause = (error as Error).message;
        throw error instanceof Problem
            ? error
            : new Problem(`it cannot be opened as a workbook (${cause}); save it again as .xlsx`);
    }
};

/** Text is a web page's tables: some authorities publish those under the name .xls. */
export const workbookSheets = (content: Buffer | string): Sheet[] => {
    const {SheetNames, Sheets} = readWorkbook(content);
    return SheetNames.map(name => {
        const rows = rowsOf(Sheets[name] ?? {});
        return {
            name,
            head: rows.slice(0, HEAD_ROWS),
            rows: () =>
                Array.from({length: Math.ceil(rows.length / CHUNK_ROWS)}, (_, chunk) =>
                    rows.slice(chunk * CHUNK_ROWS, (chunk + 1) * CHUNK_ROWS),
                ),
        };
    });
};
