import {describe, expect, it} from 'vitest';
import {readArchives} from '../prediction/archive';
import {forecast} from '../prediction/forecast';
import {crowdedLines, figuresOf, linesOf, marketOf, tableOf} from '../testing/made-up-figures';
import {predictorsFor} from './methods';
import {scoreMarket} from './score-market';
import {accuracyOf, scoreCases} from './scores';
import {trialsOf} from './trials';

const lines = crowdedLines({growth: 1.15, noise: 0.15});
const scoreRanks = tableOf(2025);

describe("the scored year's lines", () => {
    const earlier = lines.filter(line => line.year < 2025);
    const others = crowdedLines({noise: 0.9, seed: 2, years: [2025]});

    it('cannot change anything that the app predicts', () => {
        const later = crowdedLines({count: 900, noise: 0.5, years: [2026, 2025]});
        const expected = marketOf({lines: earlier, scoreRanks}, 2025);
        expect(marketOf({lines, scoreRanks}, 2025)).toEqual(expected);
        expect(marketOf({lines: [...earlier, ...later], scoreRanks}, 2025)).toEqual(expected);
    });

    it("change a back-test's outcomes and none of its predictions", () => {
        const [real, changed] = [lines, [...earlier, ...others]].map(
            ofRun => scoreMarket(figuresOf({lines: ofRun, scoreRanks}), 2025)[0],
        );
        const predicted = ({methods, lists}) => [
            Object.values(methods).map(({bins}) => bins.map(bin => [bin.cases, bin.expected])),
            Object.values(lists).map(({backtested}) => backtested.expected),
        ];
        expect(predicted(changed)).toEqual(predicted(real));
        expect(changed.methods.product.squaredError).toBeGreaterThan(
            real.methods.product.squaredError,
        );
    });
});

describe('a back-test', () => {
    const [programs] = scoreMarket(figuresOf({lines, scoreRanks}), 2025);

    it('finds equivalent ranks better than published ones in a drifting market', () => {
        const {product, rawFormula} = programs.methods;
        expect(programs.coverage).toEqual({lines: 600, predicted: 600, twoYears: 600});
        expect(product.squaredError).toBeLessThan(0.8 * rawFormula.squaredError);
    });

    it("is what the next year's market shows as hit rates", () => {
        const {hitRates, drift} = marketOf({lines, scoreRanks}).batches.bachelor;
        const {cases, hits} = accuracyOf([programs.methods.product]).tiers.safety;
        expect(hitRates.programs).toMatchObject({year: 2025, tiers: {safety: {cases, hits}}});
        expect(drift.estimated).toBe(false);
    });

    it('leaves a small market without hit rates, on the published drift', () => {
        const {hitRates, drift} = marketOf({lines: crowdedLines({count: 20})}).batches.bachelor;
        expect(hitRates).toEqual({programs: null, institutions: null});
        expect(drift.estimated).toBe(true);
    });
});

describe('the measures', () => {
    it('do not let errors in different rank bands cancel', () => {
        const accuracy = bands =>
            accuracyOf([
                scoreCases(bands.map((band, at) => ({probability: 0.5, hit: at === 0, band}))),
            ]);
        expect(accuracy([0, 0])).toMatchObject({brier: 0.25, localCalibrationError: 0});
        expect(accuracy([0, 1])).toMatchObject({brier: 0.25, localCalibrationError: 0.5});
    });

    it('use peers that give the values their descriptions do', () => {
        const {bachelor} = readArchives(figuresOf({lines: linesOf({minRank: 9_999})}), 2025);
        const {trials} = trialsOf(bachelor, forecast(bachelor, 2025), 'institutions', 2025);
        const {recommender, czt6666} = predictorsFor(trials);
        // σ is √(0.2² + 0.15²) = 0.25, and this rank lies one σ inside the cut-off.
        expect(recommender(trials[0])(7_787)).toBeCloseTo(0.8413, 3);
        expect(czt6666(trials[0])(9_999)).toBeCloseTo(0.7416, 3);
    });
});
