import type {SheetRow} from '../files/sheet';
import type {Facts} from '../options';
import {foldHeader, likelyMeaningsOf, meaningsOf, type Field, type Meaning} from './synonyms';
import {factsIn, withoutUnknowns} from './title-facts';

export interface Header {
    index: number;
    /** The column's own heading, as written. */
    text: string;
    /** The heading that spans it in a header of several rows. */
    group: string;
    /** The spellings to look up, the most exact first. */
    spellings: string[];
    /** What those spellings can mean, in the same order. */
    meanings: Meaning[][];
    /** A year or track in the headings, as in 2024年最低分. */
    facts: Facts;
}

export type Column = Header & Meaning;

const YEAR_OR_TRACK =
    /(19|20)\d\d年?|(首选)?(物理|历史)(等?科目|学科)?[类组]?|[文理]科|文史类?|理工类?/gu;

const headerOf = (index: number, parts: string[]): Header => {
    const text = parts.at(-1) ?? '';
    const group = parts.slice(0, -1).join(' ');
    const plain = foldHeader(text.normalize('NFKC').replace(/[([][^)\]]*[)\]]/gu, ''));
    const bare = plain.replace(YEAR_OR_TRACK, '');
    const {year, track} = factsIn(`${group}；${text}`);
    // A heading that is only a year or a track takes its meaning from the one above it.
    const last = bare ? bare.replace(/\d+$/u, '') : foldHeader(group).replace(YEAR_OR_TRACK, '');
    const spellings = [
        ...new Set([foldHeader(group + text), foldHeader(text), plain, bare, last]),
    ].filter(Boolean);
    const meanings = [...spellings.map(meaningsOf), likelyMeaningsOf(bare)];
    const facts = withoutUnknowns({year, track});
    return {index, text, group, spellings, meanings, facts};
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
    for (const meanings of header.meanings) {
        const [best] = meanings
            .filter(({field}) => fields.includes(field))
            .sort(
                (a, b) =>
                    b.clarity - a.clarity || fields.indexOf(a.field) - fields.indexOf(b.field),
            );
        if (best) {
            return [{...header, field: best.field, clarity: best.clarity}];
        }
    }
    return [];
};

/** The columns that name these fields. A clear heading leaves a vague one to its other meanings. */
export const matchColumns = (headers: readonly Header[], fields: readonly Field[]): Column[] => {
    const columns = headers.flatMap(header => columnOf(header, fields));
    const isOutdone = ({field, clarity}: Column) =>
        columns.some(other => other.field === field && other.clarity > clarity);
    const outdone = columns.filter(isOutdone);
    const free = fields.filter(field => !columns.some(column => column.field === field));
    return [
        ...columns.filter(column => !isOutdone(column)),
        ...outdone.flatMap(column => columnOf(column, free)),
    ];
};
