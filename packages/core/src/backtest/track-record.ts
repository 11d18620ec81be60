import {TIERS} from '@college-advisor/contract/enums';
import type {Archive} from '../prediction/archive';
import {forecast, type Forecast} from '../prediction/forecast';
import type {BatchMarket, HitRates} from '../prediction/market';
import {MIN_MATCHED_LINES} from '../prediction/market-drift';
import {PUBLISHED_DRIFT} from '../prediction/shared-drift';
import {fitDrift} from './fit-drift';
import {drawLists} from './lists';
import {product} from './methods';
import {scoreTrials} from './score-trials';
import {hasTwoYears, trialsOf, type Trial, type View} from './trials';

/** With fewer cases a tier's rate could be ten points off by chance alone. */
const MIN_CASES = 100;

const hitRatesOf = ({year, trials}: {year: number; trials: Trial[]}): HitRates | null => {
    const {tiers} = scoreTrials(trials.filter(hasTwoYears), product, []);
    const measured = tiers.flatMap(({cases, hits}, tier) =>
        cases >= MIN_CASES ? [[TIERS[tier]!, {cases, hits}] as const] : [],
    );
    return measured.length > 0 ? {year, tiers: Object.fromEntries(measured)} : null;
};

/** Back-tests the latest year before the exam year: how the tiers fared, and how lists did. */
export const trackRecord = (
    archive: Archive,
    examYear: number,
): Pick<BatchMarket, 'hitRates' | 'drift'> => {
    const forecasts = new Map<number, Forecast>();
    const lastTrials = (view: View) => {
        const year = archive[view].find(cuts => cuts.year < examYear)?.year ?? 0;
        forecasts.set(year, forecasts.get(year) ?? forecast(archive, year));
        return {year, trials: trialsOf(archive, forecasts.get(year)!, view, year).trials};
    };
    const programs = lastTrials('programs');
    const institutions = lastTrials('institutions');
    const ample = [programs, institutions].find(({trials}) => trials.length >= MIN_MATCHED_LINES);
    return {
        hitRates: {programs: hitRatesOf(programs), institutions: hitRatesOf(institutions)},
        drift: fitDrift(drawLists(ample?.trials ?? []), PUBLISHED_DRIFT[archive.batch]),
    };
};
