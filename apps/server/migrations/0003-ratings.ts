import {createIndex, createTable, required, type Schema} from './columns';

export const up = async (db: Schema): Promise<void> => {
    await createTable(db, 'disciplineEvaluations', {
        importId: required('integer'),
        round: required('integer'),
        disciplineCode: required('text'),
        discipline: required('text'),
        institutionId: required('text'),
        publishedName: required('text'),
        grade: required('text'),
    });
    await createIndex(db, 'disciplineEvaluations', ['institutionId']);
    await createTable(db, 'rankings', {
        importId: required('integer'),
        ranking: required('text'),
        year: required('integer'),
        institutionId: required('text'),
        rank: required('text'),
        score: 'text',
        scope: required('text'),
        overallRank: 'integer',
    });
    await createIndex(db, 'rankings', ['ranking', 'year', 'scope']);
    await createIndex(db, 'rankings', ['institutionId']);
    await createTable(db, 'subjectRankings', {
        importId: required('integer'),
        ranking: required('text'),
        year: required('integer'),
        institutionId: required('text'),
        rank: required('text'),
        score: 'text',
        subjectCode: 'text',
        subject: required('text'),
        tier: 'text',
    });
    await createIndex(db, 'subjectRankings', ['ranking', 'year', 'subject']);
    await createIndex(db, 'subjectRankings', ['institutionId']);
    await createTable(db, 'cityRankings', {
        importId: required('integer'),
        ranking: required('text'),
        year: required('integer'),
        city: required('text'),
        rank: required('integer'),
        tier: 'text',
    });
};
