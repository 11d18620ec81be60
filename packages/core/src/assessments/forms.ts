import type {TestItem} from '@college-advisor/contract/assessment';

export interface KeyedItem extends TestItem {
    scale: string;
    /** What each option adds to the scale. */
    points: number[];
}

/** A question with one option for each pole of a dimension. */
export type Choice = [text: string, firstPole: string, secondPole: string];

/** What a person of one type would say, and as many things that they would not. */
export interface Statements {
    typical: string[];
    opposite: string[];
}

const LIKENESS = ['很不像我', '不太像我', '说不准', '比较像我', '很像我'];
const ABILITY = ['弱很多', '弱一些', '差不多', '强一些', '强很多'];
const RISING = [0, 1, 2, 3, 4];
const FALLING = [4, 3, 2, 1, 0];

/** One from each list in turn, until all are used. */
const interleave = <Item>(lists: Item[][]): Item[] =>
    Array.from({length: Math.max(...lists.map(list => list.length))}).flatMap((_, round) =>
        lists.flatMap(list => list.slice(round, round + 1)),
    );

/**
 * Takes `count` items, evenly from the front of each scale's list. Every other list starts one
 * item in, so that neighbouring items are not all keyed the same way.
 */
export const assembleForm = (scales: KeyedItem[][], count: number): KeyedItem[] =>
    interleave(
        scales.map((items, index) => {
            const taken = items.slice(0, Math.ceil(count / scales.length));
            return [...taken.slice(index % 2), ...taken.slice(0, index % 2)];
        }),
    );

/** A point goes to the first pole, whose option is shown first and second in turn. */
export const keyChoices = (dimensions: Record<string, Choice[]>): KeyedItem[][] =>
    Object.entries(dimensions).map(([scale, choices], dimension) =>
        choices.map(([text, first, second], index) =>
            (index + Math.floor(dimension / 2)) % 2 === 0
                ? {scale, text, options: [first, second], points: [1, 0]}
                : {scale, text, options: [second, first], points: [0, 1]},
        ),
    );

/** Typical and opposite statements alternate, so agreeing with everything favours no type. */
export const keyStatements = (types: Record<string, Statements>): KeyedItem[][] =>
    Object.entries(types).map(([scale, {typical, opposite}]) =>
        interleave([
            typical.map(text => ({scale, text, options: LIKENESS, points: RISING})),
            opposite.map(text => ({scale, text, options: LIKENESS, points: FALLING})),
        ]),
    );

export const keySelfRatings = (ratings: [scale: string, text: string][]): KeyedItem[] =>
    ratings.map(([scale, text]) => ({scale, text, options: ABILITY, points: RISING}));
