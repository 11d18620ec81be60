export interface SheetRow {
    /** As a spreadsheet numbers it, from 1. */
    number: number;
    cells: string[];
}

/** One grid of text: a workbook's sheet, or a text file read with one separator. */
export interface Sheet {
    /** Null for a text file. */
    name: string | null;
    /** The first rows that hold anything, among which the header must be. */
    head: SheetRow[];
    /** Every row that holds anything, in chunks. Reports the share that has been read. */
    rows: (onProgress: (share: number) => void) => AsyncIterable<SheetRow[]> | SheetRow[][];
}

export const HEAD_ROWS = 40;
export const CHUNK_ROWS = 200;

export const holdsText = (cells: readonly string[]): boolean =>
    cells.some(cell => cell.trim() !== '');
