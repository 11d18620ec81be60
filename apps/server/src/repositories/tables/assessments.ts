import type {TestChoice} from '@college-advisor/contract/assessment';

/** A test in progress. Finishing it replaces the row with a report of the same id. */
export interface TestSessionTable extends TestChoice {
    id: string;
    userId: string;
    /** JSON, as `TestSession.answers`. */
    answers: string;
}

export interface TestReportTable extends Pick<TestChoice, 'test'> {
    id: string;
    userId: string;
    /** JSON: the `TestResult` as it was written, whatever later becomes of the items and texts. */
    result: string;
    finishedAt: string;
    shareCode: string | null;
}

export interface AssessmentTables {
    testSessions: TestSessionTable;
    testReports: TestReportTable;
}
