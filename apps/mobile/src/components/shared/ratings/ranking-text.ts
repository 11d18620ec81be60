import type {InstitutionRanking} from '@college-advisor/contract/ratings';

export const PARTIAL_RANKINGS = '目前只收录了部分院校，不是完整榜单。';

/** Each ranking's newest edition. */
export const latestRankings = (rankings: readonly InstitutionRanking[]): InstitutionRanking[] =>
    rankings.filter(({name}, index) => rankings[index - 1]?.name !== name);

/** The rank with its list, where that is not a national or world one: 民办（主榜）第 1 is not first. */
export const rankText = ({rank, scope, nationalRank}: InstitutionRanking): string => {
    const listed = ['主榜', '总榜', '世界'].includes(scope) ? rank : `${scope} ${rank}`;
    return nationalRank === null ? listed : `${listed}（全国参考 ${nationalRank}）`;
};
