import {TIERS, type ScoreMode, type Tier} from '@college-advisor/contract/enums';
import {probability, SPREAD} from './formula';
import {lastPassing} from './search';

/** The lowest probability of each tier. */
export const TIER_FLOORS: Record<Tier, number> = {
    safety: 0.95,
    fairlySafe: 0.8,
    optional: 0.6,
    reach: 0.4,
    hopeful: 0.2,
    aggressiveReach: 0.08,
    unlikely: 0,
};

export const tierOf = (chance: number): Tier =>
    TIERS.find(tier => chance >= TIER_FLOORS[tier]) ?? 'unlikely';

/** Every tier but the last has a worst rank. */
export const BOUNDED_TIERS = TIERS.slice(0, -1);

/**
 * The worst rank that still reaches each tier (0 when none does). Probability falls as rank grows,
 * so comparing a rank with these gives exactly the formula's tier. Each lies between the boundaries
 * that the hardest and the easiest year would have alone, and is found there with the formula itself.
 */
export const tierBoundaries = (cutoffs: readonly number[], mode: ScoreMode): number[] => {
    const known = cutoffs.filter(cutoff => cutoff > 0);
    const hardest = Math.min(...known);
    const easiest = Math.max(...known);
    return BOUNDED_TIERS.map(tier => {
        const floor = TIER_FLOORS[tier];
        const scale = 1 - SPREAD[mode] * Math.log(floor / (1 - floor));
        return lastPassing(
            Math.max(1, Math.floor(hardest * scale) - 1),
            Math.ceil(easiest * scale) + 1,
            rank => probability(cutoffs, rank, mode)! >= floor,
        );
    });
};
