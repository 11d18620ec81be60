import type {Archive, YearCuts} from './archive';
import {clamp} from './clamp';
import {valueAt} from './drift-curve';
import type {Step} from './market-drift';
import {bachelorCount} from './seasons';

// Chosen on the back-test of 2024; docs/method.md gives the reason for each.
/** The share of a change in the count above the bachelor line that cut-offs follow. */
const COUNT_SHARE = {top: 0.3, atLine: 0.7};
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
    {seasons, rankedOnTable}: Archive,
    steps: readonly Step[],
    from: YearCuts,
    toYear: number,
): ((logRank: number) => number) => {
    if (from.year >= toYear) {
        return () => 0;
    }
    const countIn = (year: number) => (rankedOnTable ? bachelorCount(seasons.get(year)) : null);
    const reform = (seasons.get(toYear)?.table?.track ?? from.track) !== from.track;
    const last = steps.findLast(step => step.to.year === from.year);
    const earlier = last && !reform ? countIn(last.from.year) : null;
    const carried = earlier && earlier * Math.exp(valueAt(last!.drift, Math.log(earlier)));
    const count = countIn(from.year) ?? carried;
    const growth = countChange(count, countIn(toYear));
    const line = Math.log(count ?? countIn(toYear) ?? 0);
    const bottom = Number.isFinite(line) ? line : steps.at(-1)!.drift.at(-1)!.at;
    // A reform's jump happens once, so it is not drift that could go on.
    const trends = steps
        .filter(step => step.from.track === step.to.track)
        .map(({drift, from: {year}, to}) => ({
            drift,
            growth: growth === null ? 0 : (countChange(countIn(year), countIn(to.year)) ?? 0),
        }));

    return logRank => {
        const depth = Math.exp(Math.min(0, logRank - bottom));
        const share = COUNT_SHARE.top + (COUNT_SHARE.atLine - COUNT_SHARE.top) * depth;
        let shift = share * (growth ?? 0);
        for (const trend of trends) {
            const unexplained = valueAt(trend.drift, logRank) - share * trend.growth;
            shift += (PERSISTENCE * unexplained) / trends.length;
        }
        if (reform) {
            return shift - REFORM_TIGHTENING * 4 * depth * (1 - depth);
        }
        for (const {scatter} of steps) {
            shift += (LEAN * (1 - depth) * valueAt(scatter, logRank)) / steps.length;
        }
        return shift;
    };
};
