import {rankAt, rankIsOff} from '@college-advisor/core/prediction/score-table';
import type {Facts, Rule} from './notice-rule';
import {belowLineText, goesByRank} from './standing';
import {grouped} from './wording';

const rankDisagrees = ({open: {market}, standing: {mode, score, rank, rankSource}}: Facts) => {
    const {table, examYear} = market;
    if (rankSource !== 'entered' || !table || score === null || rank === null) {
        return false;
    }
    const expected = rankAt(table, score);
    return (
        (mode === 'estimate' || table.year === examYear) &&
        expected !== null &&
        rankIsOff(table, score, rank) &&
        `${score} 分在 ${table.year} 年约为第 ${grouped(expected)} 名，与填写的位次 ${grouped(rank)} 相差较大。预测以位次为准，请核对。`
    );
};

/** How the student's own score, rank and electives were used, in the order that it is shown. */
export const STUDENT_NOTICES: Rule[] = [
    [
        'belowBatchLine',
        'warning',
        ({open, standing}) =>
            standing.belowBatchLine && `${belowLineText(open, standing)}，不能填报这个批次。`,
    ],
    [
        'belowPastBatchLine',
        'warning',
        ({open, standing}) =>
            !standing.belowBatchLine &&
            (standing.score ?? Infinity) < (standing.batchLine?.score ?? 0) &&
            `${belowLineText(open, standing)}。达不到当年的批次线就不能填报这个批次。`,
    ],
    [
        'noRankHistory',
        'warning',
        ({open, histories}) =>
            histories.count > 0 &&
            !goesByRank(open) &&
            '往年的记录大多没有位次，无法计算概率，只列出最低分和高出批次线多少分。',
    ],
    [
        'exactRankNeeded',
        'warning',
        ({standing: {rankSource, rank, rankYear}}) =>
            rankSource === 'topBand' &&
            `按 ${rankYear} 年一分一段表，只能确定位于前 ${rank} 名。填写准确位次后，才能判断最顶尖的志愿。`,
    ],
    ['rankDisagreesWithScore', 'warning', rankDisagrees],
    [
        'juniorScale',
        'info',
        ({open, province}) =>
            open.batch === 'junior' &&
            province.separateJuniorScale &&
            `${province.name}的专科批按语数外三科成绩单独排序，这里用的是专科位次。`,
    ],
    [
        'estimateTable',
        'info',
        ({standing: {mode, rankSource, rankYear}}) =>
            mode === 'estimate' &&
            (rankSource === 'table' || rankSource === 'topBand') &&
            `预估分按 ${rankYear} 年一分一段表换算成位次。估分本身会有偏差，出分后请改用实际位次。`,
    ],
    [
        'electivesUnchecked',
        'info',
        ({profile: {electives, track}}) =>
            electives.length === 0 &&
            track !== 'science' &&
            track !== 'arts' &&
            '还没有填写选考科目，结果未核对选科要求。可在考生信息中补填。',
    ],
    [
        'electivesApplied',
        'info',
        ({profile}) =>
            profile.electives.length > 0 &&
            '已排除选科不符的志愿，可能不符的排在每档最后。多数记录没有写明选科要求，请以今年的招生计划为准。',
    ],
    [
        'filingChanceOnly',
        'info',
        () => '概率指达到投档线的可能性，不等于最终录取，还要看专业要求和招生章程。',
    ],
];
