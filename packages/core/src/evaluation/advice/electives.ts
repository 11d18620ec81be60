import type {Fix} from '@college-advisor/contract/evaluation-report';
import {isOpen, type ProgramLine} from '../offer';
import {amend, findingFor, type ListFacts, type PlacedSlot, type Rule} from './rule';

const withRequirements = (programs: ProgramLine[], verb: string): string =>
    programs.map(({name, electives}) => `${name}${verb}${electives ?? '其他科目'}`).join('，');

const whatRulesOut = ({group, chosen}: PlacedSlot): string => {
    if (group && !isOpen(group)) {
        return `这个专业组要求选考${group.electives ?? '其他科目'}`;
    }
    const barred = chosen.filter(program => !isOpen(program));
    return withRequirements(barred, '要求选考') || '各专业都要求你没有选的科目';
};

const removal = (list: ListFacts, slot: PlacedSlot): Fix | null => {
    if (slot.status !== 'ineligible') {
        const programCodes = slot.chosen.filter(isOpen).map(({code}) => code);
        return {label: '去掉不能报的专业', slots: amend(list, slot, {programCodes})};
    }
    const slots = list.slots.filter(other => other !== slot).map(({input}) => input);
    return slots.length > 0 ? {label: `删除第 ${slot.position} 志愿`, slots} : null;
};

export const ineligibleElectives: Rule = list =>
    list.slots
        .filter(slot => slot.status === 'ineligible' || !slot.chosen.every(isOpen))
        .flatMap(slot =>
            findingFor([slot], name => ({
                code: 'ineligibleElectives',
                severity: 'danger',
                title: `第 ${slot.position} 志愿选科不符`,
                message: `${name}：${whatRulesOut(slot)}，你的选科不能填报。${
                    slot.status === 'ineligible' ? '这个志愿没有计入整体概率。' : ''
                }`,
                fix: removal(list, slot),
            })),
        );

export const likelyElectiveMismatch: Rule = ({slots}) =>
    slots.flatMap(slot => {
        const doubtful = slot.chosen.filter(({eligibility}) => eligibility === 'likelyMismatch');
        return findingFor(doubtful.length > 0 ? [slot] : [], name => ({
            code: 'likelyElectiveMismatch',
            severity: 'warning',
            title: `第 ${slot.position} 志愿选科可能不符`,
            message: `${name}：${withRequirements(doubtful, '通常要求选考')}。请对照今年的招生计划核实。`,
        }));
    });
