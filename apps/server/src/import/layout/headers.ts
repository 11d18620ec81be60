import type {SheetRow} from '../files/sheet';
import type {Facts} from '../options';
import {clarityOf, foldHeader, type Field} from './synonyms';
import {factsIn, withoutUnknowns} from './title-facts';

export interface Header {
    index: number;
    /** The column's own heading, as written. */
    text: string;
    /** The heading that spans it in a header of several rows. */
    group: string;
    /** The spellings to look up, the most exact first. */
    spellings: string[];
    /** A year or track in the headings, as in 2024年最低分. */
    facts: Facts;
}

export interface Column extends Header {
    field: Field;
    clarity: number;
}

const YEAR_OR_TRACK =
    /(19|20)\d\d年?|(首选)?(物理|历史)(等?科目|学科)?[类组]?|[文理]科|文史类?|理工类?/gu;

const headerOf = (index: number, parts: string[]): Header => {
    const text = parts.at(-1) ?? '';
    const group = parts.slice(0, -1).join(' ');
    const plain = foldHeader(text.normalize('NFKC').replace(/[([][^)\]]*[)\]]/gu, ''));
    const bare = plain.replace(YEAR_OR_TRACK, '');
    const {year, track} = factsIn(`${group} ${text}`);
    // A heading that is only a year or a track takes its meaning from the one above it.
    const last = bare ? bare.replace(/\d+$/u, '') : foldHeader(group).replace(YEAR_OR_TRACK, '');
    const spellings = [foldHeader(group + text), foldHeader(text), plain, bare, last];
    const facts = withoutUnknowns({year, track});
    return {index, text, group, spellings: [...new Set(spellings)].filter(Boolean), facts};
};

/** Reads a header of one or more rows. An upper heading spans the empty cells to its right. */
export const readHeaders = (rows: readonly SheetRow[]): Header[] => {
    const width = Math.max(...rows.map(row => row.cells.length));
    const spanning = rows.map(() => '');
    return Array.from({length: width}, (_, index) => {
        const own = rows.map(row => (row.cells[index] ?? '').trim().replace(/\s+/gu, ' '));
        const lowest = own.findLastIndex(Boolean);
        own.forEach((text, level) => text && spanning.fill('', level).splice(level, 1, text));
        return headerOf(index, [...new Set(spanning.slice(0, lowest + 1).filter(Boolean))]);
    });
};

const columnOf = (header: Header, fields: readonly Field[]): Column[] => {
    for (const spelling of header.spellings) {
        const [best] = fields
            .map(field => ({...header, field, clarity: clarityOf(field, spelling)}))
            .filter(({clarity}) => clarity > 0)
            .sort((a, b) => b.clarity - a.clarity);
        if (best) {
            return [best];
        }
    }
    return [];
};

/** The columns that name one of these fields. A clear heading puts a vague one aside. */
export const matchColumns = (headers: readonly Header[], fields: readonly Field[]): Column[] => {
    const columns = headers.flatMap(header => columnOf(header, fields));
    return columns.filter(
        ({field, clarity}) =>
            !columns.some(other => other.field === field && other.clarity > clarity),
    );
};
