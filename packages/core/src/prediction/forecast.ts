import type {Archive, YearCuts} from './archive';
import type {Cut, Kind} from './cut';
import {derivedEasing} from './derived-easing';
import {YEAR_WEIGHTS} from './formula';
import {joinYears, type Series} from './join-years';
import {carryForward, measureSteps, type Joined} from './market-drift';
import {measureOddYears} from './odd-years';
import {outlook} from './outlook';
import {measureOwnDrift} from './own-drift';
import {latestTableYear} from './seasons';

export interface RestatedSeries extends Series {
    /** The equivalent rank for each of `cuts`, or 0 where that year has no rank. */
    equivalents: number[];
    /** The latest ranked year's average admitted rank, restated likewise, or 0. */
    averageRank: number;
}

export interface Restated extends Joined {
    series: RestatedSeries[];
}

export interface Forecast extends Record<Kind, Restated> {
    /** The year whose ranks the equivalents are stated in. Null when nothing was restated. */
    restatedTo: number | null;
}

type Restate = (head: Cut, year: number, age: number, rank: number) => number;
type Easing = (cut: Cut, year: number) => number;

/** Market drift as measured, then the line's own drift and odd years, then the outlook for the table's year. */
const restater = (archive: Archive, programs: Joined, institutions: Joined, examYear: number) => {
    const steps = measureSteps([programs, institutions]);
    if (steps.length === 0) {
        return null;
    }
    const tableYear = latestTableYear(archive.seasons, examYear) ?? 0;
    const toYear = Math.max(tableYear, institutions.years[0]!.year);
    const ownDrift = measureOwnDrift(programs, steps);
    const oddYear = measureOddYears(programs);
    const outlooks = new Map(
        archive.institutions.map(from => [from.year, outlook(archive, steps, from, toYear)]),
    );
    const restate: Restate = (head, year, age, rank) => {
        const carried = carryForward(steps, year, Math.log(rank));
        const logRank =
            carried.logRank + ownDrift(head, year, carried.logRank) + oddYear(head, age);
        return Math.max(1, Math.round(Math.exp(logRank + outlooks.get(carried.year)!(logRank))));
    };
    return {restate, toYear};
};

/** Without `restate` the ranks stay as published. Easing moves a cut-off, never an average. */
const restateSeries = (
    {head, cuts}: Series,
    years: readonly YearCuts[],
    restate: Restate | undefined,
    easing: Easing,
): RestatedSeries => {
    let averageRank = 0;
    const equivalents = cuts.map((cut, age) => {
        if (!cut?.rank) {
            return 0;
        }
        const {year} = years[age]!;
        const rank = restate?.(head, year, age, cut.rank) ?? cut.rank;
        averageRank ||= Math.ceil(((cut.averageRank ?? cut.rank) * rank) / cut.rank);
        return restate ? Math.round(rank * Math.exp(easing(cut, year))) : rank;
    });
    return {head, cuts, equivalents, averageRank};
};

/** What is known of each line before an exam year's admissions: the only way to a probability. */
export const forecast = (archive: Archive, examYear: number): Forecast => {
    const join = (kind: Kind): Joined => {
        const earlier = archive[kind].filter(({year}) => year < examYear);
        const years = earlier.slice(0, YEAR_WEIGHTS.length);
        return {years, series: joinYears(kind, years)};
    };
    const programs = join('programs');
    const institutions = join('institutions');
    const model = restater(archive, programs, institutions, examYear);
    const restated = ({years, series}: Joined, easing: Easing = () => 0): Restated => ({
        years,
        series: series.map(line => restateSeries(line, years, model?.restate, easing)),
    });
    const programsIn = new Map(archive.programs.map(cuts => [cuts.year, cuts]));
    return {
        programs: restated(programs),
        institutions: restated(institutions, (cut, year) =>
            derivedEasing(cut, programsIn.get(year)),
        ),
        groups: restated(join('groups')),
        restatedTo: model?.toYear ?? null,
    };
};
