import {basename} from 'node:path';
import type {Notes} from '../notes';
import type {Facts, ImportOptions} from '../options';
import {describeColumn} from './blocks';
import {showFact, type Layout} from './layout';
import {CLEAR, foldHeader} from './synonyms';
import {rankingNamedIn, withoutUnknowns} from './title-facts';

const FACTS = ['province', 'year', 'track', 'batch', 'ranking', 'scope', 'round'] as const;

/** The flags that mean something to this kind of table, and a ranking that the file's name gives. */
export const givenFacts = (
    path: string,
    layout: Layout,
    options: ImportOptions,
    notes: Notes,
): Facts => {
    const {kind, stated, blocks} = layout;
    const names = FACTS.filter(name => kind.fields.includes(name));
    const flags = withoutUnknowns(Object.fromEntries(names.map(name => [name, options[name]])));
    const lacksRanking =
        names.includes('ranking') &&
        !(flags.ranking ?? stated.ranking ?? blocks[0]!.columns.ranking);
    const ranking = lacksRanking ? rankingNamedIn(basename(path)) : undefined;
    if (ranking) {
        notes.say(`Taken from the file's name: ranking ${ranking}.`);
    }
    return {...flags, ...withoutUnknowns({ranking})};
};

/** Tells the operator what rests on a title or on a vague heading. */
export const noteAssumptions = (
    {sheet, stated, columns}: Layout,
    given: Facts,
    notes: Notes,
): void => {
    const fromTitle = FACTS.filter(name => stated[name] && !given[name]);
    if (fromTitle.length > 0) {
        const facts = fromTitle.map(name => showFact(name, stated)).join(', ');
        notes.say(`Taken from the title${sheet.name ? ` of sheet ${sheet.name}` : ''}: ${facts}.`);
    }
    const vague = columns
        .filter(
            ({clarity, field, text}) => clarity < CLEAR && foldHeader(text) !== foldHeader(field),
        )
        .map(column => `${describeColumn(column)} as ${column.field}`);
    if (vague.length > 0) {
        notes.say(`Read ${vague.join(', ')}; --column chooses otherwise.`);
    }
};
