import type {Sheet, SheetRow} from '../files/sheet';
import {TABLE_KINDS} from '../kinds/all-kinds';
import type {TableKind} from '../kinds/table-kind';
import type {ImportOptions} from '../options';
import {columnLetter} from '../problem';
import {matchColumns, readHeaders, type Column, type Header} from './headers';
import {CLEAR, foldHeader, type Field} from './synonyms';

export interface FoundHeader {
    sheet: Sheet;
    kind: TableKind;
    rows: SheetRow[];
    headers: Header[];
    columns: Column[];
}

const MAX_HEADER_ROWS = 3;
const SCHOOL_WORD = /院校|学校|高校|大学|专业|school|universit|college|institution|ranking/iu;

const filled = (row: SheetRow): number => row.cells.filter(cell => cell.trim()).length;

/** The row at `end`, and the rows right above it that are no mere titles. */
const headerRows = (head: readonly SheetRow[], end: number): SheetRow[] => {
    const rows = head.slice(Math.max(0, end - MAX_HEADER_ROWS + 1), end + 1);
    const isApart = (row: SheetRow, index: number) =>
        index < rows.length - 1 &&
        (filled(row) < 2 ||
            rows[index + 1]!.number > row.number + 1 ||
            row.cells.some(cell => /[:：]\s*\S|[:：]\s*$/u.test(cell)));
    return rows.slice(rows.findLastIndex(isApart) + 1);
};

export const isChosen = (header: Header, choice: string): boolean =>
    /^[A-Z]{1,2}$/u.test(choice)
        ? columnLetter(header.index) === choice
        : header.spellings.includes(foldHeader(choice));

const columnsFor = (kind: TableKind, headers: Header[], options: ImportOptions): Column[] => {
    const choices = Object.entries(options.column ?? {}) as [Field, string][];
    const chosen = choices
        .filter(([field]) => kind.fields.includes(field))
        .flatMap(([field, choice]) =>
            headers
                .filter(header => isChosen(header, choice))
                .map(header => ({...header, field, clarity: CLEAR})),
        );
    const open = headers.filter(({index}) => !chosen.some(column => column.index === index));
    const fields = kind.fields.filter(field => !choices.some(([taken]) => taken === field));
    const matched = [...chosen, ...matchColumns(open, fields)];
    const rest = open.filter(({index}) => !matched.some(column => column.index === index));
    return [...matched, ...(kind.unnamedColumns?.(rest, matched) ?? [])];
};

const readingOf = (sheet: Sheet, rows: SheetRow[], options: ImportOptions) => {
    const headers = readHeaders(rows);
    const namesSchools = !options.table && headers.some(({text}) => SCHOOL_WORD.test(text));
    const readings = TABLE_KINDS.filter(({name}) => name === (options.table ?? name)).map(kind => {
        const columns = columnsFor(kind, headers, options);
        const clarity = (...fields: Field[]) =>
            Math.max(0, ...columns.filter(c => fields.includes(c.field)).map(c => c.clarity));
        const has = (...fields: Field[]) => clarity(...fields) > 0;
        const clearly = (...fields: Field[]) => clarity(...fields) === CLEAR;
        return {
            sheet,
            kind,
            rows,
            headers,
            columns,
            fit: kind.fit({has, clearly, namesSchools}, options),
        };
    });
    return (
        readings
            .filter(({fit}) => fit > 0)
            .sort((a, b) => b.fit - a.fit || fieldCount(b) - fieldCount(a))[0] ?? []
    );
};

export const fieldCount = ({columns}: FoundHeader): number =>
    new Set(columns.map(({field}) => field)).size;

/** The rows near the top of a sheet that name the most fields of one kind of table. */
export const findHeader = (sheet: Sheet, options: ImportOptions): FoundHeader | undefined =>
    sheet.head
        .flatMap((row, end) =>
            filled(row) < 2 ? [] : readingOf(sheet, headerRows(sheet.head, end), options),
        )
        .sort((a, b) => fieldCount(b) - fieldCount(a))[0];
