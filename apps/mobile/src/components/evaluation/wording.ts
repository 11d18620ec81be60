import {BATCH_NAMES, TRACK_NAMES} from '@college-advisor/contract/enums';
import type {
    Evaluation,
    EvaluationDigest,
    NamedSlot,
    ReportStudent,
    SlotReport,
} from '@college-advisor/contract/evaluation-report';
import {formatOverall} from '@college-advisor/contract/probability-text';
import {PROVINCES} from '@college-advisor/contract/provinces';
import type {Tone} from '../../config/theme';
import {DASH, formatNumber, joinDetails} from '../../utils/format';

export const VERDICT_TONES: Record<EvaluationDigest['verdict'], Tone> = {
    danger: 'danger',
    warning: 'amber',
    sound: 'green',
    unknown: 'grey',
};

/** Why a slot has no probability. */
export const STATUS_NAMES: Record<SlotReport['status'], string | null> = {
    scored: null,
    unknown: '概率未知',
    ineligible: '选科不符',
    belowBatchLine: '未到批次线',
};

export const overallText = (chance: number | null): string =>
    chance === null ? DASH : formatOverall(chance);

export const backtestLabel = (estimated: boolean): string =>
    estimated ? '校正后概率（估计）' : '校正后概率';

/** Such as 2027 年预估 580 分 · 2026 年位次 12,000. One year is named once. */
export const describeStanding = (student: ReportStudent): string => {
    const {scoreMode, examYear, score, rank, rankYear, topBand} = student;
    const guess = scoreMode === 'estimate' ? '预估' : '';
    const otherYear = rankYear === examYear ? '' : `${rankYear} 年`;
    const rankLead = score === null ? `${rankYear} 年${guess}` : otherYear;
    return joinDetails(
        score !== null && `${examYear} 年${guess} ${score} 分`,
        rank !== null && `${rankLead}位次${topBand ? '前' : ''} ${formatNumber(rank)}`,
    );
};

export const describeCohort = ({student, batch}: EvaluationDigest): string =>
    joinDetails(PROVINCES[student.province].name, TRACK_NAMES[student.track], BATCH_NAMES[batch]);

export const describeFiling = ({groupCode, acceptsReassignment}: NamedSlot): string =>
    joinDetails(
        groupCode && `专业组 ${groupCode}`,
        acceptsReassignment !== null && (acceptsReassignment ? '服从调剂' : '不服从调剂'),
    );

export const programNames = ({programs}: NamedSlot): string =>
    programs.map(({name}) => name).join('、');

/** The sample label and the batch line have more prominent places of their own. */
const SAID_ELSEWHERE = ['sampleFigures', 'belowBatchLine', 'belowPastBatchLine'];

export const warningsOf = ({notices}: Evaluation) =>
    notices.filter(({code, level}) => level === 'warning' && !SAID_ELSEWHERE.includes(code));
