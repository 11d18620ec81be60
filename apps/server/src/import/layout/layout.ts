import {PROVINCES, TRACK_LINEAGE} from '@college-advisor/contract/provinces';
import type {Facts, ImportOptions} from '../options';
import {Problem, quoted} from '../problem';
import {splitIntoBlocks, type Block} from './blocks';
import {isChosen, type FoundHeader} from './find-header';
import type {Column} from './headers';
import {factsIn, isRemark} from './title-facts';

/** One sheet's table as it is understood. */
export interface Layout extends FoundHeader {
    blocks: Block[];
    /** The text above the header, and the sheet's name. */
    titles: string[];
    stated: Facts;
}

export const showFact = (name: keyof Facts, facts: Facts): string =>
    `${name} ${name === 'province' ? PROVINCES[facts.province!].name : facts[name]}`;

/** The first of province, year and track on which a flag and the file disagree. */
export const disagreement = (stated: Facts, flags: Facts) =>
    (['province', 'year', 'track'] as const).find(name => {
        if (name === 'track' && stated.track && flags.track) {
            return TRACK_LINEAGE[stated.track].at(-1) !== TRACK_LINEAGE[flags.track].at(-1);
        }
        return stated[name] && flags[name] && stated[name] !== flags[name];
    });

const checkChoices = ({kind, headers}: FoundHeader, options: ImportOptions): void => {
    for (const [field, choice] of Object.entries(options.column ?? {})) {
        if (!kind.fields.some(known => known === field)) {
            throw new Problem(`--column takes one of ${kind.fields.join(', ')}, not ${field}`);
        }
        if (choice !== 'none' && !headers.some(header => isChosen(header, choice))) {
            throw new Problem(`--column ${field}: there is no column ${quoted(choice)}`);
        }
    }
};

/** Among tables side by side, a flag chooses. */
const chosenBlocks = (blocks: Block[], options: ImportOptions): Block[] => {
    const chosen = blocks.filter(block => !disagreement(block.facts, options));
    if (chosen.length === 0) {
        const {facts} = blocks[0]!;
        const name = disagreement(facts, options)!;
        throw new Problem(`its header says ${showFact(name, facts)}, which --${name} contradicts`);
    }
    return chosen;
};

/** A heading merged over a code and a name stands above the code; the name is one to the right. */
const pastCodes = ({sheet, rows, headers, columns}: FoundHeader): Column[] => {
    const first = sheet.head.find(row => row.number > rows.at(-1)!.number)?.cells ?? [];
    return columns.map(column => {
        const {field, index} = column;
        const isCode = /^\s*[A-Z]?\d[\dA-Z]*\s*$/u.test(first[index] ?? '');
        const hasNameNext =
            !headers[index + 1]?.text && /\p{Script=Han}/u.test(first[index + 1] ?? '');
        const moves = (field === 'institution' || field === 'program') && isCode && hasNameNext;
        return moves ? {...column, index: index + 1} : column;
    });
};

export const layOut = (found: FoundHeader, options: ImportOptions): Layout => {
    const {sheet, kind, rows} = found;
    const columns = pastCodes(found);
    checkChoices(found, options);
    const above = sheet.head
        .filter(row => row.number < rows[0]!.number)
        .map(row => row.cells.map(cell => cell.trim()).filter(Boolean))
        .map(cells => cells.filter(cell => !isRemark(cell) && cell.length < 100).join(' '));
    const titles = [...above, sheet.name ?? ''].filter(Boolean);
    try {
        const blocks = chosenBlocks(splitIntoBlocks(columns, kind.repeatsWith), options);
        const all = options.ignoreTitles ? {} : factsIn(titles.join('；'));
        const stated = Object.entries(all).filter(([name]) => {
            const [{columns: named}] = blocks as [Block];
            return kind.fields.some(
                field => field === name && (!named[field] || field === 'province'),
            );
        });
        return {...found, columns, blocks, titles, stated: Object.fromEntries(stated)};
    } catch (error) {
        const place = `row ${rows.at(-1)!.number}`;
        throw error instanceof Problem ? new Problem(`${place}: ${error.message}`) : error;
    }
};
