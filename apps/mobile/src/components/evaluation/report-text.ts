import {TIER_NAMES} from '@college-advisor/contract/enums';
import type {Evaluation, SlotReport} from '@college-advisor/contract/evaluation-report';
import {formatDate, joinDetails} from '../../utils/format';
import {chanceText} from '../shared/analysis/wording';
import {
    backtestLabel,
    describeCohort,
    describeFiling,
    describeStanding,
    overallText,
    programNames,
    STATUS_NAMES,
    warningsOf,
} from './wording';

const slotLine = (slot: SlotReport, index: number): string => {
    const odds = slot.tier
        ? `${chanceText(slot.probability)} ${TIER_NAMES[slot.tier]}`
        : STATUS_NAMES[slot.status];
    const choice = joinDetails(slot.institutionName, programNames(slot), describeFiling(slot));
    return `${index + 1}. ${choice}：${odds}`;
};

/** A report as a message. The warnings travel with the figures, since it is read without the app. */
export const reportAsText = (report: Evaluation): string =>
    [
        report.sample && '【示例数据】分数线和位次是演示用的，不能作为填报依据。',
        `志愿评估：${report.title}（${formatDate(report.createdAt)}）`,
        joinDetails(describeCohort(report), describeStanding(report.student)),
        `\n${report.summary}`,
        report.overall !== null &&
            `${backtestLabel(report.backtestEstimated)} ${overallText(report.backtestedOverall)}，按公式算的整体概率 ${overallText(report.overall)}。`,
        `\n${report.slots.map(slotLine).join('\n')}\n`,
        ...report.advice
            .slice(1)
            .filter(({severity}) => severity !== 'info')
            .map(({message}) => `注意：${message}`),
        ...warningsOf(report).map(({message}) => `注意：${message}`),
        '概率指达到投档线的可能性，不等于最终录取；请以今年的招生计划和章程为准。',
    ]
        .filter(Boolean)
        .join('\n');
