import type {Tier} from '@college-advisor/contract/enums';
import {uniformInt} from 'pure-rand/distribution/uniformInt';
import {xoroshiro128plus} from 'pure-rand/generator/xoroshiro128plus';
import type {Slot} from '../prediction/shared-drift';
import {tierOf} from '../prediction/tiers';
import {product} from './methods';
import type {Trial} from './trials';

/** The tiers where nine slots together look safe and are not. */
export const LIST_TIERS = ['aggressiveReach', 'hopeful', 'reach'] as const satisfies Tier[];
export type ListTier = (typeof LIST_TIERS)[number];

const SLOTS = 9;
const STUDENTS = 200;
const MAX_TRIES = 3000;
const SEED = 1977;

export interface DrawnList {
    tier: ListTier;
    slots: Slot[];
    /** Whether the student cleared any slot. */
    hit: boolean;
}

/** For students spread over the market as its lines are, nine random lines from each tier. */
export const drawLists = (trials: readonly Trial[]): DrawnList[] => {
    const random = xoroshiro128plus(SEED);
    const pick = () => trials[uniformInt(random, 0, trials.length - 1)]!;
    const listsOf = (rank: number): DrawnList[] => {
        const chosen = new Map<Tier, Set<Trial>>(LIST_TIERS.map(tier => [tier, new Set()]));
        let open = SLOTS * LIST_TIERS.length;
        for (let tries = 0; tries < MAX_TRIES && open > 0; tries++) {
            const trial = pick();
            const list = chosen.get(tierOf(product(trial)(rank)));
            if (list && list.size < SLOTS && !list.has(trial)) {
                list.add(trial);
                open--;
            }
        }
        return LIST_TIERS.map(tier => {
            const lines = [...chosen.get(tier)!];
            const slots = lines.map(trial => ({
                probability: product(trial)(rank),
                institutionId: trial.series.head.institutionId,
            }));
            return {tier, slots, hit: lines.some(trial => rank <= trial.actual)};
        }).filter(list => list.slots.length === SLOTS);
    };
    const students = trials.length < SLOTS ? 0 : STUDENTS;
    return Array.from({length: students}, () => listsOf(pick().past[0]!)).flat();
};
