import {groupBy} from '@college-advisor/contract/collections';
import type {Facts} from '../options';
import {columnLetter, Problem} from '../problem';
import type {Column, Header} from './headers';
import type {Field} from './synonyms';

/** One record's worth of columns. Tables printed side by side give several records to a row. */
export interface Block {
    columns: Partial<Record<Field, Column>>;
    /** The columns that no other block shares. */
    own: Column[];
    facts: Facts;
}

/** One such column beside several years' or tracks' columns cannot be true of them all. */
const FIGURES: readonly Field[] = [
    'minScore',
    'avgScore',
    'minRank',
    'planCount',
    'count',
    'cumulativeRank',
    'points',
];
const EVERYONE = /全体|全部|所有|合计|总计|^(all|total)$/iu;

export const describeColumn = ({index, group, text}: Header): string =>
    `${columnLetter(index)} (${[group, text].filter(Boolean).join(' ') || 'no heading'})`;

const sameField = (columns: readonly Column[]) => [...groupBy(columns, c => c.field).values()];

/** Shandong counts 全体 beside each elective subject; only the whole cohort gives a rank. */
const wholeCohort = (columns: Column[]): Column[] => {
    const everyone = columns.filter(({group}) => EVERYONE.test(group));
    return columns.length > 1 && everyone.length > 0
        ? everyone.map(column => ({...column, facts: {}}))
        : columns;
};

const factsKey = ({facts}: Column): string => `${facts.year ?? ''}${facts.track ?? ''}`;

/** The nth columns of each repeated field, where the whole run of headings simply repeats. */
const inTurn = (repeated: Column[][], repeatsWith: readonly Field[]): Column[][] | null => {
    const [first = []] = repeated;
    const runs = first.map((_, turn) => repeated.flatMap(columns => columns[turn] ?? []));
    const regular =
        repeated.every(columns => columns.length === first.length) &&
        repeated.some(([column]) => repeatsWith.includes(column!.field));
    return regular ? runs : null;
};

const byHeading = (repeated: Column[][]): Column[][] | null => {
    const runs = [...groupBy(repeated.flat(), factsKey)];
    const distinct = runs.every(([key, run]) => key && sameField(run).length === run.length);
    return distinct ? runs.map(([, run]) => run) : null;
};

const ambiguity = (repeated: Column[][]): Problem => {
    const [columns = []] = repeated;
    const shown = columns.slice(0, 4).map(describeColumn).join(', ');
    const flags = repeated.map(
        ([first]) => `--column ${first!.field}=${columnLetter(first!.index)}`,
    );
    return new Problem(
        `columns ${shown}${columns.length > 4 ? ', …' : ''} could each be ${columns[0]!.field}; ` +
            `choose, as in ${flags.join(' ')}`,
    );
};

const blockOf = (shared: Column[], own: Column[]): Block => {
    const stated = (own.length > 0 ? own : shared).map(column => column.facts);
    const years = new Set(stated.flatMap(({year}) => year ?? []));
    if (years.size > 1) {
        throw new Problem(`its columns are headed by different years (${[...years].join(', ')})`);
    }
    return {
        columns: Object.fromEntries([...shared, ...own].map(column => [column.field, column])),
        own,
        facts: Object.assign({}, ...stated),
    };
};

export const splitIntoBlocks = (
    columns: readonly Column[],
    repeatsWith: readonly Field[] = [],
): Block[] => {
    const fields = sameField(columns).map(wholeCohort);
    const repeated = fields.filter(same => same.length > 1);
    const single = fields.filter(same => same.length === 1).flat();
    if (repeated.length === 0) {
        return [blockOf(single, [])];
    }
    // 2024位次 beside 2024分数 and 2023分数 belongs to 2024 alone.
    const dated = single.filter(column =>
        repeated.flat().some(c => factsKey(c) && factsKey(c) === factsKey(column)),
    );
    const headed = byHeading([...repeated, dated]);
    const runs = headed ?? inTurn(repeated, repeatsWith);
    if (!runs) {
        throw ambiguity(repeated);
    }
    const shared = single.filter(
        column => !(headed && (dated.includes(column) || FIGURES.includes(column.field))),
    );
    return runs.map(run => blockOf(shared, run));
};
