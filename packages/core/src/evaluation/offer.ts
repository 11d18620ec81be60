import type {Chance, ChanceDetail} from '@college-advisor/contract/chance';

/** One cut-off history, and this student's chance of clearing it. */
export type Line = ChanceDetail;

export interface GroupLine extends Line {
    code: string;
}

export interface ProgramLine extends Line {
    code: string;
    name: string;
}

/** Everything known of one institution in the student's province, track and batch. */
export interface Offer {
    institutionId: string;
    institutionName: string;
    line: Line | null;
    groups: GroupLine[];
    programs: ProgramLine[];
}

export const isOpen = (line: Chance): boolean => line.eligibility !== 'ineligible';

/** Nothing suggests that the student cannot take it, or that it comes with special terms. */
export const isPlainChoice = (line: Chance): boolean =>
    isOpen(line) &&
    line.eligibility !== 'likelyMismatch' &&
    line.label === null &&
    !line.flags.includes('farBelow');

/** The line that the student is likeliest to clear; one with a figure beats one without. */
export const easiestOf = <Item extends Line>(lines: readonly Item[]): Item | null =>
    [...lines].sort((a, b) => (b.probability ?? -1) - (a.probability ?? -1))[0] ?? null;
