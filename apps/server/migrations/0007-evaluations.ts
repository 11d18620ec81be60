import {
    createTable,
    createUniqueIndex,
    ownedByUser,
    primaryKey,
    required,
    type Schema,
} from './columns';

export const up = async (db: Schema): Promise<void> => {
    await createTable(db, 'evaluations', {
        id: primaryKey('text'),
        userId: ownedByUser,
        sequence: required('integer'),
        requestId: 'text',
        requestHash: 'text',
        title: required('text'),
        digest: required('text'),
        report: required('text'),
    });
    await createUniqueIndex(db, 'evaluations', ['userId', 'sequence']);
    await createUniqueIndex(db, 'evaluations', ['userId', 'requestId']);
};
