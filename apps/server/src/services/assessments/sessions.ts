import {randomUUID} from 'node:crypto';
import {
    TEST_NAMES,
    TESTS,
    type TestAnswer,
    type TestChoice,
    type TestKind,
    type TestReport,
    type TestSession,
    type TestStatus,
} from '@college-advisor/contract/assessment';
import type {List} from '@college-advisor/contract/inputs';
import {scoreTest} from '@college-advisor/core/assessments/scoring';
import {
    findTestReport,
    findTestSession,
    insertTestSession,
    listFinishedTests,
    listTestSessions,
    replaceSessionWithReport,
    setTestAnswers,
} from '../../repositories/assessments';
import type {Database} from '../../repositories/database';
import type {TestSessionTable} from '../../repositories/tables/assessments';
import {lockUser} from '../../repositories/users';
import {requireVip, type Caller} from '../accounts/caller';
import type {Context} from '../context';
import {invalidFields, Refusal} from '../refusal';
import {describeResult} from './describe-result';
import {questionnaireFor} from './questionnaires';
import {toReport} from './reports';

const answersOf = (row: TestSessionTable) => JSON.parse(row.answers) as TestSession['answers'];
const countAnswered = (answers: TestSession['answers']) =>
    answers.filter(answer => answer !== null).length;

const whileLocked = <Result>(
    {db}: Context,
    {userId}: Caller,
    work: (trx: Database) => Promise<Result>,
) =>
    db.transaction().execute(async trx => {
        await lockUser(trx, userId);
        return work(trx);
    });

/** Asked again on finishing, because both forms of a test can be open at once. */
const requireAttempt = async (db: Database, caller: Caller, test: TestKind) => {
    if ((await listFinishedTests(db, caller.userId)).includes(test)) {
        requireVip(caller, `再做一次${TEST_NAMES[test]}`);
    }
};

const requireSession = async (db: Database, {userId}: Caller, id: string) => {
    const session = await findTestSession(db, userId, id);
    if (session) {
        return session;
    }
    throw (await findTestReport(db, userId, id))
        ? new Refusal('conflict', '这次测评已经完成，答案不能再改')
        : new Refusal('notFound', '没有找到这次测评');
};

export const listTestStatus = async (
    {db}: Context,
    {userId, vip}: Caller,
): Promise<List<TestStatus>> => {
    const finished = await listFinishedTests(db, userId);
    const sessions = await listTestSessions(db, userId);
    const items = TESTS.map(test => ({
        test,
        locked: !vip && finished.includes(test),
        unfinished: sessions
            .filter(session => session.test === test)
            .map(session => ({form: session.form, answered: countAnswered(answersOf(session))})),
    }));
    return {items, total: items.length};
};

/** Resumes the caller's unfinished session of this form, or starts one. */
export const openSession = (context: Context, caller: Caller, {test, form}: TestChoice) =>
    whileLocked(context, caller, async (trx): Promise<TestSession> => {
        await requireAttempt(trx, caller, test);
        const questionnaire = questionnaireFor({test, form});
        const {userId} = caller;
        const open = (await listTestSessions(trx, userId)).find(
            row => row.test === test && row.form === form,
        );
        if (open) {
            return {id: open.id, test, form, ...questionnaire, answers: answersOf(open)};
        }
        const id = randomUUID();
        const answers = [...questionnaire.items, ...questionnaire.selfRatingItems].map(() => null);
        await insertTestSession(trx, {id, userId, test, form, answers: JSON.stringify(answers)});
        return {id, test, form, ...questionnaire, answers};
    });

export const saveAnswer = (
    context: Context,
    caller: Caller,
    id: string,
    {index, answer}: TestAnswer,
) =>
    whileLocked(context, caller, async trx => {
        const session = await requireSession(trx, caller, id);
        const {items, selfRatingItems} = questionnaireFor(session);
        const item = [...items, ...selfRatingItems][index];
        if (!item || answer >= item.options.length) {
            throw invalidFields(item ? {answer: '没有这个选项'} : {index: '没有这道题'});
        }
        const answers = answersOf(session);
        answers[index] = answer;
        await setTestAnswers(trx, id, JSON.stringify(answers));
        return {answered: countAnswered(answers)};
    });

const scoreSession = (session: TestSessionTable) => {
    const questionnaire = questionnaireFor(session);
    const answers = answersOf(session);
    const missing = answers.indexOf(null);
    if (missing >= 0 && missing < questionnaire.items.length) {
        throw invalidFields({answers: `第 ${missing + 1} 题还没有回答`});
    }
    if (missing >= 0 && questionnaire.selfRatingsRequired) {
        throw invalidFields({
            answers: `完整版需要完成全部 ${questionnaire.selfRatingItems.length} 项能力自评`,
        });
    }
    return describeResult(session, scoreTest(session.test, questionnaire, answers));
};

/** Writes the report and drops the answers. Asking again returns the same report. */
export const finishSession = (context: Context, caller: Caller, id: string) =>
    whileLocked(context, caller, async (trx): Promise<TestReport> => {
        const written = await findTestReport(trx, caller.userId, id);
        if (written) {
            return toReport(written);
        }
        const session = await requireSession(trx, caller, id);
        await requireAttempt(trx, caller, session.test);
        const report = {
            id,
            userId: caller.userId,
            test: session.test,
            result: JSON.stringify(scoreSession(session)),
            finishedAt: context.now().toISOString(),
            shareCode: null,
        };
        await replaceSessionWithReport(trx, report);
        return toReport(report);
    });
