import type {Database} from './database';

export const listGrades = (db: Database) =>
    db.selectFrom('disciplineEvaluations').selectAll().execute();

export const listFirstClassDisciplines = (db: Database) =>
    db
        .selectFrom('firstClassDisciplines')
        .select(['institutionId', 'discipline', 'department'])
        .execute();

export const listCityRanks = (db: Database) => db.selectFrom('cityRankings').selectAll().execute();

const ranks = (db: Database) =>
    db
        .selectFrom('rankings')
        .select([
            'ranking',
            'year',
            'scope',
            'institutionId',
            'rank',
            'score',
            'overallRank',
            'publishedName',
        ]);

export const listRanksOfRanking = (db: Database, ranking: string) =>
    ranks(db).where('ranking', '=', ranking).execute();

export const listRanksOfInstitution = (db: Database, institutionId: string) =>
    ranks(db).where('institutionId', '=', institutionId).execute();

export const listRanksOfSubject = (db: Database, ranking: string, year: number, subject: string) =>
    db
        .selectFrom('subjectRankings')
        .select(['institutionId', 'rank', 'score', 'tier', 'publishedName'])
        .where('ranking', '=', ranking)
        .where('year', '=', year)
        .where('subject', '=', subject)
        .execute();

/** One row for each list of institutions. */
export const countRankingLists = (db: Database) =>
    db
        .selectFrom('rankings')
        .select(({fn}) => [
            'ranking',
            'year',
            'scope as list',
            fn.countAll().as('size'),
            fn.max('importId').as('lastImportId'),
        ])
        .groupBy(['ranking', 'year', 'scope'])
        .execute();

export const countSubjectLists = (db: Database) =>
    db
        .selectFrom('subjectRankings')
        .select(({fn}) => [
            'ranking',
            'year',
            'subject as list',
            fn.max('subjectCode').as('code'),
            fn.countAll().as('size'),
            fn.max('importId').as('lastImportId'),
        ])
        .groupBy(['ranking', 'year', 'subject'])
        .execute();
