import {
    answerReceiptSchema,
    testReportListSchema,
    testReportSchema,
    testResultSchema,
    testSessionSchema,
    testStatusListSchema,
    type TestAnswer,
    type TestChoice,
    type TestReport,
    type TestReportRow,
    type TestResult,
    type TestSession,
    type TestStatus,
} from '@college-advisor/contract/assessment';
import type {List} from '@college-advisor/contract/inputs';
import type {ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';
import {saveOfflineCopy} from '../storage/offline-copies';
import {api, BY_PAGE} from './base-api';

const sessionUrl = (id: string) => `/tests/sessions/${encodeURIComponent(id)}`;
const reportUrl = (id: string) => `/tests/reports/${encodeURIComponent(id)}`;

interface Lifecycle {
    queryFulfilled: Promise<{data: TestReport}>;
    dispatch: ThunkDispatch<unknown, unknown, UnknownAction>;
}

/** A report that a mutation returns opens without another request, offline too. */
const keepReport = async (
    _input: unknown,
    {queryFulfilled, dispatch}: Lifecycle,
): Promise<void> => {
    const report = (await queryFulfilled.catch(() => undefined))?.data;
    if (report) {
        dispatch(
            assessmentsApi.util.upsertQueryEntries([
                {endpointName: 'testReport', arg: report.id, value: report},
            ]),
        );
        await saveOfflineCopy(reportUrl(report.id), report);
    }
};

export const assessmentsApi = api
    .enhanceEndpoints({addTagTypes: ['TestStatus', 'TestReports']})
    .injectEndpoints({
        endpoints: build => ({
            testStatus: build.query<List<TestStatus>, void>({
                query: () => ({url: '/tests', schema: testStatusListSchema, offline: true}),
                providesTags: ['TestStatus', 'Vip'],
            }),
            openTest: build.mutation<TestSession, TestChoice>({
                query: body => ({
                    url: '/tests/sessions',
                    method: 'POST',
                    body,
                    schema: testSessionSchema,
                    paywall: false,
                }),
                invalidatesTags: ['TestStatus'],
            }),
            saveTestAnswer: build.mutation<unknown, TestAnswer & {id: string}>({
                query: ({id, ...body}) => ({
                    url: sessionUrl(id),
                    method: 'PATCH',
                    body,
                    schema: answerReceiptSchema,
                }),
            }),
            finishTest: build.mutation<TestReport, string>({
                query: id => ({
                    url: `${sessionUrl(id)}/finish`,
                    method: 'POST',
                    schema: testReportSchema,
                }),
                onQueryStarted: keepReport,
                invalidatesTags: ['TestStatus', 'TestReports'],
            }),
            testReports: build.infiniteQuery<List<TestReportRow>, void, number>({
                infiniteQueryOptions: BY_PAGE,
                query: ({pageParam}) => ({
                    url: '/tests/reports',
                    params: {page: pageParam},
                    schema: testReportListSchema,
                    offline: true,
                }),
                providesTags: ['TestReports'],
            }),
            testReport: build.query<TestReport, string>({
                query: id => ({url: reportUrl(id), schema: testReportSchema, offline: true}),
            }),
            setTestSharing: build.mutation<TestReport, {id: string; shared: boolean}>({
                query: ({id, shared}) => ({
                    url: `${sessionUrl(id)}/share`,
                    method: shared ? 'POST' : 'DELETE',
                    schema: testReportSchema,
                }),
                onQueryStarted: keepReport,
            }),
            readSharedTest: build.mutation<TestResult, {code: string}>({
                query: body => ({
                    url: '/tests/shared',
                    method: 'POST',
                    body,
                    schema: testResultSchema,
                }),
            }),
        }),
    });

export const {
    useTestStatusQuery,
    useOpenTestMutation,
    useFinishTestMutation,
    useTestReportsInfiniteQuery,
    useTestReportQuery,
    useSetTestSharingMutation,
    useReadSharedTestMutation,
} = assessmentsApi;
