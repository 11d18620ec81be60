import type {Archive} from './archive';
import type {Cut, Kind} from './cut';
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
}

export interface Restated extends Joined {
    series: RestatedSeries[];
}

export interface Forecast extends Record<Kind, Restated> {
    /** The year whose ranks the equivalents are stated in. Null when nothing was restated. */
    restatedTo: number | null;
}

type Restate = (head: Cut, year: number, age: number, rank: number) => number;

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
    const restated = ({years, series}: Joined): Restated => ({
        years,
        series: series.map(({head, cuts}) => ({
            head,
            cuts,
            equivalents: cuts.map((cut, age) =>
                cut?.rank ? (model?.restate(head, years[age]!.year, age, cut.rank) ?? cut.rank) : 0,
            ),
        })),
    });
    return {
        programs: restated(programs),
        institutions: restated(institutions),
        groups: restated(join('groups')),
        restatedTo: model?.toYear ?? null,
    };
};
