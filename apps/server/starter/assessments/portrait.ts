export interface Portrait {
    name: string;
    summary: string;
    /** What helps, and what to watch for, when studying and choosing. */
    advice: string;
    /** Names of bachelor programs in the starter, separated by spaces. */
    programs: string;
}
