export interface EvaluationTable {
    id: string;
    userId: string;
    /** Rises with each of a user's evaluations; two can share a timestamp. */
    sequence: number;
    requestId: string | null;
    /** Of the request that used `requestId`, to tell a retry from a different list. */
    requestHash: string | null;
    /** The only column that changes. It overrides the title inside the JSON. */
    title: string;
    /** JSON: the part of the report that the history lists. */
    digest: string;
    /** JSON, with its `formatVersion`. */
    report: string;
}

export interface EvaluationTables {
    evaluations: EvaluationTable;
}
