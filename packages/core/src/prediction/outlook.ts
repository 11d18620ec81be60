import type {Archive, YearCuts} from './archive';
import {clamp} from './clamp';
import {valueAt} from './drift-curve';
import type {Step} from './market-drift';
import {bachelorCount} from './seasons';

// Chosen on the back-test of 2024; docs/method.md gives the reason for each.
/**
 * The share of a change in the count above the bachelor line that cut-offs follow: at the
 * very top, and from the line down in each batch.
 */
const COUNT_SHARE = {top: 0.3, bachelor: 0.7, junior: 0.9};
/** A larger change is a changed definition of the line, not a changed market. */
const COUNT_LIMIT = 0.2;
/** The share of past drift that goes on for another year. */
const PERSISTENCE = 0.3;
/** Selective lines fall further than they rise: the lean, as a share of their scatter. */
const LEAN = 0.3;
/** In a reform year batches merge, and lines in the middle of the market tighten. */
const REFORM_TIGHTENING = 0.03;

const countChange = (before: number | null, after: number | null): number | null =>
    before && after ? clamp(Math.log(after / before), -COUNT_LIMIT, COUNT_LIMIT) : null;

/**
 * The expected change of a log cut-off rank from the last year with lines to a year that has only
 * its score table and batch lines so far.
 */
export const outlook = (
    {batch, seasons, rankedOnTable}: Archive,
    steps: readonly Step[],
    from: YearCuts,
    toYear: number,
): ((logRank: number) => number) => {
    if (from.year >= toYear || !rankedOnTable) {
        return () => 0;
    }
    const countIn = (year: number) => bachelorCount(seasons.get(year));
    const reform = (seasons.get(toYear)?.table?.track ?? from.track) !== from.track;
    // A reform year is like no other: it neither sets a trend nor continues one.
    const ordinary = reform ? [] : steps.filter(step => step.from.track === step.to.track);
    const last = ordinary.findLast(step => step.to.year === from.year);
    const earlier = last && countIn(last.from.year);
    const carried = earlier ? earlier * Math.exp(valueAt(last.drift, Math.log(earlier))) : null;
    const count = countIn(from.year) ?? carried;
    const growth = countChange(count, countIn(toYear));
    const line = Math.log(count ?? countIn(toYear) ?? 0);
    const bottom = Number.isFinite(line) ? line : steps.at(-1)!.drift.at(-1)!.at;
    const trends = ordinary.map(({drift, scatter, from: {year}, to}) => ({
        drift,
        scatter,
        growth: growth === null ? 0 : (countChange(countIn(year), countIn(to.year)) ?? 0),
    }));

    return logRank => {
        const depth = Math.exp(Math.min(0, logRank - bottom));
        const share = COUNT_SHARE.top + (COUNT_SHARE[batch] - COUNT_SHARE.top) * depth;
        let shift = share * (growth ?? 0);
        for (const trend of trends) {
            const unexplained = valueAt(trend.drift, logRank) - share * trend.growth;
            const lean = LEAN * (1 - depth) * valueAt(trend.scatter, logRank);
            shift += (PERSISTENCE * unexplained + lean) / trends.length;
        }
        return reform ? shift - REFORM_TIGHTENING * 4 * depth * (1 - depth) : shift;
    };
};
