import {inSlice, storedRows, type Slice} from '../../repositories/imports/lookups';
import {asCount, asRank, asScoreBand} from '../cells/numbers';
import type {Row} from '../layout/row';
import {checkScore, SLICE_FIELDS, sliceName, sliceOf} from './slice';
import {FIT, fitsIf, type Session, type TableKind} from './table-kind';

interface Step {
    score: number;
    cumulativeRank: number;
}

interface Entry extends Step {
    row: Row;
    count: number | null;
}

const highestFirst = (a: Step, b: Step) => b.score - a.score;

/** The first two neighbours that no score table could hold. */
const firstClash = <Kind extends Step>(steps: readonly Kind[]): [Kind, Kind] | undefined => {
    const at = steps.findIndex((step, index) => {
        const above = steps[index - 1] ?? step;
        return above.score === step.score
            ? above.cumulativeRank !== step.cumulativeRank
            : above.cumulativeRank > step.cumulativeRank;
    });
    return at < 0 ? undefined : [steps[at - 1]!, steps[at]!];
};

const sumCounts = (entries: Entry[], {notes}: Session): void => {
    notes.say('There is no cumulative column, so ranks were summed from the counts, top down.');
    let total = 0;
    entries.forEach(entry => (entry.cumulativeRank = total += entry.count ?? 0));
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

const entryOf = (row: Row, slice: Slice): Entry | null => {
    const band = row.read('score', text => ({score: asScoreBand(text)}));
    const count = row.read('count', asCount);
    const cumulativeRank = row.read('cumulativeRank', asRank) ?? 0;
    if (!count && !cumulativeRank) {
        return null;
    }
    const {score} = band ?? row.fail('score', 'the cell is empty');
    if (!cumulativeRank && row.has('cumulativeRank')) {
        row.fail('cumulativeRank', 'the cell is empty, though the row counts students');
    }
    checkScore(row, 'score', score, slice);
    return score === null ? null : {row, score, count, cumulativeRank};
};

export const scoreRanks: TableKind = {
    name: 'score-ranks',
    table: 'scoreRanks',
    fields: [...SLICE_FIELDS, 'score', 'count', 'cumulativeRank'],
    fit: ({has, clearly}) =>
        fitsIf(
            has('score') && (has('cumulativeRank') || clearly('count')),
            clearly('cumulativeRank') ? FIT.close : FIT.loose,
        ),
    repeatsWith: ['score'],
    sections: ['year', 'track'],
    open: session => {
        const tables = new Map<string, {slice: Slice; entries: Entry[]}>();
        return {
            read: row => {
                const slice = sliceOf(row, session);
                const entry = slice && entryOf(row, slice);
                if (slice && entry) {
                    const table = tables.get(sliceName(slice)) ?? {slice, entries: []};
                    tables.set(sliceName(slice), table);
                    table.entries.push(entry);
                } else if (slice) {
                    session.notes.tally('with no students or no lowest score passed over', () =>
                        row.place(),
                    );
                }
            },
            finish: async () => {
                for (const {slice, entries} of tables.values()) {
                    entries.sort(highestFirst);
                    if (!entries[0]!.row.has('cumulativeRank')) {
                        sumCounts(entries, session);
                    }
                    checkEntries(entries, session);
                    await reconcile(slice, entries, session);
                    entries
                        .filter(({score}, index) => score !== entries[index - 1]?.score)
                        .forEach(({score, cumulativeRank}) =>
                            session.add('scoreRanks', {...slice, score, cumulativeRank}),
                        );
                }
            },
        };
    },
};
