import type {CutOff} from '@college-advisor/contract/chance';
import type {InstitutionSummary} from '@college-advisor/contract/institution-traits';
import type {Profile} from '@college-advisor/contract/profile';
import type {Context} from '../context';
import {institutionTrend} from '../figures/score-trend';
import {loadMarket, type OpenMarket} from '../prediction/markets';

const linesByMarket = new WeakMap<OpenMarket, Map<string, CutOff | null>>();

const latestLine = (open: OpenMarket, id: string): CutOff | null => {
    const known = linesByMarket.get(open) ?? new Map<string, CutOff | null>();
    linesByMarket.set(open, known);
    if (!known.has(id)) {
        known.set(id, institutionTrend(open, id).years.at(-1) ?? null);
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
