import type {TestChoice} from '@college-advisor/contract/assessment';

export type AssessmentRoutes = {
    TestRun: TestChoice;
    TestReport: {id: string};
    MyReports: undefined;
    SharedReport: undefined;
};
