import type {ScoreTrend, ScoreTrendQuery} from '@college-advisor/contract/figures';
import {historyAt} from '@college-advisor/core/prediction/histories';
import {loadCatalogue, requireInstitution} from '../catalogue';
import type {Context} from '../context';
import {cutOffOf} from '../prediction/chances';
import {ordinaryRow, tableOf} from '../prediction/line-keys';
import {loadMarket, type OpenMarket} from '../prediction/markets';

/** The same line that predictions use, so a chart and an analysis cannot disagree. */
export const institutionTrend = (open: OpenMarket, institutionId: string) => {
    const row = ordinaryRow(open, institutionId);
    const history = row === undefined ? null : historyAt(tableOf(open, 'institutions'), row);
    const years = history?.years.map(year => ({...cutOffOf(year), batchLine: year.batchLine}));
    return {derived: history?.derived ?? false, years: years?.reverse() ?? []};
};

export const showScoreTrend = async (
    context: Context,
    query: ScoreTrendQuery,
): Promise<ScoreTrend> => {
    const {summary} = requireInstitution(await loadCatalogue(context), query.institutionId);
    const batch = query.batch ?? summary.level ?? 'bachelor';
    const open = await loadMarket(context, query, batch);
    return {sample: open.sample, batch, ...institutionTrend(open, summary.id)};
};
