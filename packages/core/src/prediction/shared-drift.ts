import type {Batch} from '@college-advisor/contract/enums';
import {sum} from 'simple-statistics';
import {overallProbability} from './formula';

/**
 * How far a year's surprises are shared, as standard deviations on the log-odds scale: one that
 * moves every line in the market, and one that moves an institution's lines together.
 */
export interface SharedDrift {
    market: number;
    institution: number;
    /** The market had too little data of its own, so these are the published figures. */
    estimated: boolean;
}

/** Fitted to all provinces' lists of 2024. Junior lines move together far more than bachelor ones. */
export const PUBLISHED_DRIFT: Record<Batch, SharedDrift> = {
    bachelor: {market: 1, institution: 1.5, estimated: true},
    junior: {market: 2.4, institution: 1.5, estimated: true},
};

export interface Slot {
    probability: number;
    institutionId: string;
}

export interface ListChances {
    /** The back-tested chance of landing anywhere on the list. */
    overall: number;
    /** For each slot, the chance that it is the first one cleared. */
    landing: number[];
    miss: number;
    estimated: boolean;
}

/** An even grid over a normal distribution: deterministic, and exact to far below one point. */
const normalGrid = (half: number, step: number) => {
    const points = Array.from({length: 2 * half + 1}, (_, at) => (at - half) * step);
    const total = sum(points.map(z => Math.exp((-z * z) / 2)));
    return points.map(z => ({z, weight: Math.exp((-z * z) / 2) / total}));
};
const YEARS = normalGrid(6, 0.6);
const INSTITUTIONS = normalGrid(3, 1);

const NEWTON_STEPS = 8;
const CERTAIN = 1e-12;

/** A slot's chance under each pair of shocks, centred so that on average it keeps its probability. */
const chancesUnder = (shocks: readonly {odds: number; weight: number}[], probability: number) => {
    const target = Math.min(1 - CERTAIN, Math.max(CERTAIN, probability));
    const logOdds = (chance: number) => Math.log(chance / (1 - chance));
    let odds = target / (1 - target);
    const chanceUnder = (shock: {odds: number}) => 1 / (1 + 1 / (odds * shock.odds));
    for (let step = 0; step < NEWTON_STEPS; step++) {
        let average = 0;
        let slope = 0;
        for (const shock of shocks) {
            const chance = chanceUnder(shock);
            average += shock.weight * chance;
            slope += shock.weight * chance * (1 - chance);
        }
        odds *= Math.exp(((logOdds(target) - logOdds(average)) * average * (1 - average)) / slope);
    }
    return shocks.map(chanceUnder);
};

/**
 * Where an ordered list is likely to land. Each slot keeps its own probability; what changes is that
 * slots tend to fail together, so the result never exceeds 1 − Π(1 − pᵢ).
 */
export const listChances = (slots: readonly Slot[], drift: SharedDrift): ListChances => {
    const shocks = YEARS.flatMap(year =>
        INSTITUTIONS.map(own => ({
            odds: Math.exp(year.z * drift.market + own.z * drift.institution),
            weight: year.weight * own.weight,
        })),
    );
    const chances = slots.map(slot => chancesUnder(shocks, slot.probability));
    const landing = slots.map(() => 0);
    YEARS.forEach((year, yearAt) => {
        const missed = new Map<string, number[]>();
        let waiting = 1;
        slots.forEach(({institutionId}, at) => {
            const before = missed.get(institutionId) ?? INSTITUTIONS.map(own => own.weight);
            const after = before.map(
                (share, ownAt) => share * (1 - chances[at]![yearAt * INSTITUTIONS.length + ownAt]!),
            );
            missed.set(institutionId, after);
            const lands = waiting * (1 - sum(after) / sum(before));
            landing[at]! += year.weight * lands;
            waiting -= lands;
        });
    });
    const independent = overallProbability(slots.map(slot => slot.probability));
    const overall = Math.min(independent, sum(landing));
    return {overall, landing, miss: 1 - overall, estimated: drift.estimated};
};
