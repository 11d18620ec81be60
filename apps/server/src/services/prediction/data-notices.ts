import {BATCH_NAMES, TRACK_NAMES} from '@college-advisor/contract/enums';
import {YEAR_WEIGHTS} from '@college-advisor/core/prediction/formula';
import type {Histories} from '@college-advisor/core/prediction/market';
import {perObject} from '../per-object';
import {tableOf} from './line-keys';
import type {Facts, Rule} from './notice-rule';
import {grouped, yearList} from './wording';

/** A latest year with less than this share of the previous year's institutions is incomplete. */
const THIN_SHARE = 0.75;

const institutionsIn = ({rows, origin}: Histories, age: number): number => {
    let count = 0;
    for (const [start, end] of rows.values()) {
        let row = start;
        while (row < end && !origin[row * YEAR_WEIGHTS.length + age]) {
            row++;
        }
        count += Number(row < end);
    }
    return count;
};

const coverageOf = perObject((histories: Histories) =>
    [0, 1].map(age => institutionsIn(histories, age)),
);

const thinLatestYear = ({histories}: Facts) => {
    const [latest = 0, before = 0] = coverageOf(histories);
    return (
        latest < before * THIN_SHARE &&
        `${histories.years[0]} 年的记录不全，只有 ${grouped(latest)} 所院校（${histories.years[1]} 年有 ${grouped(before)} 所）。其余按更早的年份估算，已逐条标出，请核对今年的招生计划。`
    );
};

const noData = ({open, profile, province, histories}: Facts) => {
    if (histories.count > 0) {
        return null;
    }
    const market = `${province.name}${TRACK_NAMES[profile.track]}${BATCH_NAMES[open.batch]}`;
    return tableOf(open, 'institutions').count > 0
        ? `${market}只有院校的录取记录，没有分专业的，请按院校查看。`
        : `还没有${market}的录取记录，暂时无法预测。`;
};

const trackContinued = ({profile: {track}, province, histories}: Facts) => {
    const earlier = histories.tracks.find(other => other !== track);
    return earlier
        ? `${province.name} ${province.firstNewExamYear} 年起实行新高考，${TRACK_NAMES[track]}沿用此前${TRACK_NAMES[earlier]}的录取记录，改革前后的位次会有出入。`
        : null;
};

/** What the province's figures lack or assume, in the order that it is shown. */
export const DATA_NOTICES: Rule[] = [
    [
        'sampleFigures',
        'warning',
        ({open}) => open.sample && '分数线和位次都是示例数据，仅供体验，不能用于真实填报。',
    ],
    ['noData', 'warning', noData],
    [
        'lessReliable',
        'warning',
        ({province}) =>
            province.lessReliable &&
            `${province.name}公开的数据不完整，且据报道 ${province.firstNewExamYear} 年起改为新高考，预测的可靠性较低。`,
    ],
    [
        'missingYears',
        'info',
        ({histories: {missingYears, years}}) =>
            missingYears.length > 0 &&
            `缺少 ${yearList(missingYears)}的录取记录，预测依据的是 ${yearList(years)}。`,
    ],
    ['thinLatestYear', 'info', thinLatestYear],
    ['trackContinued', 'info', trackContinued],
    [
        'batchesMerged',
        'info',
        ({open, province: {batchesMergedYear}, histories}) =>
            open.batch === 'bachelor' &&
            histories.years.some(year => year < (batchesMergedYear ?? 0)) &&
            `${batchesMergedYear} 年起一批、二批合并为本科批，此前两个批次的记录都已计入。`,
    ],
    [
        'separateStages',
        'info',
        ({open, province}) =>
            open.staged &&
            `${province.name}的本科一批、二批分开填报，请在招生计划中核对各院校所在的批次。`,
    ],
];
