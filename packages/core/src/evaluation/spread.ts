import {TIERS, type Tier} from '@college-advisor/contract/enums';

/** The tiers of a sound list, most needed first, so that a short list still has its safety. */
const SOUND_LIST: readonly Tier[] = [
    'safety',
    'optional',
    'reach',
    'fairlySafe',
    'safety',
    'hopeful',
    'fairlySafe',
    'reach',
    'optional',
];

/** The tiers to add so that a list of `count` slots comes closest to the spread. */
export const missingTiers = (held: readonly (Tier | null)[], count: number): Tier[] => {
    const wanted = [...SOUND_LIST];
    for (const tier of held) {
        const index = tier ? wanted.indexOf(tier) : -1;
        wanted.splice(index, index < 0 ? 0 : 1);
    }
    return wanted.slice(0, Math.max(0, count - held.length));
};

/** Where to look when a tier is empty: safer tiers, nearest first, and only then bolder ones. */
export const tiersToTry = (wanted: Tier): Tier[] => {
    const index = TIERS.indexOf(wanted);
    return [...TIERS.slice(0, index + 1).reverse(), ...TIERS.slice(index + 1, -1)];
};

/** Puts each addition above the first slot that is easier, leaving the others in their order. */
export const insertByDifficulty = <Slot extends {probability: number | null}>(
    list: readonly Slot[],
    addition: Slot,
): Slot[] => {
    const easier = list.findIndex(slot => (slot.probability ?? 0) > (addition.probability ?? 1));
    const at = easier < 0 ? list.length : easier;
    return [...list.slice(0, at), addition, ...list.slice(at)];
};
