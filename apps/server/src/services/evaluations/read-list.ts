import {listProblems, type SlotInput} from '@college-advisor/contract/evaluation';
import {STAGE_NAMES, type Stage} from '@college-advisor/contract/line-traits';
import type {ResultView} from '@college-advisor/contract/prediction';
import {PROVINCES, type FilingRule} from '@college-advisor/contract/provinces';
import {scoreSlot, type ScoredSlot} from '@college-advisor/core/evaluation/score-slot';
import {KINDS} from '@college-advisor/core/prediction/cut';
import type {Catalogue} from '../catalogue';
import type {Forecast} from '../prediction/forecast';
import {invalidFields} from '../refusal';
import {withCurrentCodes} from './current-codes';
import {offerOf} from './offers';

/** A list that the province's form would accept, scored for one student. */
export interface ScoredList {
    forecast: Forecast;
    rule: FilingRule;
    /** 一批 or 二批, where they are filed separately and the slots settle which. */
    stage: Stage | null;
    slots: ScoredSlot[];
}

/** The lines that stand for a province's choices. */
export const viewFor = ({unit}: FilingRule): ResultView =>
    unit === 'program' ? 'programs' : 'institutions';

type Problem = [path: string, message: string];

const refuseIfAny = (problems: Problem[]): void => {
    if (problems.length > 0) {
        throw invalidFields(Object.fromEntries(problems));
    }
};

/** The stages that a slot could be filed in; empty where the figures name none. */
const stagesOf = (forecast: Forecast, {institutionId, programCodes}: SlotInput): Stage[] => {
    const lines = programCodes.length
        ? programCodes.map(code => forecast.line(institutionId, code))
        : KINDS.flatMap(kind => forecast.chancesAt(institutionId, kind));
    return [...new Set(lines.flatMap(line => line?.stage ?? []))];
};

const listStage = (forecast: Forecast, inputs: readonly SlotInput[]): Stage | null =>
    forecast.open.staged
        ? (inputs.map(input => stagesOf(forecast, input)).find(({length}) => length === 1)?.[0] ??
          null)
        : null;

const programProblem = ({input, offer, chosen}: ScoredSlot): string | null => {
    const missing = input.programCodes.findIndex(code => !chosen.some(p => p.code === code));
    if (missing >= 0) {
        return `第 ${missing + 1} 个专业不在${offer.institutionName}本省、本科类、本批次的招生记录里，请重新选择`;
    }
    const linked = chosen.filter(program => program.groupCode);
    const groupCode = input.groupCode ?? linked[0]?.groupCode;
    const stray = linked.find(program => program.groupCode !== groupCode);
    return stray
        ? `${stray.name}在专业组 ${stray.groupCode}，不在专业组 ${groupCode}，请分成两个志愿`
        : null;
};

const stageProblem = ({line, chosen}: ScoredSlot, stage: Stage | null): string | null => {
    const other = [...chosen, line].find(each => each?.stage && each.stage !== stage)?.stage;
    return stage && other
        ? `这个志愿属于${STAGE_NAMES[other]}，不能和${STAGE_NAMES[stage]}填在同一张表里`
        : null;
};

/** Refuses a list with a message on each slot at fault. */
export const readList = (
    forecast: Forecast,
    {institutions}: Catalogue,
    asked: readonly SlotInput[],
): ScoredList => {
    const inputs = asked.map(input => withCurrentCodes(forecast, input));
    const rule = PROVINCES[forecast.profile.province].filing[forecast.batch];
    const stage = listStage(forecast, inputs);
    const problems = Object.entries(listProblems(inputs, rule));
    const slots = inputs.flatMap((input, index) => {
        const note = (field: keyof SlotInput, message: string | null) =>
            message && problems.push([`slots.${index}.${field}`, message]);
        const institution = institutions.get(input.institutionId);
        if (!institution) {
            note('institutionId', '没有找到这所院校，请重新选择');
            return [];
        }
        const slot = scoreSlot(input, offerOf(forecast, institution.summary, stage), rule);
        note('programCodes', programProblem(slot));
        note('institutionId', stageProblem(slot, stage));
        return slot;
    });
    refuseIfAny(problems);
    // Programs can reveal that two slots which name no group are the same one.
    const resolved = slots.map(({input, group}) => ({
        ...input,
        groupCode: group?.code ?? input.groupCode,
    }));
    refuseIfAny(Object.entries(listProblems(resolved, rule)));
    return {forecast, rule, stage, slots};
};
