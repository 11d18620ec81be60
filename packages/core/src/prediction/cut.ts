import type {AdmissionType, Stage} from '@college-advisor/contract/line-traits';

/** One year's cut-off for one program, group or institution. Null is unknown throughout. */
export interface Cut {
    institutionId: string;
    /** Unique within an institution, a year and a kind of line. */
    key: string;
    /** Cuts of one family may be the same line under another spelling. */
    family: string;
    name: string | null;
    baseName: string | null;
    groupCode: string | null;
    /** The keys of a group's programs, where the table links them. */
    members: readonly string[];
    type: AdmissionType;
    label: string | null;
    stage: Stage | null;
    electives: string | null;
    notes: string | null;
    planCount: number | null;
    tuition: number | null;
    score: number | null;
    averageScore: number | null;
    rank: number | null;
    rankFromScore: boolean;
    averageRank: number | null;
    batchLine: number | null;
    /** Worked out from programs, because the line itself was not published. */
    derived: boolean;
}

export const KINDS = ['programs', 'institutions', 'groups'] as const;
export type Kind = (typeof KINDS)[number];

/** Sorts the strictest cut first: by rank, or by score where there is no rank. */
export const byStrictness = (a: Cut, b: Cut): number =>
    (a.rank ?? Infinity) - (b.rank ?? Infinity) ||
    (b.score ?? 0) - (a.score ?? 0) ||
    // Ties are settled by name, so that the order of the rows never matters.
    compareText(`${a.name}${a.groupCode}${a.electives}`, `${b.name}${b.groupCode}${b.electives}`);

export const compareText = (a: string, b: string): number => Number(a > b) - Number(a < b);

export const strictest = (cuts: readonly Cut[]): Cut =>
    cuts.reduce((best, cut) => (byStrictness(cut, best) < 0 ? cut : best));

/** Adds the admission type to a key, so that special lines keep their own histories. */
export const labelled = (key: string, label: string | null): string =>
    label ? `${key}|${label}` : key;
