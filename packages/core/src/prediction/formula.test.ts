import {SCORE_MODES, TIERS} from '@college-advisor/contract/enums';
import {formatProbability} from '@college-advisor/contract/probability-text';
import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {groupAt} from '../results/groups';
import {linesOf, marketOf, YEARS} from '../testing/made-up-figures';
import {overallProbability, probability} from './formula';
import {probabilityAt} from './histories';
import {TIER_FLOORS, tierOf} from './tiers';

const ranks = fc.oneof(fc.integer({min: 1, max: 60}), fc.integer({min: 1, max: 900_000}));
const cutoffs = fc.tuple(ranks, ...YEARS.slice(1).map(() => fc.option(ranks, {nil: 0})));
const modes = fc.constantFrom(...SCORE_MODES);
const seeded = {seed: 7, numRuns: 300};

describe('the formula', () => {
    it('gives known values', () => {
        const steady = [15_000, 15_000, 15_000, 15_000];
        expect(probability(steady, 12_000, 'real')).toBeCloseTo(0.92414, 5);
        expect(probability(steady, 12_000, 'estimate')).toBeCloseTo(0.84113, 5);
        expect(probability(steady, 15_000, 'real')).toBe(0.5);
        expect(tierOf(probability([347], 500, 'real'))).toBe('unlikely');
        expect(overallProbability([0.5, 0.5, 0.5, 0.5])).toBe(0.9375);
    });

    it('averages the yearly chances over the years present', () => {
        expect(probability([0, 10_000, 0, 100], 10_000, 'real')).toBeCloseTo((0.3 * 0.5) / 0.4, 9);
        expect(probability([0, 0, 0, 0], 1, 'real')).toBeNull();
    });

    it('never lowers a probability for a better rank', () => {
        const monotone = (years, a, b, mode) =>
            probability(years, Math.min(a, b), mode) >= probability(years, Math.max(a, b), mode);
        fc.assert(fc.property(cutoffs, ranks, ranks, modes, monotone), seeded);
    });
});

describe('tiers', () => {
    it('start at their floors', () => {
        expect([0.95, 0.8, 0.6, 0.4, 0.2, 0.08, 0.079].map(tierOf)).toEqual(TIERS);
        expect([tierOf(0.9496), formatProbability(0.9496)]).toEqual(['fairlySafe', '94%']);
    });

    it('agree with the number shown', () => {
        const agrees = (chance: number) => {
            const shown = Number(formatProbability(chance).replace(/\D/gu, ''));
            expect(tierOf(shown / 100)).toBe(tierOf(chance));
        };
        const nearFloor = fc
            .tuple(
                fc.constantFrom(...Object.values(TIER_FLOORS)),
                fc.integer({min: -999, max: 999}),
            )
            .map(([floor, offset]) => Math.abs(floor + offset / 100_000));
        fc.assert(fc.property(nearFloor, agrees), seeded);
    });

    it("read from the stored boundaries are the formula's, on both sides of each", () => {
        const same = (years, mode) => {
            const lines = YEARS.flatMap((year, age) => linesOf({minRank: years[age]}, [year]));
            const {institutions} = marketOf({lines}).batches.bachelor;
            for (const rank of [...institutions.boundaries[mode]].flatMap(at => [
                at || 1,
                at + 1,
            ])) {
                expect(TIERS[groupAt(institutions, 0, {rank, mode, inTopBand: false})]).toBe(
                    tierOf(probabilityAt(institutions, 0, rank, mode)),
                );
            }
        };
        fc.assert(fc.property(cutoffs, modes, same), seeded);
    });
});
