import type {Notice, NoticeCode} from '@college-advisor/contract/chance';
import {STAGES} from '@college-advisor/contract/line-traits';
import {TIERS} from '@college-advisor/contract/enums';
import {
    FREE_ROWS_PER_TIER,
    type Prediction,
    type PredictRequest,
    type ResultGroup,
    type WhatIf,
} from '@college-advisor/contract/prediction';
import {PROVINCES} from '@college-advisor/contract/provinces';
import {placeStudent} from '@college-advisor/core/prediction/placement';
import {scoreAt} from '@college-advisor/core/prediction/score-table';
import {requireVip, type Caller} from '../accounts/caller';
import {requireProfile} from '../accounts/profile';
import type {Context} from '../context';
import {forecastFor, type Forecast} from './forecast';
import {tableOf} from './line-keys';
import type {Results} from './results';
import {isSet} from './select-rows';

const WHAT_IF_POINTS = [-10, 10];

const whatIf = ({open: {market}, standing, batch}: Forecast, results: Results): WhatIf[] => {
    const {table, province} = market;
    if (standing.mode !== 'estimate' || !table || standing.rank === null) {
        return [];
    }
    const base = standing.rankSource === 'entered' ? scoreAt(table, standing.rank) : standing.score;
    if (base === null) {
        return [];
    }
    return WHAT_IF_POINTS.flatMap(points => {
        const score = base + points;
        const placed = placeStudent(market, {scoreMode: 'estimate', estScore: score}, batch);
        if (
            placed.kind !== 'ranked' ||
            placed.rank === standing.rank ||
            score > PROVINCES[province].fullMark
        ) {
            return [];
        }
        const {rank, source} = placed;
        const totals = results.totalsAt({rank, mode: 'estimate', inTopBand: source === 'topBand'});
        return {points, rank, totals};
    });
};

const explainHitRates = (year: number): Notice => ({
    code: 'hitRates' satisfies NoticeCode,
    level: 'info',
    message: `用往年结果检验：只用更早的记录预测 ${year} 年，再与当年实际的投档线对照。它按实际位次计算，不含估分的偏差。`,
});

const stagesOf = ({open}: Forecast, {view}: PredictRequest) =>
    STAGES.filter(stage => tableOf(open, view).texts.includes(stage));

/**
 * A free user sees the first rows of each tier and no others, whatever the page. Filters are for
 * VIPs, because narrowing a tier would show all of it, three rows at a time.
 */
export const predict = async (
    context: Context,
    caller: Caller,
    request: PredictRequest,
): Promise<Prediction> => {
    const {batch, view, tier: only, page, pageSize, filters = {}} = request;
    const profile = await requireProfile(context, caller);
    if (profile.scoreMode === 'real') {
        requireVip(caller, '按实际成绩推荐');
    }
    if (Object.values(filters).some(isSet)) {
        requireVip(caller, '筛选推荐结果');
    }
    const forecast = await forecastFor(context, profile, batch);
    const results = forecast.results(request);
    const end = Math.min(page * pageSize, caller.vip ? Infinity : FREE_ROWS_PER_TIER);
    const groupOf = (group: ResultGroup) => {
        const listed = only ? group === only : group !== 'unlikely';
        const items = listed ? results.rows(group, (page - 1) * pageSize, end) : [];
        return {total: results.total(group), items};
    };
    const measured = forecast.sample ? null : forecast.open.market.batches[batch].hitRates[view];
    const {notices, ...basis} = forecast.basisOf(view);
    return {
        ...basis,
        notices: measured ? [...notices, explainHitRates(measured.year)] : notices,
        rank: forecast.standing.rank,
        limited: !caller.vip,
        sortedBy: results.sortedBy,
        stages: stagesOf(forecast, request),
        whatIf: only ? [] : whatIf(forecast, results),
        tiers: TIERS.filter(tier => !only || tier === only).map(tier => {
            const counts = measured?.tiers[tier];
            const hitRate = measured && counts ? {year: measured.year, ...counts} : null;
            return {tier, hitRate, ...groupOf(tier)};
        }),
        unrated: groupOf('unrated'),
    };
};
