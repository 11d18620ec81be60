import {
    answerReceiptSchema,
    shareCodeSchema,
    testAnswerSchema,
    testChoiceSchema,
    testReportListSchema,
    testReportSchema,
    testResultSchema,
    testSessionSchema,
    testStatusListSchema,
} from '@college-advisor/contract/assessment';
import {idParamsSchema, pagingSchema} from '@college-advisor/contract/inputs';
import {
    listReports,
    readReport,
    readSharedReport,
    setSharing,
} from '../services/assessments/reports';
import {
    finishSession,
    listTestStatus,
    openSession,
    saveAnswer,
} from '../services/assessments/sessions';
import type {Routes} from './api';

export const assessmentRoutes: Routes = (api, context) => {
    const givesReport = {schema: {params: idParamsSchema, response: {200: testReportSchema}}};

    api.get('/tests', {schema: {response: {200: testStatusListSchema}}}, ({caller}) =>
        listTestStatus(context, caller),
    );
    api.post(
        '/tests/sessions',
        {schema: {body: testChoiceSchema, response: {200: testSessionSchema}}},
        ({caller, body}) => openSession(context, caller, body),
    );
    api.patch(
        '/tests/sessions/:id',
        {
            schema: {
                params: idParamsSchema,
                body: testAnswerSchema,
                response: {200: answerReceiptSchema},
            },
        },
        ({caller, params, body}) => saveAnswer(context, caller, params.id, body),
    );
    api.post('/tests/sessions/:id/finish', givesReport, ({caller, params}) =>
        finishSession(context, caller, params.id),
    );
    api.post('/tests/sessions/:id/share', givesReport, ({caller, params}) =>
        setSharing(context, caller, params.id, true),
    );
    api.delete('/tests/sessions/:id/share', givesReport, ({caller, params}) =>
        setSharing(context, caller, params.id, false),
    );
    api.get(
        '/tests/reports',
        {schema: {querystring: pagingSchema, response: {200: testReportListSchema}}},
        ({caller, query}) => listReports(context, caller, query),
    );
    api.get('/tests/reports/:id', givesReport, ({caller, params}) =>
        readReport(context, caller, params.id),
    );
    // A POST keeps the code out of addresses, and so out of logs.
    api.post(
        '/tests/shared',
        {schema: {body: shareCodeSchema, response: {200: testResultSchema}}},
        ({caller, body}) => readSharedReport(context, caller, body.code),
    );
};
