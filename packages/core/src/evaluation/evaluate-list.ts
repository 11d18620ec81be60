import type {Evaluation} from '@college-advisor/contract/evaluation-report';
import {overallProbability} from '../prediction/formula';
import {listChances, type SharedDrift} from '../prediction/shared-drift';
import {advise} from './advice/advise';
import type {ListFacts} from './advice/rule';
import type {ScoredSlot} from './score-slot';
import {reportSlot} from './slot-report';
import {summarise} from './summary';

interface ListSetting extends Omit<ListFacts, 'slots' | 'missChance'> {
    drift: SharedDrift;
    /** A real score under this year's control line: nothing in the batch can be filed. */
    barred: boolean;
}

type ListVerdict = Pick<
    Evaluation,
    | 'overall'
    | 'backtestedOverall'
    | 'backtestEstimated'
    | 'missChance'
    | 'slots'
    | 'advice'
    | 'verdict'
    | 'headline'
    | 'summary'
>;

const bar = (slot: ScoredSlot): ScoredSlot => ({
    ...slot,
    status: 'belowBatchLine',
    probability: null,
    realSafety: false,
});

/** Rounding can leave a sum of chances a hair outside the range. */
const asChance = (value: number): number => Math.min(1, Math.max(0, value));

const sharesLine = (a: ScoredSlot, b: ScoredSlot): boolean =>
    a.offer.institutionId === b.offer.institutionId &&
    a.basis === b.basis &&
    a.line?.lineKey === b.line?.lineKey;

const oddsOfList = (slots: readonly ScoredSlot[], drift: SharedDrift) => {
    const scored = slots.filter(
        (slot): slot is ScoredSlot & {probability: number} => slot.probability !== null,
    );
    // Two slots that borrow one line are one try: who misses the first misses the second.
    const tries = scored.filter(slot => scored.find(other => sharesLine(other, slot)) === slot);
    const {overall, landing, miss} = listChances(
        tries.map(({probability, offer}) => ({probability, institutionId: offer.institutionId})),
        drift,
    );
    const landingAt = new Map<ScoredSlot, number>(
        tries.map((slot, at) => [slot, landing[at] ?? 0]),
    );
    const ifKnown = (chance: number) => (scored.length > 0 ? asChance(chance) : null);
    return {
        overall: ifKnown(overallProbability(scored.map(slot => slot.probability))),
        backtestedOverall: ifKnown(overall),
        missChance: ifKnown(miss),
        placed: slots.map((slot, index) => ({
            ...slot,
            position: index + 1,
            landingChance: slot.probability === null ? null : asChance(landingAt.get(slot) ?? 0),
        })),
    };
};

/** Where an ordered list is likely to land, what could go wrong, and what to change. */
export const evaluateList = (slots: readonly ScoredSlot[], setting: ListSetting): ListVerdict => {
    const {placed, ...odds} = oddsOfList(setting.barred ? slots.map(bar) : slots, setting.drift);
    const facts = {...setting, slots: placed, missChance: odds.missChance};
    const advice = advise(facts);
    return {
        ...odds,
        ...summarise(facts, advice),
        backtestEstimated: setting.drift.estimated,
        slots: placed.map(reportSlot),
        advice,
    };
};
