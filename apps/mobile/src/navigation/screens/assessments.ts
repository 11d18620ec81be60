import {AssessmentsScreen} from '../../components/assessments/AssessmentsScreen';
import {MyReportsScreen} from '../../components/assessments/MyReportsScreen';
import {SharedReportScreen} from '../../components/assessments/SharedReportScreen';
import {TestReportScreen} from '../../components/assessments/TestReportScreen';
import {TestRunScreen} from '../../components/assessments/TestRunScreen';
import type {Screens} from '../../config/routes/root';

export const assessmentScreens: Screens = {
    Assessments: () => AssessmentsScreen,
    TestRun: () => TestRunScreen,
    TestReport: () => TestReportScreen,
    MyReports: () => MyReportsScreen,
    SharedReport: () => SharedReportScreen,
};
