import {createIndex, createTable, primaryKey, required, type Schema} from './columns';

export const up = async (db: Schema): Promise<void> => {
    await createTable(db, 'articles', {
        id: primaryKey('text'),
        category: required('text'),
        title: required('text'),
        summary: 'text',
        publishedAt: required('text'),
        withdrawnAt: 'text',
        body: required('text'),
    });
    await createIndex(db, 'articles', ['publishedAt']);
};
