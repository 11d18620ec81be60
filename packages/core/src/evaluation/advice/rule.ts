import type {SlotInput} from '@college-advisor/contract/evaluation';
import type {Advice, Fix, ReportStudent} from '@college-advisor/contract/evaluation-report';
import type {FilingRule} from '@college-advisor/contract/provinces';
import type {ScoredSlot} from '../score-slot';

/** Clients and saved reports depend on these: add codes, but never rename or reuse one. */
type AdviceCode =
    | 'belowBatchLine'
    | 'noSafety'
    | 'rejectionRisk'
    | 'ineligibleElectives'
    | 'likelyElectiveMismatch'
    | 'outOfOrder'
    | 'bunched'
    | 'reassignmentScope'
    | 'programRestriction'
    | 'specialAdmission'
    | 'suspectLine'
    | 'noHistory'
    | 'exactRankNeeded'
    | 'thinHistory'
    | 'staleHistory'
    | 'volatileHistory'
    | 'groupUnknown'
    | 'groupRenumbered'
    | 'programMissing';

export interface PlacedSlot extends ScoredSlot {
    /** Counted from 1. */
    position: number;
    landingChance: number | null;
}

export interface ListFacts {
    student: ReportStudent;
    rule: FilingRule;
    slots: PlacedSlot[];
    /** By the shared drift; null when no slot is scored. */
    missChance: number | null;
    /** Set when the student's score or rank is under the batch's control line. */
    missedBatchLine: {year: number; score: number} | null;
    /** A real safety that is not on the list yet. Searched for only when a rule asks. */
    findSafety: () => ScoredSlot | null;
}

export interface Finding extends Advice {
    code: AdviceCode;
    /** The chance of the harm, where one can be put on it. It orders findings of one severity. */
    risk?: number;
}

export type Rule = (list: ListFacts) => Finding[];

const positionsOf = (slots: readonly PlacedSlot[]): number[] => slots.map(slot => slot.position);

/** 第 2 志愿（郑州大学）, or for several 第 2、5 志愿 or 第 2 至 9 志愿. */
export const nameSlots = (slots: readonly PlacedSlot[]): string => {
    const [first, last] = [slots[0], slots.at(-1)];
    if (first && first === last) {
        return `第 ${first.position} 志愿（${first.offer.institutionName}）`;
    }
    return first && last && slots.length > 2 && last.position - first.position < slots.length
        ? `第 ${first.position} 至 ${last.position} 志愿`
        : `第 ${positionsOf(slots).join('、')} 志愿`;
};

/** One finding for all the slots that share a fault, or none if no slot has it. */
export const findingFor = (
    slots: readonly PlacedSlot[],
    describe: (names: string) => Omit<Finding, 'positions' | 'fix'> & Partial<Finding>,
): Finding[] =>
    slots.length > 0
        ? [{positions: positionsOf(slots), fix: null, ...describe(nameSlots(slots))}]
        : [];

/** The list with one slot changed. */
export const amend = (
    {slots}: ListFacts,
    target: PlacedSlot,
    change: Partial<SlotInput>,
): Fix['slots'] => slots.map(slot => (slot === target ? {...slot.input, ...change} : slot.input));
