import {inSlice, storedRows, type Slice} from '../../repositories/imports/lookups';
import type {Row} from '../layout/row';
import {sliceName} from './slice';
import type {Session} from './table-kind';

interface Step {
    score: number;
    cumulativeRank: number;
}

export interface Entry extends Step {
    row: Row;
    count: number | null;
}

const highestFirst = (a: Step, b: Step) => b.score - a.score;

/** The first two neighbours that no score table could hold. */
const firstClash = <Kind extends Step>(steps: readonly Kind[]): [Kind, Kind] | undefined => {
    const at = steps.findIndex((step, index) => {
        const above = steps[index - 1] ?? step;
        return (
            above !== step &&
            (above.score === step.score || above.cumulativeRank > step.cumulativeRank)
        );
    });
    return at < 0 ? undefined : [steps[at - 1]!, steps[at]!];
};

const sumCounts = (entries: Entry[], {notes}: Session): void => {
    notes.say('There is no cumulative column, so ranks were summed from the counts, top down.');
    let total = 0;
    for (const entry of entries) {
        total += entry.count ?? 0;
        entry.cumulativeRank = total;
    }
};

const checkEntries = (entries: Entry[], {notes}: Session): void => {
    const [above, below] = firstClash(entries) ?? [];
    if (above && below) {
        const cause =
            above.score === below.score
                ? 'one score cannot have two ranks; give each track its own table'
                : 'a cumulative rank cannot fall as the score falls; correct one of them';
        below.row.fail(
            'cumulativeRank',
            `${below.score} points has rank ${below.cumulativeRank}, but ${above.score} has ` +
                `${above.cumulativeRank} (${above.row.place()}): the table is not monotone, ${cause}`,
        );
    }
    entries.forEach(({row, score, count, cumulativeRank}, index) => {
        const before = entries[index - 1];
        if (
            before?.score === score + 1 &&
            count &&
            before.cumulativeRank + count !== cumulativeRank
        ) {
            notes.tally('whose count is not the step in the cumulative rank', () =>
                row.place('count'),
            );
        }
    });
};

/** Stored scores that the file lacks are kept, unless the two cannot be one table. */
const reconcile = async (slice: Slice, entries: Entry[], session: Session): Promise<void> => {
    const stored = await storedRows(session.db, 'scoreRanks', inSlice(slice));
    const scores = new Set(entries.map(({score}) => score));
    const kept = stored.filter(({score}) => !scores.has(score));
    const clash = firstClash<Step | Entry>([...entries, ...kept].sort(highestFirst));
    if (!clash) {
        return;
    }
    const entry = clash.find(step => 'row' in step)!;
    const other = clash.find(step => step !== entry)!;
    if (entries.length * 2 < stored.length && session.options.replaces === undefined) {
        entry.row.fail(
            'cumulativeRank',
            `rank ${entry.cumulativeRank} for ${entry.score} points contradicts the stored ` +
                `${sliceName(slice)} table, where ${other.score} has ${other.cumulativeRank}; ` +
                'import a whole table, or pass --replaces with the number of the earlier import',
        );
    }
    session.notes.say(`The stored ${sliceName(slice)} table disagrees, and is replaced whole.`);
    session.retire(inSlice(slice));
};

/** Some tables give each score's best rank. The worst, which a cut-off needs, is a count further. */
const fromBestRanks = (entries: Entry[], {notes}: Session): void => {
    const steps = entries.slice(1).map((entry, index) => [entries[index]!, entry] as const);
    const fitting = (countOf: (step: (typeof steps)[number]) => number | null) =>
        steps.filter(step => step[1].cumulativeRank - step[0].cumulativeRank === countOf(step))
            .length;
    const asBest = fitting(([above]) => above.count);
    if (asBest * 2 > steps.length && asBest > fitting(([, below]) => below.count)) {
        notes.say(
            "The ranks are each score's best, so its count was added to give the cumulative rank.",
        );
        entries.forEach(entry => (entry.cumulativeRank += (entry.count ?? 1) - 1));
    }
};

/** Checks one province, year and track's table, and gives it with each score once. */
export const settleTable = async (
    slice: Slice,
    entries: Entry[],
    session: Session,
): Promise<Step[]> => {
    entries.sort(highestFirst);
    const distinct = entries.filter(
        ({score, count, cumulativeRank}, index) =>
            score !== entries[index - 1]?.score ||
            count !== entries[index - 1]?.count ||
            cumulativeRank !== entries[index - 1]?.cumulativeRank,
    );
    (distinct[0]!.row.has('cumulativeRank') ? fromBestRanks : sumCounts)(distinct, session);
    checkEntries(distinct, session);
    await reconcile(slice, distinct, session);
    return distinct;
};
