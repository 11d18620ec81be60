import type {Advice, Evaluation} from '@college-advisor/contract/evaluation-report';
import {nameSlots, type ListFacts} from './advice/rule';

type Summary = Pick<Evaluation, 'verdict' | 'headline' | 'summary'>;

/** Silent when missing the batch is likelier than any one slot. */
const likeliestLanding = ({slots, missChance}: ListFacts): string => {
    const [top] = [...slots].sort((a, b) => (b.landingChance ?? 0) - (a.landingChance ?? 0));
    return top && slots.length > 1 && (top.landingChance ?? 0) > (missChance ?? 1)
        ? `最可能投进${nameSlots([top])}。`
        : '';
};

/** Leads with the most serious advice, and reassures only when there is none to worry about. */
export const summarise = (list: ListFacts, advice: readonly Advice[]): Summary => {
    const [worst] = advice;
    if (worst && worst.severity !== 'info') {
        const nothingKnown = list.missChance === null && worst.severity !== 'danger';
        // Landing chances leave 退档 out, so beside that warning they would only soothe.
        const landing = worst.code === 'rejectionRisk' ? '' : likeliestLanding(list);
        return {
            verdict: nothingKnown ? 'unknown' : worst.severity,
            headline: nothingKnown ? '还算不出整体概率' : worst.title,
            summary: `${worst.title}。${worst.message}${landing}`,
        };
    }
    const safeties = list.slots.filter(slot => slot.realSafety);
    return {
        verdict: 'sound',
        headline: '有保底，没有发现明显风险',
        summary: `${nameSlots(safeties)}可以保底。${likeliestLanding(list)}`,
    };
};
