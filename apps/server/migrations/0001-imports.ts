import {createTable, primaryKey, required, type Schema} from './columns';

export const up = async (db: Schema): Promise<void> => {
    await createTable(db, 'imports', {
        id: primaryKey('integer'),
        importedAt: required('text'),
        source: required('text'),
        filePath: required('text'),
        tableName: required('text'),
        rowCount: required('integer'),
        undoneAt: 'text',
    });
    await createTable(db, 'importRevision', {
        id: primaryKey('integer'),
        revision: required('text'),
    });
    await createTable(db, 'dataVersions', {
        scope: primaryKey('text'),
        version: required('text'),
    });
};
