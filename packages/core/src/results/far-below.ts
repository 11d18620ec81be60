import {rowsOf, type History} from '../prediction/histories';
import type {Histories} from '../prediction/market';

const LEAST_LINES = 5;
const RATIO = 2.5;
/** At the very top, a few hundred places are a large ratio and an ordinary difference. */
const LEAST_GAP = 2_000;

const limitAt = (programs: Histories, institutionId: string): number => {
    const ranks = rowsOf(programs, institutionId)
        .flatMap(row => programs.averageRank[row] || [])
        .sort((a, b) => a - b);
    // The median would not do: half an institution's lines can be special ones.
    const quartile = ranks[Math.floor(ranks.length / 4)]!;
    return ranks.length < LEAST_LINES ? Infinity : Math.max(quartile * RATIO, quartile + LEAST_GAP);
};

const limitsOf = new WeakMap<Histories, Map<string, number>>();

/**
 * Whether a plain line admits far below its institution's hardest quarter of programs. Published
 * tables leave many joint-venture and branch-campus lines unmarked, and they look so. One of them
 * can also be the group that sets a whole institution's line.
 */
export const cutsFarBelow = (programs: Histories, line: History): boolean => {
    const {institutionId, name, label, averageRank, years} = line;
    const limits = limitsOf.get(programs) ?? new Map<string, number>();
    const limit = limits.get(institutionId) ?? limitAt(programs, institutionId);
    limitsOf.set(programs, limits.set(institutionId, limit));
    // An institution's or a group's average is that of its programs, not of its own line.
    const rank = name === null ? years[0]?.rank : averageRank;
    return label === null && (rank ?? 0) > limit;
};
