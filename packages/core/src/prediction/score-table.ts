import {lastPassing} from './search';

/** A 一分一段 table, highest score first. Its first row stands for that score and above. */
export interface ScoreTable {
    scores: number[];
    ranks: number[];
}

/** How far a published rank may lie from its score's before the line is distrusted. */
const RANK_TOLERANCE = 0.25;

export const scoreTable = (
    rows: readonly {score: number; cumulativeRank: number}[],
): ScoreTable => {
    const sorted = rows.filter(row => row.cumulativeRank > 0).sort((a, b) => b.score - a.score);
    return {scores: sorted.map(row => row.score), ranks: sorted.map(row => row.cumulativeRank)};
};

/**
 * How many students scored this much or more. Scores that the table skips are interpolated; below
 * its last row the rank is unknown, never clamped.
 */
export const rankAt = ({scores, ranks}: ScoreTable, score: number): number | null => {
    const whole = Math.floor(score);
    const above = lastPassing(0, scores.length - 1, row => scores[row]! >= whole);
    if (above < 0 || scores[above] === whole) {
        return ranks[Math.max(above, 0)] ?? null;
    }
    if (above === scores.length - 1) {
        return null;
    }
    const share = (scores[above]! - whole) / (scores[above]! - scores[above + 1]!);
    return Math.ceil(ranks[above]! + share * (ranks[above + 1]! - ranks[above]!));
};

/** The score of the student at a rank. Null inside the table's top band and beyond its end. */
export const scoreAt = (table: ScoreTable, rank: number): number | null => {
    const {scores, ranks} = table;
    if (scores.length === 0 || rank <= ranks[0]! || rank > ranks.at(-1)!) {
        return null;
    }
    return lastPassing(scores.at(-1)!, scores[0]!, score => rankAt(table, score)! >= rank);
};

/** Whether a rank lies more than 25% outside the ranks that students with that score hold. */
export const rankIsOff = (table: ScoreTable, score: number, rank: number): boolean => {
    if (table.scores.length === 0) {
        return false;
    }
    const inTopBand = score >= table.scores[0]!;
    const best = inTopBand ? 1 : (rankAt(table, score + 1) ?? table.ranks.at(-1)!) + 1;
    const worst = rankAt(table, score) ?? Infinity;
    return rank < best * (1 - RANK_TOLERANCE) || rank > worst * (1 + RANK_TOLERANCE);
};
