import type {Paging} from '@college-advisor/contract/inputs';
import type {Database} from './database';
import {selectPage} from './paging';
import type {TestReportTable, TestSessionTable} from './tables/assessments';

const sessionsOf = (db: Database, userId: string) =>
    db.selectFrom('testSessions').selectAll().where('userId', '=', userId);

const reportsOf = (db: Database, userId: string) =>
    db.selectFrom('testReports').where('userId', '=', userId);

export const listTestSessions = (db: Database, userId: string) =>
    sessionsOf(db, userId).orderBy('form').execute();

export const findTestSession = (db: Database, userId: string, id: string) =>
    sessionsOf(db, userId).where('id', '=', id).executeTakeFirst();

export const insertTestSession = (db: Database, session: TestSessionTable) =>
    db.insertInto('testSessions').values(session).execute();

export const setTestAnswers = (db: Database, id: string, answers: string) =>
    db.updateTable('testSessions').set({answers}).where('id', '=', id).execute();

export const replaceSessionWithReport = async (db: Database, report: TestReportTable) => {
    await db.deleteFrom('testSessions').where('id', '=', report.id).execute();
    await db.insertInto('testReports').values(report).execute();
};

export const listFinishedTests = async (db: Database, userId: string) =>
    (await reportsOf(db, userId).select('test').distinct().execute()).map(({test}) => test);

export const findTestReport = (db: Database, userId: string, id: string) =>
    reportsOf(db, userId).selectAll().where('id', '=', id).executeTakeFirst();

export const pageTestReports = (db: Database, userId: string, paging: Paging) =>
    selectPage(
        db,
        reportsOf(db, userId).selectAll().orderBy('finishedAt', 'desc').orderBy('id'),
        paging,
    );

export const findSharedReport = (db: Database, shareCode: string) =>
    db
        .selectFrom('testReports')
        .select('result')
        .where('shareCode', '=', shareCode)
        .executeTakeFirst();

/** A report that already has a code keeps it. Null withdraws the code. */
export const setShareCode = (db: Database, userId: string, id: string, code: string | null) =>
    db
        .updateTable('testReports')
        .set(eb => ({shareCode: code === null ? null : eb.fn.coalesce('shareCode', eb.val(code))}))
        .where('userId', '=', userId)
        .where('id', '=', id)
        .returningAll()
        .executeTakeFirst();
