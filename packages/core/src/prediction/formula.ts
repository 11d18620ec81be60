import type {ScoreMode} from '@college-advisor/contract/enums';

/** For the latest four data years, newest first. */
export const YEAR_WEIGHTS = [0.4, 0.3, 0.2, 0.1] as const;

/** σ as a share of the cut-off rank. An estimated score widens it by half. */
export const SPREAD: Record<ScoreMode, number> = {real: 0.08, estimate: 0.12};

/** The chance of clearing one year's cut-off: one half at the cut-off itself. */
export const yearProbability = (cutoff: number, rank: number, mode: ScoreMode): number =>
    1 / (1 + Math.exp((rank - cutoff) / (SPREAD[mode] * cutoff)));

/**
 * The weighted mean of the yearly chances, over the years present. `cutoffs` holds one rank for
 * each of `YEAR_WEIGHTS` from `start` on, with 0 for a missing year. Null when all are missing.
 *
 * @example probability([15000, 15000, 15000, 15000], 12000, 'real') // 0.924…
 */
export const probability = (
    cutoffs: ArrayLike<number>,
    rank: number,
    mode: ScoreMode,
    start = 0,
): number | null => {
    let sum = 0;
    let weights = 0;
    for (let age = 0; age < YEAR_WEIGHTS.length; age++) {
        const cutoff = cutoffs[start + age];
        if (cutoff) {
            sum += YEAR_WEIGHTS[age]! * yearProbability(cutoff, rank, mode);
            weights += YEAR_WEIGHTS[age]!;
        }
    }
    return weights > 0 ? sum / weights : null;
};

/** 1 − Π(1 − pᵢ): the chance that a list lands somewhere, if its slots were independent. */
export const overallProbability = (probabilities: readonly number[]): number =>
    1 - probabilities.reduce((miss, chance) => miss * (1 - chance), 1);
