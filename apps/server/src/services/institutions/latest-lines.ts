import type {LatestLine, LatestLines} from '@college-advisor/contract/institution-search';
import type {InstitutionSummary} from '@college-advisor/contract/institution-traits';
import type {Profile} from '@college-advisor/contract/profile';
import type {Caller} from '../accounts/caller';
import {readProfile} from '../accounts/profile';
import {loadCatalogue} from '../catalogue';
import type {Context} from '../context';
import {institutionTrend} from '../figures/score-trend';
import {loadMarket, type OpenMarket} from '../prediction/markets';
import {perObject} from '../per-object';

const linesOf = perObject((open: OpenMarket) => {
    const known = new Map<string, LatestLine | null>();
    return (id: string): LatestLine | null => {
        if (!known.has(id)) {
            const {years, derived} = institutionTrend(open, id);
            const latest = years.at(-1);
            known.set(id, latest ? {derived, ...latest} : null);
        }
        return known.get(id) ?? null;
    };
});

/** The last point of each institution's score chart, in the batch of its own level. */
export const loadLatestLines = async (context: Context, profile: Profile | null) => {
    if (!profile) {
        return {sample: false, lineOf: () => null};
    }
    const open = await loadMarket(context, profile, 'bachelor');
    const lines = {
        bachelor: linesOf(open),
        junior: linesOf(await loadMarket(context, profile, 'junior')),
    };
    return {
        sample: open.sample,
        lineOf: ({id, level}: InstitutionSummary) => lines[level ?? 'bachelor'](id),
    };
};

/** Apart from the search, which then need not wait while a province's figures are being built. */
export const readLatestLines = async (
    context: Context,
    {userId}: Caller,
    ids: string[],
): Promise<LatestLines> => {
    const {institutions} = await loadCatalogue(context);
    const {sample, lineOf} = await loadLatestLines(context, await readProfile(context, userId));
    const items = ids.flatMap(institutionId => {
        const summary = institutions.get(institutionId)?.summary;
        const line = summary && lineOf(summary);
        return line ? [{institutionId, ...line}] : [];
    });
    return {items, total: items.length, sample};
};
