/** Programs of one category that share their usual degree, length and electives. */
export type ProgramFamily = [
    category: string,
    /** Pairs of code and name. */
    programs: string,
    electives?: string | null,
    differences?: {degree?: string; years?: string | null; addedYear?: number; isNew?: true},
];

export type ProgramText = [intro: string, courses: string, careers: string, detail: string];
