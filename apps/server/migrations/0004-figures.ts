import {createIndex, createTable, createUniqueIndex, required, type Schema} from './columns';

export const up = async (db: Schema): Promise<void> => {
    await createTable(db, 'admissionLines', {
        importId: required('integer'),
        province: required('text'),
        year: required('integer'),
        track: required('text'),
        batchName: required('text'),
        institutionId: required('text'),
        groupCode: 'text',
        programName: 'text',
        admissionType: 'text',
        electives: 'text',
        planCount: 'integer',
        tuition: 'integer',
        notes: 'text',
        minScore: 'integer',
        avgScore: 'double precision',
        minRank: 'integer',
    });
    await createIndex(db, 'admissionLines', ['province', 'year', 'track']);
    await createIndex(db, 'admissionLines', ['province', 'institutionId']);
    await createTable(db, 'scoreRanks', {
        importId: required('integer'),
        province: required('text'),
        year: required('integer'),
        track: required('text'),
        score: required('integer'),
        cumulativeRank: required('integer'),
    });
    await createIndex(db, 'scoreRanks', ['province', 'year', 'track']);
    await createTable(db, 'batchLines', {
        importId: required('integer'),
        province: required('text'),
        year: required('integer'),
        track: required('text'),
        batchName: required('text'),
        score: required('integer'),
    });
    await createTable(db, 'offerings', {
        institutionId: required('text'),
        programName: required('text'),
        lastYear: required('integer'),
    });
    await createUniqueIndex(db, 'offerings', ['institutionId', 'programName']);
    await createIndex(db, 'offerings', ['programName']);
};
