import {
    SHARE_CODE_LENGTH,
    type TestReport,
    type TestResult,
} from '@college-advisor/contract/assessment';
import type {List, Paging} from '@college-advisor/contract/inputs';
import {
    findSharedReport,
    findTestReport,
    pageTestReports,
    setShareCode,
} from '../../repositories/assessments';
import type {TestReportTable} from '../../repositories/tables/assessments';
import type {Caller} from '../accounts/caller';
import type {Context} from '../context';
import {guardGuess} from '../rate-limits';
import {Refusal} from '../refusal';
import {randomCode} from '../secrets';

export const toReport = ({id, result, finishedAt, shareCode}: TestReportTable): TestReport => ({
    ...(JSON.parse(result) as TestResult),
    id,
    finishedAt,
    shareCode,
});

export const listReports = async (
    {db}: Context,
    {userId}: Caller,
    paging: Paging,
): Promise<List<TestReport>> => {
    const {items, total} = await pageTestReports(db, userId, paging);
    return {items: items.map(toReport), total};
};

const requireReport = (row: TestReportTable | undefined): TestReport => {
    if (!row) {
        throw new Refusal('notFound', '没有找到这份报告');
    }
    return toReport(row);
};

export const readReport = async ({db}: Context, {userId}: Caller, id: string) =>
    requireReport(await findTestReport(db, userId, id));

export const setSharing = async ({db}: Context, {userId}: Caller, id: string, shared: boolean) =>
    requireReport(
        await setShareCode(db, userId, id, shared ? randomCode(SHARE_CODE_LENGTH) : null),
    );

export const readSharedReport = async (
    context: Context,
    caller: Caller,
    code: string,
): Promise<TestResult> => {
    const row = await guardGuess(context, caller, () => findSharedReport(context.db, code));
    if (!row) {
        throw new Refusal('notFound', '分享码不正确，或对方已停止分享');
    }
    return JSON.parse(row.result) as TestResult;
};
