import type {Track} from '@college-advisor/contract/enums';
import {PROVINCES, type ProvinceCode} from '@college-advisor/contract/provinces';
import {diceFor} from './dice';

/** Thousands of candidates, to the order of magnitude only. */
const COHORT_THOUSANDS: Record<ProvinceCode, number> = {
    '11': 60,
    '12': 70,
    '13': 620,
    '14': 290,
    '15': 150,
    '21': 190,
    '22': 120,
    '23': 170,
    '31': 55,
    '32': 400,
    '33': 300,
    '34': 480,
    '35': 230,
    '36': 480,
    '37': 680,
    '41': 950,
    '42': 380,
    '43': 480,
    '44': 720,
    '45': 380,
    '46': 70,
    '50': 200,
    '51': 560,
    '52': 310,
    '53': 320,
    '54': 30,
    '61': 260,
    '62': 190,
    '63': 45,
    '64': 65,
    '65': 130,
};

export type Stream = 'sciences' | 'humanities' | 'both';

export const STREAM_OF: Record<Track, Stream> = {
    physics: 'sciences',
    science: 'sciences',
    history: 'humanities',
    arts: 'humanities',
    comprehensive: 'both',
};

/** Each stream's part of the cohort, its best score, and the part of it above the bachelor line. */
export const STREAMS = {
    sciences: {part: 0.63, topMark: 0.965, bachelorShare: 0.58},
    humanities: {part: 0.37, topMark: 0.92, bachelorShare: 0.32},
    both: {part: 1, topMark: 0.96, bachelorShare: 0.56},
};

/** Shape parameters of a Kumaraswamy distribution whose tails thin out as real score tables do. */
const [LOW_TAIL, HIGH_TAIL] = [4.5, 5];
const LOWEST_SCORE = 100;

/** One track's made-up candidates in one year. A share is the fraction at or above a score. */
export const sampleCohort = (province: ProvinceCode, year: number, track: Track) => {
    const dice = diceFor(province, year, track);
    const {part, topMark} = STREAMS[STREAM_OF[track]];
    const size = COHORT_THOUSANDS[province] * 1000 * part * dice.wobble(0.015);
    const ceiling = PROVINCES[province].fullMark * topMark * dice.wobble(0.01);
    const rankAt = (score: number) =>
        Math.ceil(size * (1 - (score / ceiling) ** LOW_TAIL) ** HIGH_TAIL);
    const scoreAt = (share: number) =>
        Math.floor(ceiling * (1 - share ** (1 / HIGH_TAIL)) ** (1 / LOW_TAIL));
    // Published tables open with a band of the best few candidates.
    const best = scoreAt(8 / size);
    return {
        key: {province, year, track},
        rankAt,
        scoreAt: (share: number) => Math.min(best, scoreAt(share)),
        table: Array.from({length: best - LOWEST_SCORE + 1}, (_, below) => ({
            score: best - below,
            cumulativeRank: rankAt(best - below),
        })),
    };
};
export type Cohort = ReturnType<typeof sampleCohort>;
