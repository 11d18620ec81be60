import {errorFunction, mean, standardDeviation, sum} from 'simple-statistics';
import {groupBy} from '@college-advisor/contract/collections';
import {clamp} from '../prediction/clamp';
import {valueAt} from '../prediction/drift-curve';
import {probability} from '../prediction/formula';
import type {Trial} from './trials';

export const METHODS = ['product', 'rawFormula', 'lastYear', 'recommender', 'czt6666'] as const;
export type Method = (typeof METHODS)[number];

/** Open-source predictors, rebuilt from their published descriptions. */
export const PEERS = ['recommender', 'czt6666'] as const satisfies Method[];

export type Predictor = (trial: Trial) => (rank: number) => number;

export const product: Predictor = trial => rank =>
    probability(trial.series.equivalents, rank, 'real')!;

/** gaokao-zhiyuan-recommender: log-normal about a two-year mean. */
const recommender: Predictor = ({past, series}) => {
    const expected = 0.7 * past[0]! + 0.3 * past[1]!;
    const volatility = Math.max(0.2, standardDeviation(past.map(Math.log)));
    const trend = clamp((past.at(-1)! - past[0]!) / past.at(-1)!, -0.5, 0.5);
    const seats = Math.max(series.head.planCount ?? 1, 1);
    const sigma = Math.hypot(volatility, 0.15 / Math.sqrt(seats), 0.4 * trend);
    return rank => {
        const z = Math.log((expected + 1) / (rank + 1)) / sigma;
        return clamp((1 + errorFunction(z / Math.SQRT2)) / 2, 0.01, 0.99);
    };
};

const CZT_WEIGHTS = [2, 1.4, 1, 0.7];
const CZT_CALIBRATION = [
    {at: 0, value: 0},
    {at: 0.068, value: 0.184},
    {at: 0.293, value: 0.461},
    {at: 0.501, value: 0.743},
    {at: 0.706, value: 0.884},
    {at: 0.911, value: 0.92},
    {at: 1, value: 1},
];

const cztExpected = ({past}: Trial): number =>
    sum(past.map((rank, age) => rank * CZT_WEIGHTS[age]!)) / sum(CZT_WEIGHTS.slice(0, past.length));

/** czt6666/gaokao, without its cohort, seat and spread terms: a calibrated logistic. */
const czt6666 = (trials: readonly Trial[]): Predictor => {
    const institutions = groupBy(trials, ({series}) => series.head.institutionId);
    const means = new Map([...institutions].map(([id, own]) => [id, mean(own.map(cztExpected))]));
    return trial => {
        const expected = cztExpected(trial);
        const years = trial.past.length;
        const pooled = years * expected + 2 * means.get(trial.series.head.institutionId)!;
        const scale = years <= 3 ? pooled / (years + 2) : expected;
        return rank => {
            const raw = 1 / (1 + Math.exp((9 * (rank - expected)) / scale));
            return clamp(valueAt(CZT_CALIBRATION, raw), 0.01, 0.99);
        };
    };
};

export const predictorsFor = (trials: readonly Trial[]): Record<Method, Predictor> => ({
    product,
    rawFormula: ({series}) => {
        const published = series.cuts.map(cut => cut?.rank ?? 0);
        return rank => probability(published, rank, 'real')!;
    },
    lastYear: trial => rank => Number(rank <= trial.past[0]!),
    recommender,
    czt6666: czt6666(trials),
});
