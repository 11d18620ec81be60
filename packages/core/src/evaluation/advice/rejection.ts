import {formatProbability} from '@college-advisor/contract/probability-text';
import {bestChosen} from '../score-slot';
import {amend, nameSlots, type Finding, type ListFacts, type PlacedSlot, type Rule} from './rule';

/** Chances of being filed to a slot and then getting none of its chosen programs. */
const WORTH_SAYING = 0.02;
const SERIOUS = 0.05;

const explain = (slot: PlacedSlot, filing: number, program: number | null): string => {
    const filed = `按${slot.basis === 'group' ? '专业组' : '院校'}线，投进去的概率是 ${formatProbability(filing)}`;
    if (program !== null) {
        return `${filed}，但所选专业里最有把握的只有 ${formatProbability(program)}`;
    }
    return slot.chosen.length > 0 ? `${filed}，但所选专业没有往年数据` : `${filed}，但还没有选专业`;
};

const assess = (list: ListFacts, slot: PlacedSlot): Finding[] => {
    const filing = slot.basis === 'group' ? slot.probability : slot.offer.line?.probability;
    const program = bestChosen(slot)?.probability ?? null;
    const gap = (filing ?? 0) - (program ?? 0);
    if (filing == null || gap < WORTH_SAYING) {
        return [];
    }
    const above = list.slots.slice(0, slot.position - 1);
    const reached = above.reduce((left, other) => left - (other.landingChance ?? 0), 1);
    const risk = reached * gap;
    const below = list.slots.slice(slot.position);
    const rescue = below.length > 0 ? `后面的${nameSlots(below)}也救不回来，` : '';
    return [
        {
            code: 'rejectionRisk',
            severity: risk >= SERIOUS ? 'danger' : 'warning',
            risk,
            title: `第 ${slot.position} 志愿有退档风险`,
            message:
                `${nameSlots([slot])}不服从调剂：${explain(slot, filing, program)}。` +
                `投档后专业都没录上就会被退档；平行志愿只投档一次，${rescue}只能等征集志愿或下一批次。`,
            positions: [slot.position],
            fix: {
                label: `第 ${slot.position} 志愿改为服从调剂`,
                slots: amend(list, slot, {acceptsReassignment: true}),
            },
        },
    ];
};

/** 退档: filed to an institution, too low for every chosen program, and refusing the others. */
export const rejectionRisk: Rule = list =>
    list.slots
        .filter(({status}) => status === 'scored' || status === 'unknown')
        .filter(({input}) => input.acceptsReassignment === false)
        .flatMap(slot => assess(list, slot));
