import type {ProfileInput} from '@college-advisor/contract/profile';

/** Everything a student has guessed about the result. */
export interface Estimate {
    score: number | null;
    rank: number | null;
    juniorRank: number | null;
}

/** Null when nothing is estimated. A rank is an estimate only in estimate mode. */
export const estimateIn = (profile: ProfileInput): Estimate | null => {
    const estimating = profile.scoreMode === 'estimate';
    const estimate = {
        score: profile.estScore ?? null,
        rank: estimating ? (profile.rank ?? null) : null,
        juniorRank: estimating ? (profile.juniorRank ?? null) : null,
    };
    return Object.values(estimate).some(value => value !== null) ? estimate : null;
};

/**
 * Compares an estimate with the last one remembered. The first estimate is not an edit, and
 * neither is clearing a field or typing the remembered value again. The junior rank is on a scale
 * of its own, so its first value is not an edit either.
 */
export const reviseEstimate = (
    last: Estimate | null,
    next: Estimate | null,
): {remembered: Estimate | null; edited: boolean} => {
    if (!last || !next) {
        return {remembered: next ?? last, edited: false};
    }
    const differs = (field: keyof Estimate) => next[field] !== null && next[field] !== last[field];
    const hadMain = last.score !== null || last.rank !== null;
    return {
        remembered: {
            score: next.score ?? last.score,
            rank: next.rank ?? last.rank,
            juniorRank: next.juniorRank ?? last.juniorRank,
        },
        edited:
            (hadMain && (differs('score') || differs('rank'))) ||
            (last.juniorRank !== null && differs('juniorRank')),
    };
};
