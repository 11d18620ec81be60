import type {Archive, YearCuts} from './archive';
import type {Kind} from './cut';
import {YEAR_WEIGHTS} from './formula';
import {joinYears, type Series} from './join-years';

export interface RestatedSeries extends Series {
    /** The equivalent rank for each of `cuts`, or 0 where that year has no rank. */
    equivalents: number[];
}

export interface Forecast extends Record<Kind, {years: YearCuts[]; series: RestatedSeries[]}> {
    /** The year whose ranks the equivalents are stated in. Null when nothing was restated. */
    restatedTo: number | null;
}

/** What is known of each line before an exam year's admissions: the only way to a probability. */
export const forecast = (archive: Archive, examYear: number): Forecast => {
    const of = (kind: Kind) => {
        const years = archive[kind]
            .filter(({year}) => year < examYear)
            .slice(0, YEAR_WEIGHTS.length);
        const series = joinYears(kind, years).map(one => ({
            ...one,
            equivalents: one.cuts.map(cut => cut?.rank ?? 0),
        }));
        return {years, series};
    };
    return {
        programs: of('programs'),
        institutions: of('institutions'),
        groups: of('groups'),
        restatedTo: null,
    };
};
