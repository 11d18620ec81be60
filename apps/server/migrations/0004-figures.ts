import {createIndex, createTable, createUniqueIndex, required, type Schema} from './columns';
import {createImportedTable} from './imported-table';

export const up = async (db: Schema): Promise<void> => {
    await createImportedTable(db, 'admissionLines', {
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
        lineKey: 'text',
        batchPart: 'text',
    });
    await createIndex(db, 'admissionLines', ['province', 'year', 'track']);
    await createIndex(db, 'admissionLines', ['province', 'institutionId', 'year']);
    await createImportedTable(db, 'scoreRanks', {
        province: required('text'),
        year: required('integer'),
        track: required('text'),
        score: required('integer'),
        cumulativeRank: required('integer'),
    });
    await createIndex(db, 'scoreRanks', ['province', 'year', 'track']);
    await createImportedTable(db, 'batchLines', {
        province: required('text'),
        year: required('integer'),
        track: required('text'),
        batchName: required('text'),
        score: required('integer'),
    });
    await createTable(db, 'offerings', {
        institutionId: required('text'),
        programName: required('text'),
        batch: ['text', column => column.notNull().defaultTo('unknown')],
        lastYear: required('integer'),
    });
    await createUniqueIndex(db, 'offerings', ['institutionId', 'programName', 'batch']);
    await createIndex(db, 'offerings', ['programName']);
};
