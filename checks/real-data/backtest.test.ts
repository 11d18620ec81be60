import {BATCHES, TIERS} from '@college-advisor/contract/enums';
import {VIEWS} from '@college-advisor/core/backtest/trials';
import {afterAll, describe, expect, it} from 'vitest';
import {runBacktest} from '../../apps/server/src/services/backtest/run-backtest';
import {startRealServer} from './real-server';

const server = await startRealServer();
afterAll(() => server.close());
const {overall, provinces} = await runBacktest(server.context, 2025);

const AIMS = {brier: 0.86, calibration: 0.72, safety: 0.97, localSafety: 0.94};
// Where docs/method.md reports that an aim is missed, the limit keeps the miss from growing.
const LIMITS = {
    programs: {...AIMS, cases: 800_000, coverage: 0.81, brier: 0.865},
    institutions: {
        ...AIMS,
        cases: 140_000,
        coverage: 0.88,
    },
};

describe.each(VIEWS)('predicting 2025 for %s', view => {
    const {methods, ratioToBestPeer, coverage, lists} = overall[view];
    const limits = LIMITS[view];

    it('covers most lines', () => {
        expect(methods.product.cases).toBeGreaterThan(limits.cases);
        expect(coverage.predicted / coverage.lines).toBeGreaterThan(limits.coverage);
    });

    it('beats the best peer and the formula on published ranks', () => {
        expect(ratioToBestPeer.brier).toBeLessThan(limits.brier);
        expect(ratioToBestPeer.localCalibrationError).toBeLessThan(limits.calibration);
        expect(methods.product.brier).toBeLessThan(0.88 * methods.rawFormula.brier);
    });

    it('has safeties that hold overall, and in every province and track', () => {
        expect(methods.product.tiers.safety.hitRate).toBeGreaterThan(limits.safety);
        const rated = provinces.filter(market => market[view].methods.product.cases > 0);
        const held = market => market[view].methods.product.tiers.safety.hitRate;
        const weak = rated.filter(market => held(market) < limits.localSafety);
        expect(rated).toHaveLength(48);
        expect(weak.map(({name, track}) => `${name} ${track}`)).toEqual([]);
    });

    it.each(TIERS)('is within 7 points in the %s tier', tier => {
        const {predicted, hitRate} = methods.product.tiers[tier];
        expect(Math.abs(predicted - hitRate)).toBeLessThan(0.07);
    });

    it('gives lists a back-tested chance within 5 points, and within 8 in each batch', () => {
        const worstGap = kinds =>
            Math.max(...Object.values(kinds).map(kind => Math.abs(kind.backtested - kind.hitRate)));
        expect(worstGap(lists)).toBeLessThan(0.05);
        for (const batch of BATCHES) {
            expect(worstGap(overall.batches[batch][view].lists)).toBeLessThan(0.08);
        }
    });
});
