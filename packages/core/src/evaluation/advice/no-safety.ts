import {MAX_SLOTS} from '@college-advisor/contract/evaluation';
import type {Fix} from '@college-advisor/contract/evaluation-report';
import {formatOverall, formatProbability} from '@college-advisor/contract/probability-text';
import {hasLapsed} from '../offer';
import {nameSlots, type ListFacts, type PlacedSlot, type Rule} from './rule';

/** From here up, missing the batch is the thing to lead with. */
const SERIOUS_MISS_CHANCE = 0.05;

const whyNotSafe = (safest: PlacedSlot, probability: number): string => {
    const name = nameSlots([safest]);
    if (safest.line?.tier !== 'safety') {
        return `最稳的${name}也只有 ${formatProbability(probability)}，保底需要 95% 以上。`;
    }
    if (safest.line.label) {
        return `${name}属于${safest.line.label}，另有条件，不能当作保底。`;
    }
    if ([safest.line, ...safest.chosen].some(line => hasLapsed(safest.offer, line))) {
        return `${name}最近没有录取记录，可能已经停招，不能当作保底。`;
    }
    return `${name}看起来稳，但还不能确定有一个你能报、也够得着的专业，不能当作保底。`;
};

/** On a full list, the slot that the student is least likely to land in makes room. */
const addSafety = ({slots, findSafety}: ListFacts): Fix | null => {
    const safety = findSafety();
    if (!safety) {
        return null;
    }
    const name = [safety.offer.institutionName, ...safety.chosen.slice(0, 1).map(p => p.name)];
    const [dropped] =
        slots.length < MAX_SLOTS
            ? []
            : [...slots].sort((a, b) => (a.landingChance ?? 0) - (b.landingChance ?? 0));
    return {
        label: `${dropped ? `去掉第 ${dropped.position} 志愿，` : ''}加入保底：${name.join(' ')}`,
        slots: [...slots.filter(slot => slot !== dropped), safety].map(slot => slot.input),
    };
};

export const noSafety: Rule = list => {
    const {slots, missChance} = list;
    const [safest] = [...slots].sort((a, b) => (b.probability ?? -1) - (a.probability ?? -1));
    if (safest?.probability == null || missChance === null || slots.some(s => s.realSafety)) {
        return [];
    }
    const miss = formatOverall(missChance);
    const serious = missChance >= SERIOUS_MISS_CHANCE;
    const lead = serious ? '滑档就是所有志愿都落空，只能等征集志愿或下一批次。' : '';
    return [
        {
            code: 'noSafety',
            severity: serious ? 'danger' : 'warning',
            risk: missChance,
            title: serious
                ? `滑档风险${miss.startsWith('>') ? '' : '约'} ${miss}，没有保底`
                : '没有真正的保底志愿',
            message: lead + whyNotSafe(safest, safest.probability),
            positions: [safest.position],
            fix: addSafety(list),
        },
    ];
};
