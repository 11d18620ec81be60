import {createIndex, required, type Schema} from './columns';
import {createImportedTable} from './imported-table';

export const up = async (db: Schema): Promise<void> => {
    await createImportedTable(db, 'disciplineEvaluations', {
        round: required('integer'),
        disciplineCode: required('text'),
        discipline: required('text'),
        institutionId: required('text'),
        publishedName: required('text'),
        grade: required('text'),
    });
    await createIndex(db, 'disciplineEvaluations', ['institutionId']);
    await createImportedTable(db, 'rankings', {
        ranking: required('text'),
        year: required('integer'),
        institutionId: required('text'),
        rank: required('text'),
        score: 'text',
        publishedName: 'text',
        scope: required('text'),
        overallRank: 'integer',
    });
    await createIndex(db, 'rankings', ['ranking', 'year', 'scope']);
    await createIndex(db, 'rankings', ['institutionId']);
    await createImportedTable(db, 'subjectRankings', {
        ranking: required('text'),
        year: required('integer'),
        institutionId: required('text'),
        rank: required('text'),
        score: 'text',
        publishedName: 'text',
        subjectCode: 'text',
        subject: required('text'),
        tier: 'text',
    });
    await createIndex(db, 'subjectRankings', ['ranking', 'year', 'subject']);
    await createIndex(db, 'subjectRankings', ['institutionId']);
    await createImportedTable(db, 'cityRankings', {
        ranking: required('text'),
        year: required('integer'),
        city: required('text'),
        rank: required('integer'),
        tier: 'text',
    });
};
