import type {Slice} from '../../repositories/imports/lookups';
import {asCount, asRank, asScoreBand} from '../cells/numbers';
import type {Row} from '../layout/row';
import {settleTable, type Entry} from './score-table-rules';
import {checkScore, SLICE_FIELDS, sliceName, sliceOf} from './slice';
import {FIT, fitsIf, type TableKind} from './table-kind';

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
    return score === null ? null : {row: row.withoutCells(), score, count, cumulativeRank};
};

export const scoreRanks: TableKind = {
    name: 'score-ranks',
    table: 'scoreRanks',
    fields: [...SLICE_FIELDS, 'score', 'count', 'cumulativeRank'],
    fit: ({has, clearly, namesSchools}) =>
        fitsIf(
            !namesSchools && has('score') && (has('cumulativeRank') || clearly('count')),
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
                    for (const {score, cumulativeRank} of await settleTable(
                        slice,
                        entries,
                        session,
                    )) {
                        session.add('scoreRanks', {score, cumulativeRank, ...slice});
                    }
                }
            },
        };
    },
};
