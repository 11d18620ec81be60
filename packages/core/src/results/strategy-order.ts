import {YEAR_WEIGHTS} from '../prediction/formula';
import {textAt} from '../prediction/histories';
import type {Histories} from '../prediction/market';

/** Sorts after every real rank. */
const UNRANKED = 2 ** 32;

const latestScore = ({score}: Histories, row: number): number =>
    score.subarray(row * YEAR_WEIGHTS.length, (row + 1) * YEAR_WEIGHTS.length).find(Boolean) ?? 0;

/**
 * Every row, best average admitted rank first. Rows without a rank come last, by their score.
 * No order depends on the student, so each is worked out once and cannot change a tier.
 */
export const balancedOrder = (histories: Histories): Uint32Array => {
    const keys = Float64Array.from(
        histories.averageRank,
        (rank, row) => rank || UNRANKED - latestScore(histories, row),
    );
    return Uint32Array.from(keys.keys()).sort((a, b) => keys[a]! - keys[b]! || a - b);
};

/** By the institution's place in one list, unranked last. Ties keep the balanced order. */
export const rankedOrder = (
    histories: Histories,
    balanced: Uint32Array,
    rankOf: (institutionId: string) => number | undefined,
): Uint32Array => {
    const keys = Float64Array.from(
        {length: histories.count},
        (_, row) => rankOf(textAt(histories, 'institutionId', row)) ?? UNRANKED,
    );
    return balanced.slice().sort((a, b) => keys[a]! - keys[b]!);
};
