import {
    createIndex,
    createTable,
    createUniqueIndex,
    ownedByUser,
    primaryKey,
    required,
    type Schema,
} from './columns';

export const up = async (db: Schema): Promise<void> => {
    await createTable(db, 'testSessions', {
        id: primaryKey('text'),
        userId: ownedByUser,
        test: required('text'),
        form: required('text'),
        answers: required('text'),
    });
    await createUniqueIndex(db, 'testSessions', ['userId', 'test', 'form']);
    await createTable(db, 'testReports', {
        id: primaryKey('text'),
        userId: ownedByUser,
        test: required('text'),
        result: required('text'),
        finishedAt: required('text'),
        shareCode: 'text',
    });
    await createIndex(db, 'testReports', ['userId', 'finishedAt']);
    await createUniqueIndex(db, 'testReports', ['shareCode']);
};
