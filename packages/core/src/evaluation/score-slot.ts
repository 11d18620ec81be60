import type {SlotInput} from '@college-advisor/contract/evaluation';
import type {SlotReport} from '@college-advisor/contract/evaluation-report';
import type {FilingRule} from '@college-advisor/contract/provinces';
import {
    easiestOf,
    hasLapsed,
    isOpen,
    isPlainChoice,
    type GroupLine,
    type Line,
    type Offer,
    type ProgramLine,
} from './offer';

/** A slot matched to the lines that decide it. */
export interface ScoredSlot extends Pick<SlotReport, 'status' | 'basis' | 'realSafety'> {
    input: SlotInput;
    offer: Offer;
    /** The group that was named, or else the one that every chosen program belongs to. */
    group: GroupLine | null;
    chosen: ProgramLine[];
    /** The programs, chosen or not, that being filed here could lead to. */
    pool: ProgramLine[];
    /** The line behind the slot's figures. */
    line: Line | null;
    /** Null unless the slot is scored. */
    probability: number | null;
}

const groupCodeOf = (input: SlotInput, chosen: ProgramLine[]): string | undefined => {
    const codes = new Set(chosen.map(program => program.groupCode));
    return input.groupCode ?? (codes.size === 1 ? [...codes][0] : undefined);
};

/** Where the data does not link programs to the group, any of the same kind could be in it. */
const poolOf = (offer: Offer, groupCode: string | undefined, alike: (Line | null)[]) => {
    const members = offer.programs.filter(program => groupCode && program.groupCode === groupCode);
    const labels = alike.map(line => line?.label ?? null);
    return members.length > 0
        ? members
        : offer.programs.filter(({label}) => labels.includes(label));
};

type Matched = Pick<ScoredSlot, 'input' | 'offer' | 'group' | 'chosen' | 'pool'>;

const decidingLine = ({
    input,
    offer,
    group,
    chosen,
}: Matched): Pick<ScoredSlot, 'basis' | 'line'> => {
    if (group && group.probability !== null) {
        return {basis: 'group', line: group};
    }
    const open = chosen.filter(isOpen);
    const institutionLineApplies =
        input.acceptsReassignment === true &&
        offer.line?.probability != null &&
        open.some(program => program.label === offer.line?.label);
    if (chosen.length > 0 && !institutionLineApplies) {
        return {basis: 'program', line: easiestOf(open.length > 0 ? open : chosen)};
    }
    // The ordinary line says nothing about a special group that has no figures of its own.
    return group?.label ? {basis: 'group', line: group} : {basis: 'institution', line: offer.line};
};

const isRuledOut = ({group, chosen, pool}: Matched): boolean => {
    const wanted = chosen.length > 0 ? chosen : pool;
    return (group !== null && !isOpen(group)) || (wanted.length > 0 && !wanted.some(isOpen));
};

/**
 * Clearing the filing line is not enough to lean on: the student must also be sure of a program,
 * either a chosen one or, through 调剂, any one behind a line that is known to be the slot's own.
 */
const isRealSafety = (slot: Matched, line: Line, rule: FilingRule): boolean => {
    const {input, offer, group, chosen, pool} = slot;
    const isDependable = (each: Line) => isPlainChoice(each) && !hasLapsed(offer, each);
    const isSafe = (each: Line) => each.tier === 'safety' && isDependable(each);
    if (chosen.some(isSafe)) {
        return line.tier === 'safety' && line.label === null;
    }
    const open = (chosen.length > 0 ? chosen : pool).filter(isOpen);
    if (!isSafe(line) || (open.length > 0 && !open.some(isPlainChoice))) {
        return false;
    }
    const known = pool.filter(program => isDependable(program) && program.tier !== null);
    const clearsEveryProgram = known.length > 0 && known.every(isSafe);
    const lineIsItsOwn = line === group || rule.unit === 'institution';
    return input.acceptsReassignment === true && (lineIsItsOwn || clearsEveryProgram);
};

/** Every program code must be one of the offer's. */
export const scoreSlot = (asked: SlotInput, offer: Offer, rule: FilingRule): ScoredSlot => {
    const chosen = asked.programCodes.flatMap(
        code => offer.programs.find(program => program.code === code) ?? [],
    );
    const input: SlotInput = {
        ...asked,
        groupCode: asked.groupCode || null,
        acceptsReassignment: rule.reassignment ? (asked.acceptsReassignment ?? true) : null,
    };
    const groupCode = rule.unit === 'group' ? groupCodeOf(input, chosen) : undefined;
    const group = offer.groups.find(({code}) => code === groupCode) ?? null;
    const pool = poolOf(offer, groupCode, chosen.length > 0 ? chosen : [group ?? offer.line]);
    const matched = {input, offer, group, chosen, pool};
    const {basis, line} = decidingLine(matched);
    const slot = {...matched, basis, line, probability: null, realSafety: false};
    if (isRuledOut(matched) || (chosen.length === 0 && line && !isOpen(line))) {
        return {...slot, status: 'ineligible'};
    }
    if (line?.probability == null) {
        return {...slot, status: 'unknown'};
    }
    const realSafety = isRealSafety(matched, line, rule);
    return {...slot, status: 'scored', probability: line.probability, realSafety};
};

/** The chosen program that the student is likeliest to get. */
export const bestChosen = ({chosen}: ScoredSlot): ProgramLine | null =>
    easiestOf(chosen.filter(isOpen));

/** The programs that 调剂 could assign. */
export const assignable = ({input, pool, chosen}: ScoredSlot): ProgramLine[] =>
    input.acceptsReassignment
        ? pool.filter(program => isOpen(program) && !chosen.includes(program))
        : [];
