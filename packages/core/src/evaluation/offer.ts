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
    /** The latest year that the province has records for. */
    latestYear: number;
}

export const isOpen = (line: Chance): boolean => line.eligibility !== 'ineligible';

/** Nothing suggests that the student cannot take it, or that it comes with special terms. */
export const isPlainChoice = (line: Chance): boolean =>
    isOpen(line) &&
    line.eligibility !== 'likelyMismatch' &&
    line.label === null &&
    !line.flags.includes('farBelow');

/**
 * Whether a line may well have closed. One missing year is forgiven where the institution's other
 * programs lack it too, because the latest year's table is often incomplete.
 */
export const hasLapsed = ({programs, latestYear}: Offer, {flags, latest}: Chance): boolean =>
    flags.includes('absentLatestYear') &&
    (latest.year < latestYear - 1 || programs.some(other => other.latest.year > latest.year));

/** The line that the student is likeliest to clear; one with a figure beats one without. */
export const easiestOf = <Item extends Line>(lines: readonly Item[]): Item | null =>
    [...lines].sort((a, b) => (b.probability ?? -1) - (a.probability ?? -1))[0] ?? null;
