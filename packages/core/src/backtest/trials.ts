import {groupBy} from '@college-advisor/contract/collections';
import type {Archive} from '../prediction/archive';
import {compareText} from '../prediction/cut';
import type {Forecast, RestatedSeries} from '../prediction/forecast';
import {matchCuts} from '../prediction/join-years';

export const VIEWS = ['programs', 'institutions'] as const;
export type View = (typeof VIEWS)[number];

/** A line as it was predicted, and where it then cut. */
export interface Trial {
    series: RestatedSeries;
    /** The published ranks of the earlier years, newest first. */
    past: number[];
    actual: number;
}

/** Pairs a forecast of `year` with that year's lines. Only here are those lines looked at. */
export const trialsOf = (archive: Archive, forecast: Forecast, view: View, year: number) => {
    const outcomes = archive[view].find(cuts => cuts.year === year)?.cuts ?? new Map<string, []>();
    const known = groupBy(forecast[view].series, ({head}) => head.institutionId);
    const trials: Trial[] = [];
    let lines = 0;
    for (const [id, cuts] of [...outcomes].sort(([a], [b]) => compareText(a, b))) {
        lines += cuts.filter(cut => cut.rank !== null).length;
        const ofInstitution = known.get(id) ?? [];
        const heads = ofInstitution.map(({head}) => head);
        matchCuts(view, heads, cuts).forEach((match, index) => {
            const series = ofInstitution[index]!;
            const past = series.cuts.flatMap(cut => cut?.rank ?? []);
            if (match?.rank && past.length > 0) {
                trials.push({series, past, actual: match.rank});
            }
        });
    }
    return {trials, lines};
};

/** Lines with less history are marked 数据不足 in the app, and one peer cannot score them. */
export const hasTwoYears = (trial: Trial): boolean => trial.past.length >= 2;

const STUDENTS_PER_LINE = 3;
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

/**
 * Student ranks for the trial at `index`: log-uniform within e^±0.5 of its latest published
 * cut-off, where choices are really made. The same for every method, and with no randomness.
 */
export const studentRanks = ({past}: Trial, index: number): number[] =>
    Array.from({length: STUDENTS_PER_LINE}, (_, draw) => {
        const offset = (draw + ((index * GOLDEN_RATIO) % 1)) / STUDENTS_PER_LINE - 0.5;
        return Math.max(1, Math.round(past[0]! * Math.exp(offset)));
    });
