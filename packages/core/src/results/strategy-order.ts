import {YEAR_WEIGHTS} from '../prediction/formula';
import {textAt} from '../prediction/histories';
import type {Histories} from '../prediction/market';

/** Sorts after every real rank. */
const UNRANKED = 2 ** 32;

/** The row at each place of an order, and the place of each row. */
export interface Sequence {
    rows: Uint32Array;
    places: Uint32Array;
}

const sequenceOf = (rows: Uint32Array): Sequence => {
    const places = new Uint32Array(rows.length);
    rows.forEach((row, place) => (places[row] = place));
    return {rows, places};
};

const latestScore = ({score}: Histories, row: number): number =>
    score.subarray(row * YEAR_WEIGHTS.length, (row + 1) * YEAR_WEIGHTS.length).find(Boolean) ?? 0;

/**
 * Every row, best average admitted rank first. Rows without a rank come last, by their score.
 * No order depends on the student, so each is worked out once and cannot change a tier.
 */
export const balancedOrder = (histories: Histories): Sequence => {
    const keys = Float64Array.from(
        histories.averageRank,
        (rank, row) => rank || UNRANKED - latestScore(histories, row),
    );
    return sequenceOf(Uint32Array.from(keys.keys()).sort((a, b) => keys[a]! - keys[b]! || a - b));
};

/** By the institution's place in one list, unranked last. Ties keep the balanced order. */
export const rankedOrder = (
    histories: Histories,
    balanced: Sequence,
    rankOf: (institutionId: string) => number | undefined,
): Sequence => {
    const keys = Float64Array.from(
        {length: histories.count},
        (_, row) => rankOf(textAt(histories, 'institutionId', row)) ?? UNRANKED,
    );
    return sequenceOf(balanced.rows.slice().sort((a, b) => keys[a]! - keys[b]!));
};
