import type {Chance, CutOff, Standing} from '@college-advisor/contract/chance';
import type {Eligibility} from '@college-advisor/contract/line-traits';
import {formatProbability} from '@college-advisor/contract/probability-text';
import type {Profile} from '@college-advisor/contract/profile';
import {DASH, formatNumber, joinDetails} from '../../../utils/format';

export const signed = (points: number | null): string =>
    points === null ? DASH : `${points > 0 ? '+' : ''}${points}`;

export const chanceText = (chance: number | null): string =>
    chance === null ? DASH : formatProbability(chance);

export const ELIGIBILITY_WARNINGS: Partial<Record<Eligibility, string>> = {
    ineligible: '选科不符',
    likelyMismatch: '选科可能不符',
};

/** 2025 年 612 分 · 位次 12,345 */
export const describeCutOff = ({year, minScore, minRank}: CutOff): string =>
    `${year} 年 ${joinDetails(
        minScore !== null && `${minScore} 分`,
        minRank !== null && `位次 ${formatNumber(minRank)}`,
    )}`;

/** The score that counts in the profile's present mode. */
export const scoreOf = ({scoreMode, estScore, realScore}: Profile): number | null =>
    scoreMode === 'real' ? realScore : estScore;

export const rankText = ({rank, rankSource}: Standing): string =>
    rankSource === 'topBand' ? `前 ${formatNumber(rank)}` : formatNumber(rank);

/** What the line admits to, within its institution. */
export const lineName = ({programName, groupCode, label}: Chance): string =>
    programName ?? (groupCode ? `专业组 ${groupCode}` : `院校线${label ? `（${label}）` : ''}`);
