import {TIERS, type Tier} from '@college-advisor/contract/enums';
import {sum} from 'simple-statistics';
import {tierOf} from '../prediction/tiers';
import {recordOf} from './record-of';

export interface Tally {
    cases: number;
    hits: number;
    /** The sum of the predicted probabilities. */
    expected: number;
}

/** Sums over cases, so that markets add up. */
export interface Score {
    squaredError: number;
    /** The sum, over cells of rank band × tier, of the gap between expected and actual hits. */
    cellGap: number;
    /** One for each of `TIERS`. */
    tiers: Tally[];
    /** One for each twentieth of probability. */
    bins: Tally[];
}

export interface Case {
    probability: number;
    hit: boolean;
    band: number;
}

const BINS = 20;

const tallies = (length: number): Tally[] =>
    Array.from({length}, () => ({cases: 0, hits: 0, expected: 0}));

export const addTallies = (parts: readonly Tally[]): Tally => ({
    cases: sum(parts.map(part => part.cases)),
    hits: sum(parts.map(part => part.hits)),
    expected: sum(parts.map(part => part.expected)),
});

/** Scores the cases of one province, track and batch. */
export const scoreCases = (cases: Iterable<Case>): Score => {
    const score = {squaredError: 0, cellGap: 0, tiers: tallies(TIERS.length), bins: tallies(BINS)};
    const gaps = new Map<number, number>();
    for (const {probability, hit, band} of cases) {
        const tier = TIERS.indexOf(tierOf(probability));
        const bin = Math.min(BINS - 1, Math.floor(probability * BINS));
        const error = probability - Number(hit);
        const cell = band * TIERS.length + tier;
        score.squaredError += error ** 2;
        gaps.set(cell, (gaps.get(cell) ?? 0) + error);
        for (const tally of [score.tiers[tier]!, score.bins[bin]!]) {
            tally.cases++;
            tally.hits += Number(hit);
            tally.expected += probability;
        }
    }
    return {...score, cellGap: sum([...gaps.values()].map(Math.abs))};
};

export interface Rate {
    cases: number;
    hits: number;
    predicted: number | null;
    hitRate: number | null;
}

export const rateOf = ({cases, hits, expected}: Tally): Rate => ({
    cases,
    hits,
    predicted: cases > 0 ? expected / cases : null,
    hitRate: cases > 0 ? hits / cases : null,
});

export interface Accuracy {
    cases: number;
    brier: number | null;
    localCalibrationError: number | null;
    tiers: Record<Tier, Rate>;
}

export const accuracyOf = (scores: readonly Score[]): Accuracy => {
    const tiers = TIERS.map((_, tier) => addTallies(scores.map(score => score.tiers[tier]!)));
    const {cases} = addTallies(tiers);
    const perCase = (part: (score: Score) => number) =>
        cases > 0 ? sum(scores.map(part)) / cases : null;
    return {
        cases,
        brier: perCase(score => score.squaredError),
        localCalibrationError: perCase(score => score.cellGap),
        tiers: recordOf(TIERS, (_, tier) => rateOf(tiers[tier]!)),
    };
};

/** The points of a reliability plot. */
export const reliabilityOf = (scores: readonly Score[]): Rate[] =>
    tallies(BINS).map((_, bin) => rateOf(addTallies(scores.map(score => score.bins[bin]!))));
