import {formatProbability} from '@college-advisor/contract/probability-text';
import {bestChosen} from '../score-slot';
import {findingFor, type Finding, type PlacedSlot, type Rule} from './rule';

/** Programs this much less likely than their institution are seldom in its easiest group. */
const WIDE_GAP = 0.3;

const harderPrograms = (slot: PlacedSlot): Finding[] => {
    const best = bestChosen(slot)?.probability ?? null;
    const filing = slot.probability ?? 0;
    if (best === null || filing - best < WIDE_GAP) {
        return [];
    }
    return findingFor([slot], name => ({
        code: 'groupUnknown',
        severity: 'warning',
        title: `第 ${slot.position} 志愿的概率可能偏高`,
        message: `${name}按院校线估算是 ${formatProbability(filing)}，但所选专业里最有把握的只有 ${formatProbability(best)}。它们所在专业组的分数线很可能更高；即使投进去，也很可能被调剂。`,
    }));
};

/** The institution's line is standing in for a group's or a program's. */
export const institutionLineOnly: Rule = ({slots, rule}) => {
    const borrowing = slots.filter(
        slot => slot.status === 'scored' && slot.basis === 'institution',
    );
    if (rule.unit === 'program') {
        return findingFor(borrowing, names => ({
            code: 'programMissing',
            severity: 'warning',
            title: '还没有选专业',
            message: `本省一个志愿就是一所院校的一个专业。${names}没有选专业，暂按院校线估算，具体专业可能难得多。`,
        }));
    }
    const grouped = rule.unit === 'group' ? borrowing : [];
    const others = grouped.filter(slot => harderPrograms(slot).length === 0);
    return grouped.flatMap(harderPrograms).concat(
        findingFor(others, names => ({
            code: 'groupUnknown',
            severity: 'info',
            title: '按院校线估算，专业组可能更高',
            message: `${names}没有对应专业组的往年位次，按院校线估算。你要报的专业组分数线可能更高，个别专业也可能低于院校线，请同时看所选专业的概率。`,
        })),
    );
};
