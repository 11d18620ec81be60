import fc from 'fast-check';
import {sum} from 'simple-statistics';
import {expect, it} from 'vitest';
import {overallProbability} from './formula';
import {listChances, PUBLISHED_DRIFT} from './shared-drift';

const nine = (probability, institutionOf = at => `${at}`) =>
    Array.from({length: 9}, (_, at) => ({probability, institutionId: institutionOf(at)}));

it('is the plain formula when nothing is shared', () => {
    const drift = {market: 0, institution: 0, estimated: false};
    expect(listChances(nine(0.3), drift).overall).toBeCloseTo(1 - 0.7 ** 9, 9);
});

it('trusts nine hopeful slots less than the formula, and less still at one institution', () => {
    const spread = listChances(nine(0.3), PUBLISHED_DRIFT.bachelor);
    const bunched = listChances(
        nine(0.3, () => 'A'),
        PUBLISHED_DRIFT.bachelor,
    );
    expect(spread.overall).toBeCloseTo(0.9, 1);
    expect(spread.overall).toBeLessThan(0.92);
    expect(bunched.overall).toBeLessThan(spread.overall - 0.05);
    expect(spread.estimated).toBe(true);
});

it('misses for certain with no slots', () => {
    expect(listChances([], PUBLISHED_DRIFT.bachelor)).toMatchObject({overall: 0, miss: 1});
});

it('lies between the best slot and the formula, and accounts for every outcome', () => {
    const slot = fc.record({
        probability: fc.oneof(
            fc.double({min: 0, max: 1, noNaN: true}),
            fc.nat(100).map(n => n / 100),
        ),
        institutionId: fc.constantFrom('A', 'B', 'C', 'D'),
    });
    const holds = (slots, drift) => {
        const {overall, landing, miss} = listChances(slots, drift);
        const chances = slots.map(one => one.probability);
        expect(sum(landing) + miss).toBeCloseTo(1, 9);
        expect(Math.min(...landing)).toBeGreaterThanOrEqual(0);
        expect(landing[0]).toBeCloseTo(chances[0], 9);
        expect(overall).toBeGreaterThan(Math.max(...chances) - 1e-9);
        expect(overall).toBeLessThanOrEqual(overallProbability(chances));
        expect(listChances(slots.toReversed(), drift).overall).toBeCloseTo(overall, 9);
    };
    const lists = fc.array(slot, {minLength: 1, maxLength: 9});
    const drifts = fc.constantFrom(...Object.values(PUBLISHED_DRIFT));
    fc.assert(fc.property(lists, drifts, holds), {seed: 7, numRuns: 500});
});
