import {asScore} from '../cells/numbers';
import {asBatchName} from '../cells/terms';
import {CLEAR} from '../layout/synonyms';
import {checkScore, SLICE_FIELDS, sliceName, sliceOf} from './slice';
import {FIT, fitsIf, type TableKind} from './table-kind';

export const batchLines: TableKind = {
    name: 'batch-lines',
    table: 'batchLines',
    fields: [...SLICE_FIELDS, 'batch', 'lineScore'],
    fit: ({has, namesSchools}) =>
        fitsIf(!namesSchools && has('batch') && has('lineScore'), FIT.likely),
    sections: ['year', 'track'],
    // 批次 | 物理类 | 历史类: a column headed by a track alone holds that track's lines.
    unnamedColumns: (rest, matched) =>
        matched.some(({field}) => field === 'lineScore')
            ? []
            : rest
                  .filter(({facts}) => facts.track ?? facts.year)
                  .map(header => ({...header, field: 'lineScore', clarity: CLEAR})),
    open: session => {
        const seen = new Map<string, number>();
        return {
            read: row => {
                const slice = sliceOf(row, session);
                const score = slice && row.read('lineScore', asScore);
                if (!slice || score === null) {
                    return (
                        slice && session.notes.tally('with no score passed over', () => row.place())
                    );
                }
                checkScore(row, 'lineScore', score, slice);
                const batchName = row.fact('batch', asBatchName);
                const line = `${sliceName(slice)} ${batchName}`;
                if (!seen.has(line)) {
                    seen.set(line, score);
                    session.add('batchLines', {...slice, batchName, score});
                } else if (seen.get(line) !== score) {
                    row.fail('lineScore', `${line} is ${seen.get(line)} above and ${score} here`);
                }
            },
        };
    },
};
