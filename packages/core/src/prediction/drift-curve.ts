import {median} from 'simple-statistics';
import {lastPassing} from './search';

/** One matched line's move between two years. Both are natural logs of ranks. */
export interface Move {
    from: number;
    change: number;
}

/** A smooth function of log rank: straight between its points and flat beyond them. */
export type Curve = readonly {at: number; value: number}[];

const MAX_BANDS = 12;
const MIN_BAND_SIZE = 150;

/** Summarises the changes in equally filled bands of rank. */
export const fitCurve = (
    moves: readonly Move[],
    summarise: (changes: number[]) => number,
): Curve => {
    const sorted = [...moves].sort((a, b) => a.from - b.from || a.change - b.change);
    const bands = Math.max(1, Math.min(MAX_BANDS, Math.floor(sorted.length / MIN_BAND_SIZE)));
    const edge = (band: number) => Math.round((band * sorted.length) / bands);
    return Array.from({length: bands}, (_, band) => {
        const inBand = sorted.slice(edge(band), edge(band + 1));
        return {
            at: median(inBand.map(move => move.from)),
            value: summarise(inBand.map(move => move.change)),
        };
    });
};

export const valueAt = (curve: Curve, logRank: number): number => {
    const below = lastPassing(0, curve.length - 1, point => curve[point]!.at <= logRank);
    const left = curve[Math.max(below, 0)]!;
    const right = curve[below + 1];
    if (below < 0 || !right) {
        return left.value;
    }
    return left.value + ((right.value - left.value) * (logRank - left.at)) / (right.at - left.at);
};
