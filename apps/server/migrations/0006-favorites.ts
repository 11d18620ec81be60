import {createTable, createUniqueIndex, ownedByUser, required, type Schema} from './columns';

export const up = async (db: Schema): Promise<void> => {
    await createTable(db, 'favorites', {
        userId: ownedByUser,
        institutionId: required('text'),
        addedAt: required('text'),
        position: required('integer'),
        compared: required('integer'),
    });
    await createUniqueIndex(db, 'favorites', ['userId', 'institutionId']);
};
