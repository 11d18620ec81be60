import type {NamedSlot, SlotReport} from '@college-advisor/contract/evaluation-report';
import type {PlacedSlot} from './advice/rule';
import {isOpen, type Line} from './offer';
import {termsOf} from './restriction';
import {assignable, type ScoredSlot} from './score-slot';

/** An institution can have a hundred programs; a report keeps the ones most worth a look. */
const ASSIGNABLE_KEPT = 8;

const oddsOf = (line: Line | null, counts: boolean) => ({
    probability: (counts ? line?.probability : null) ?? null,
    tier: (counts ? line?.tier : null) ?? null,
    history: (line?.years ?? []).map(({year, minScore, minRank, margin}) => ({
        year,
        minScore,
        minRank,
        margin,
    })),
    insufficientData: line?.insufficientData ?? false,
    label: line?.label ?? null,
});

/** Restricted programs first, then the easiest: those are the ones left over for 调剂. */
const reassignmentOf = (slot: ScoredSlot): SlotReport['reassignment'] => {
    const programs = assignable(slot)
        .sort((a, b) => (b.probability ?? 0) - (a.probability ?? 0))
        .map(termsOf)
        .sort((a, b) => Number(b.restriction !== null) - Number(a.restriction !== null));
    return programs.length > 0
        ? {total: programs.length, programs: programs.slice(0, ASSIGNABLE_KEPT)}
        : null;
};

export const nameSlot = ({offer, input, chosen}: ScoredSlot): NamedSlot => ({
    institutionId: offer.institutionId,
    institutionName: offer.institutionName,
    groupCode: input.groupCode ?? null,
    acceptsReassignment: input.acceptsReassignment ?? null,
    programs: chosen.map(({code, name}) => ({code, name})),
});

export const reportSlot = (slot: PlacedSlot): SlotReport => {
    const {status, basis, realSafety, landingChance} = slot;
    const fileable = status === 'scored' || status === 'unknown';
    return {
        ...nameSlot(slot),
        ...oddsOf(slot.line, status === 'scored'),
        status,
        basis,
        realSafety,
        landingChance,
        programs: slot.chosen.map(program => ({
            ...termsOf(program),
            ...oddsOf(program, fileable && isOpen(program)),
            eligibility: program.eligibility,
        })),
        reassignment: fileable ? reassignmentOf(slot) : null,
        previous: null,
    };
};
