import type {SearchRow} from '@college-advisor/contract/institution-search';
import type {InstitutionSummary} from '@college-advisor/contract/institution-traits';
import type {Profile} from '@college-advisor/contract/profile';
import type {Context} from '../context';
import {institutionTrend} from '../figures/score-trend';
import {loadMarket, type OpenMarket} from '../prediction/markets';

type Line = SearchRow['line'];

const linesByMarket = new WeakMap<OpenMarket, Map<string, Line>>();

const latestLine = (open: OpenMarket, id: string): Line => {
    const known = linesByMarket.get(open) ?? new Map<string, Line>();
    linesByMarket.set(open, known);
    if (!known.has(id)) {
        const {years, derived} = institutionTrend(open, id);
        const latest = years.at(-1);
        known.set(id, latest ? {...latest, derived} : null);
    }
    return known.get(id) ?? null;
};

/** The last point of each institution's score chart, in the batch of its own level. */
export const loadLatestLines = async (context: Context, profile: Profile | null) => {
    if (!profile) {
        return {sample: false, lineOf: () => null};
    }
    const bachelor = await loadMarket(context, profile, 'bachelor');
    const junior = await loadMarket(context, profile, 'junior');
    return {
        sample: bachelor.sample,
        lineOf: ({id, level}: InstitutionSummary) =>
            latestLine(level === 'junior' ? junior : bachelor, id),
    };
};
