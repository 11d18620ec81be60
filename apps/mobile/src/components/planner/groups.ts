import {TIER_NAMES} from '@college-advisor/contract/enums';
import type {
    HitRate,
    Prediction,
    ResultGroup,
    ResultRow,
    ResultView,
} from '@college-advisor/contract/prediction';
import {formatProbability} from '@college-advisor/contract/probability-text';
import {formatNumber} from '../../utils/format';

export const GROUP_NAMES: Record<ResultGroup, string> = {...TIER_NAMES, unrated: '暂无概率'};

export const GROUP_RANGES: Record<ResultGroup, string> = {
    safety: '概率 95% 及以上',
    fairlySafe: '概率 80%–94%',
    optional: '概率 60%–79%',
    reach: '概率 40%–59%',
    hopeful: '概率 20%–39%',
    aggressiveReach: '概率 8%–19%',
    unlikely: '概率低于 8%',
    unrated: '缺少位次，无法计算',
};

export interface Group {
    group: ResultGroup;
    total: number;
    hitRate: HitRate | null;
    items: ResultRow[];
}

/** Lines without a probability come first when they are what the student came for. */
export const groupsOf = ({tiers, unrated, standing}: Prediction): Group[] => {
    const rated = tiers.map(({tier, ...rest}) => ({group: tier, ...rest}));
    const rest: Group = {group: 'unrated', hitRate: null, ...unrated};
    const leads = standing.rank === null || standing.rankSource === 'topBand';
    return leads ? [rest, ...rated] : [...rated, {...rest, items: []}];
};

export const countText = (count: number, view: ResultView): string =>
    `${formatNumber(count)} ${view === 'programs' ? '个' : '所'}`;

export const hitRateText = ({year, cases, hits}: HitRate): string =>
    `用 ${year} 年结果检验：这一档${hits === cases ? '全部' : ` ${formatProbability(hits / cases)} `}过线（${formatNumber(cases)} 例）`;
