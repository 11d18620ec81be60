import type {Notice, NoticeCode, Standing} from '@college-advisor/contract/chance';
import {BATCH_NAMES, TRACK_NAMES} from '@college-advisor/contract/enums';
import type {Profile} from '@college-advisor/contract/profile';
import {PROVINCES, type Province} from '@college-advisor/contract/provinces';
import {YEAR_WEIGHTS} from '@college-advisor/core/prediction/formula';
import type {Histories} from '@college-advisor/core/prediction/market';
import {rankAt, rankIsOff} from '@college-advisor/core/prediction/score-table';
import type {OpenMarket} from './markets';
import {belowLineText} from './standing';
import {grouped, yearList} from './wording';

/** A latest year with less than this share of the previous year's institutions is incomplete. */
const THIN_SHARE = 0.75;

interface Facts {
    open: OpenMarket;
    profile: Profile;
    province: Province;
    standing: Standing;
    histories: Histories;
}

type Rule = [NoticeCode, Notice['level'], (facts: Facts) => string | false | null];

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

const coverages = new WeakMap<Histories, number[]>();

const thinLatestYear = ({histories}: Facts) => {
    const coverage = coverages.get(histories) ?? [0, 1].map(age => institutionsIn(histories, age));
    coverages.set(histories, coverage);
    const [latest = 0, before = 0] = coverage;
    return (
        latest < before * THIN_SHARE &&
        `${histories.years[0]} 年的记录不全，只有 ${grouped(latest)} 所院校（${histories.years[1]} 年有 ${grouped(before)} 所）。其余按更早的年份估算，已逐条标出，请核对今年的招生计划。`
    );
};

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

const trackContinued = ({profile: {track}, province, histories}: Facts) => {
    const earlier = histories.tracks.find(other => other !== track);
    return earlier
        ? `${province.name} ${province.firstNewExamYear} 年起实行新高考，${TRACK_NAMES[track]}沿用此前${TRACK_NAMES[earlier]}的录取记录，改革前后的位次会有出入。`
        : null;
};

/** In the order that they are shown. */
const RULES: Rule[] = [
    [
        'sampleFigures',
        'warning',
        ({open}) => open.sample && '分数线和位次都是示例数据，仅供体验，不能用于真实填报。',
    ],
    [
        'noData',
        'warning',
        ({open, profile, province, histories}) =>
            histories.count === 0 &&
            `还没有${province.name}${TRACK_NAMES[profile.track]}${BATCH_NAMES[open.batch]}的录取记录，暂时无法预测。`,
    ],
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
            `${belowLineText(open, standing)}。达不到当年的控制线就不能填报这个批次。`,
    ],
    [
        'lessReliable',
        'warning',
        ({province}) =>
            province.lessReliable &&
            `${province.name}公开的数据不完整，且据报道 ${province.firstNewExamYear} 年起改为新高考，预测的可靠性较低。`,
    ],
    [
        'noRankHistory',
        'warning',
        ({standing, histories}) =>
            histories.count > 0 &&
            standing.rank === null &&
            '没有位次数据，无法计算概率，只列出往年最低分高出批次线多少分。',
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

export const noticesFor = (facts: Omit<Facts, 'province'>): Notice[] => {
    const all = {...facts, province: PROVINCES[facts.profile.province]};
    return RULES.flatMap(([code, level, word]) => {
        const message = word(all);
        return message ? {code, level, message} : [];
    });
};
