import {median, medianAbsoluteDeviation} from 'simple-statistics';
import type {YearCuts} from './archive';
import type {Cut} from './cut';
import {fitCurve, valueAt, type Curve, type Move} from './drift-curve';
import type {Series} from './join-years';

/** Below this many matched lines a drift cannot be told from noise, and nothing is restated. */
export const MIN_MATCHED_LINES = 300;

export interface Joined {
    /** Newest first. */
    years: YearCuts[];
    series: Series[];
}

/** How the whole market moved between two years. */
export interface Step {
    from: YearCuts;
    to: YearCuts;
    /** The median change of log cut-off rank, and the median distance from it, by rank. */
    drift: Curve;
    scatter: Curve;
}

/** The ordinary lines that have a rank in both years. */
export const movesBetween = ({years, series}: Joined, from: number, to: number) => {
    const [older, newer] = [from, to].map(year => years.findIndex(one => one.year === year));
    const moves: (Move & {head: Cut})[] = [];
    for (const {head, cuts} of series) {
        const before = cuts[older!]?.rank;
        const after = cuts[newer!]?.rank;
        if (before && after && head.label === null) {
            moves.push({head, from: Math.log(before), change: Math.log(after / before)});
        }
    }
    return moves;
};

/**
 * Links each year to the nearest later one with enough matched lines, oldest first. `sources` are
 * tried in order: programs measure best, but some years publish institution lines alone.
 */
export const measureSteps = (sources: readonly Joined[]): Step[] => {
    const byYear = new Map(sources.flatMap(({years}) => years.map(one => [one.year, one])));
    const timeline = [...byYear.values()].sort((a, b) => a.year - b.year);
    return timeline.flatMap((from, index) => {
        for (const to of timeline.slice(index + 1)) {
            for (const source of sources) {
                const moves = movesBetween(source, from.year, to.year);
                if (moves.length >= MIN_MATCHED_LINES) {
                    const scatter = fitCurve(moves, medianAbsoluteDeviation);
                    return {from, to, drift: fitCurve(moves, median), scatter};
                }
            }
        }
        return [];
    });
};

/** Carries a log rank through the measured steps, as far as they reach. */
export const carryForward = (steps: readonly Step[], year: number, logRank: number) => {
    const carried = {year, logRank};
    for (const step of steps) {
        if (step.from.year === carried.year) {
            carried.logRank += valueAt(step.drift, carried.logRank);
            carried.year = step.to.year;
        }
    }
    return carried;
};
