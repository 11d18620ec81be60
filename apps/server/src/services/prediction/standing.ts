import type {Standing} from '@college-advisor/contract/chance';
import {BATCH_NAMES} from '@college-advisor/contract/enums';
import type {Profile} from '@college-advisor/contract/profile';
import {PROVINCES} from '@college-advisor/contract/provinces';
import {
    placeStudent,
    type Placement,
    type RankReason,
} from '@college-advisor/core/prediction/placement';
import {rankAt} from '@college-advisor/core/prediction/score-table';
import type {Position} from '@college-advisor/core/results/groups';
import {Refusal} from '../refusal';
import {tableOf} from './line-keys';
import type {OpenMarket} from './markets';

const askForRank = ({market}: OpenMarket, reason: RankReason): string => {
    const {name} = PROVINCES[market.province];
    const {table, examYear} = market;
    return {
        noScore: '请先填写分数或位次',
        noTable: `还没有${name}的一分一段表，无法由分数换算位次，请填写全省位次`,
        noExamYearTable: `还没有${name} ${examYear} 年的一分一段表，请填写成绩单上的全省位次`,
        belowTable: `${table?.year} 年的一分一段表只到 ${table?.scores.at(-1)} 分，无法换算位次，请填写全省位次`,
        juniorScale: `${name}的专科批按语数外三科成绩单独排序，请填写专科位次`,
    }[reason];
};

export const belowLineText = ({batch}: OpenMarket, {score, batchLine}: Standing): string =>
    `${score === null ? '这个位次' : `${score} 分`}低于 ${batchLine?.year} 年${BATCH_NAMES[batch]}的批次线（${batchLine?.score} 分）`;

/** Goes by the score or, where only a rank was given, by the exam year's own table. */
const missesLine = ({market, batch}: OpenMarket, placement: Placement, line: number): boolean => {
    if (placement.score !== null) {
        return placement.score < line;
    }
    const {table, examYear, province} = market;
    const ownScale = batch === 'junior' && PROVINCES[province].separateJuniorScale;
    const lastRank = table?.year === examYear && !ownScale ? rankAt(table, line) : null;
    return placement.kind === 'ranked' && placement.rank > (lastRank ?? Infinity);
};

/** Whether a rank would be of use: in Tibet hardly any line has one. */
export const goesByRank = (open: OpenMarket): boolean => {
    const {averageRank, count} = tableOf(open, 'institutions');
    return averageRank.reduce((ranked, rank) => ranked + Math.sign(rank), 0) > count / 2;
};

/** Refuses where a prediction needs a rank that the student has yet to give. */
export const standingIn = (open: OpenMarket, profile: Profile): Standing => {
    const {market, batch, controlLines} = open;
    const placement = placeStudent(market, profile, batch);
    const ranked = placement.kind === 'ranked' ? placement : null;
    const batchLine = controlLines.at(-1) ?? null;
    const standing: Standing = {
        mode: profile.scoreMode,
        score: placement.score,
        rank: ranked?.rank ?? null,
        rankSource: ranked?.source ?? null,
        rankYear: ranked && (ranked.tableYear ?? market.examYear),
        batchLine,
        controlLines,
        belowBatchLine:
            profile.scoreMode === 'real' &&
            batchLine?.year === market.examYear &&
            missesLine(open, placement, batchLine.score),
    };
    if (placement.kind === 'needsRank' && (placement.reason === 'noScore' || goesByRank(open))) {
        const barred = standing.belowBatchLine
            ? `${belowLineText(open, standing)}，不能填报这个批次。`
            : '';
        const message = barred + askForRank(open, placement.reason);
        const field = placement.reason === 'juniorScale' ? 'juniorRank' : 'rank';
        throw new Refusal('rankRequired', message, {[field]: message});
    }
    return standing;
};

export const positionOf = ({rank, mode, rankSource, belowBatchLine}: Standing): Position => ({
    rank: belowBatchLine ? Infinity : rank,
    mode,
    inTopBand: rankSource === 'topBand' && !belowBatchLine,
});
