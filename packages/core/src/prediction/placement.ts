import type {Batch, ScoreMode} from '@college-advisor/contract/enums';
import {PROVINCES} from '@college-advisor/contract/provinces';
import type {Market} from './market';
import {rankAt} from './score-table';

export interface Student {
    scoreMode: ScoreMode;
    estScore?: number | null;
    realScore?: number | null;
    rank?: number | null;
    juniorRank?: number | null;
}

export type RankReason = 'noScore' | 'noTable' | 'noExamYearTable' | 'belowTable' | 'juniorScale';

export type Placement =
    | {
          kind: 'ranked';
          rank: number;
          /** `topBand`: the table says only that the student is among its first `rank`. */
          source: 'entered' | 'table' | 'topBand';
          score: number | null;
          tableYear: number | null;
      }
    | {kind: 'needsRank'; reason: RankReason; score: number | null};

/** Finds the rank to predict from. An entered rank wins; a score is never clamped to the table. */
export const placeStudent = (
    {province, examYear, table}: Pick<Market, 'province' | 'examYear' | 'table'>,
    student: Student,
    batch: Batch,
): Placement => {
    const real = student.scoreMode === 'real';
    const ownScale = batch === 'junior' && PROVINCES[province].separateJuniorScale;
    const score = ownScale ? null : ((real ? student.realScore : student.estScore) ?? null);
    const needsRank = (reason: RankReason): Placement => ({kind: 'needsRank', reason, score});

    const entered = ownScale ? student.juniorRank : student.rank;
    if (entered) {
        return {kind: 'ranked', rank: entered, source: 'entered', score, tableYear: null};
    }
    if (score === null) {
        return needsRank(ownScale ? 'juniorScale' : 'noScore');
    }
    if (!table) {
        return needsRank('noTable');
    }
    if (real && table.year !== examYear) {
        return needsRank('noExamYearTable');
    }
    const rank = rankAt(table, score);
    if (rank === null) {
        return needsRank('belowTable');
    }
    const source = score >= table.scores[0]! && rank > 1 ? 'topBand' : 'table';
    return {kind: 'ranked', rank, source, score, tableYear: table.year};
};
