import {BATCH_NAMES} from '@college-advisor/contract/enums';
import type {NamedSlot} from '@college-advisor/contract/evaluation-report';
import {PROVINCES, type FilingRule} from '@college-advisor/contract/provinces';
import {slotLimit, type Draft, type ListChoice} from './slices/listDraft';

export const ruleOf = ({province, batch}: Pick<Draft, 'province' | 'batch'>): FilingRule =>
    PROVINCES[province].filing[batch];

const groupOf = (choice: ListChoice, rule: FilingRule): string | null =>
    (rule.unit === 'group' && choice.groupCode) || null;

export const slotFor = (choice: ListChoice, rule: FilingRule): NamedSlot => ({
    institutionId: choice.institutionId,
    institutionName: choice.institutionName,
    groupCode: groupOf(choice, rule),
    acceptsReassignment: rule.reassignment || null,
    programs: choice.program ? [{code: choice.program.code, name: choice.program.name}] : [],
});

/** The index of the slot that already holds a choice, or -1. */
export const indexOfChoice = (draft: Draft, choice: ListChoice): number => {
    const groupCode = groupOf(choice, ruleOf(draft));
    return draft.slots.findIndex(
        slot =>
            slot.institutionId === choice.institutionId &&
            (choice.program
                ? slot.programs.some(({code}) => code === choice.program?.code)
                : !groupCode || slot.groupCode === groupCode),
    );
};

/** Whether the form would have the choice share this slot rather than take one of its own. */
const canShare = (slot: NamedSlot, added: NamedSlot, rule: FilingRule): boolean =>
    slot.institutionId === added.institutionId &&
    (rule.unit === 'program'
        ? slot.programs.length === 0
        : !slot.groupCode || !added.groupCode || slot.groupCode === added.groupCode);

interface Placement {
    /** Absent when the list is left as it was. */
    slots?: NamedSlot[];
    message: string;
}

const mergeInto = (
    {slots}: Draft,
    index: number,
    added: NamedSlot,
    rule: FilingRule,
): Placement => {
    const host = slots[index]!;
    const place = `第 ${index + 1} 志愿（${host.institutionName}）`;
    const programs = [...host.programs, ...added.programs];
    if (programs.length > rule.programsPerChoice) {
        return {message: `${place}已有 ${rule.programsPerChoice} 个专业，请先去掉一个`};
    }
    const merged = {...host, programs, groupCode: host.groupCode ?? added.groupCode};
    return {slots: slots.map(slot => (slot === host ? merged : slot)), message: `已加入${place}`};
};

/** Puts a choice where the province's form would have it, and says what happened. */
export const placeChoice = (draft: Draft, choice: ListChoice): Placement => {
    const {slots, count, province, batch} = draft;
    const rule = ruleOf(draft);
    const added = slotFor(choice, rule);
    const listedAt = indexOfChoice(draft, choice);
    if (listedAt >= 0) {
        return {message: `已经在志愿表里了，是第 ${listedAt + 1} 志愿`};
    }
    const sharedAt = slots.findIndex(slot => canShare(slot, added, rule));
    if (sharedAt >= 0) {
        return mergeInto(draft, sharedAt, added, rule);
    }
    if (slots.length >= count) {
        const grow = count < slotLimit(province, batch) ? '，或增加志愿个数' : '';
        return {message: `志愿表已满 ${count} 个，请先删除一个${grow}`};
    }
    return {
        slots: [...slots, added],
        message: `已加入${BATCH_NAMES[batch]}志愿表，第 ${slots.length + 1} 志愿`,
    };
};
