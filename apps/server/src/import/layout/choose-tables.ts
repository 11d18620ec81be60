import {isDeepStrictEqual} from 'node:util';
import type {Sheet} from '../files/sheet';
import type {Notes} from '../notes';
import type {ImportOptions} from '../options';
import {Problem, quoted} from '../problem';
import {fieldCount, findHeader, type FoundHeader} from './find-header';
import {disagreement, layOut, showFact, type Layout} from './layout';

const noHeader = (sheets: readonly Sheet[]): Problem => {
    const rows = sheets.flatMap(sheet => sheet.head.slice(0, 5));
    const cellsOf = (row: (typeof rows)[number]) => row.cells.filter(cell => cell.trim());
    const [widest] = rows.toSorted(
        (a, b) => Math.min(cellsOf(b).length, 3) - Math.min(cellsOf(a).length, 3),
    );
    const seen = widest
        ? ` (row ${widest.number} holds ${cellsOf(widest).slice(0, 8).map(quoted).join(', ')})`
        : '';
    return new Problem(
        `no header row names the columns of a known table${seen}; add or rename the headings as ` +
            'the operator guide lists them, or name a column, as in --column minScore=D',
    );
};

const namedSheets = (sheets: Sheet[], wanted: string[]): Sheet[] =>
    wanted.flatMap(name => {
        const named = name === 'all' ? sheets : sheets.filter(sheet => sheet.name === name);
        if (named.length === 0) {
            const names = sheets.map(sheet => sheet.name).join(', ');
            throw new Problem(`it has no sheet ${quoted(name)}, only ${names}`);
        }
        return named;
    });

const headersIn = (sheets: Sheet[], options: ImportOptions): FoundHeader[] => {
    const isText = sheets.every(({name}) => name === null);
    const wanted =
        options.sheet && !isText ? [...new Set(namedSheets(sheets, options.sheet))] : sheets;
    const found = wanted.flatMap(sheet => findHeader(sheet, options) ?? []);
    if (found.length === 0) {
        throw noHeader(wanted);
    }
    return isText ? found.sort((a, b) => fieldCount(b) - fieldCount(a)).slice(0, 1) : found;
};

/**
 * The tables to read from a file. A further sheet is read when its title or name sets it apart,
 * as 物理类 and 历史类 do. Otherwise it may be a working copy, which would count every line twice.
 */
export const chooseTables = (sheets: Sheet[], options: ImportOptions, notes: Notes): Layout[] => {
    const all = headersIn(sheets, options).map(found => layOut(found, options));
    const agreeing = all.filter(({stated}) => !disagreement(stated, options));
    if (agreeing.length === 0) {
        const {stated} = all[0]!;
        const name = disagreement(stated, options)!;
        throw new Problem(
            `its title says ${showFact(name, stated)}, but --${name} gives another; ` +
                'correct the flag, or add --ignore-titles',
        );
    }
    const chosen = agreeing.filter(
        ({kind, stated}, index) =>
            kind === agreeing[0]!.kind &&
            (options.sheet ||
                !agreeing
                    .slice(0, index)
                    .some(earlier =>
                        isDeepStrictEqual({...earlier.stated, ...stated}, earlier.stated),
                    )),
    );
    for (const sheet of sheets.filter(({name, head}) => name !== null && head.length > 0)) {
        if (!options.sheet && !chosen.some(layout => layout.sheet === sheet)) {
            notes.say(`Sheet ${sheet.name} was passed over; --sheet NAME or --sheet all reads it.`);
        }
    }
    return chosen;
};
