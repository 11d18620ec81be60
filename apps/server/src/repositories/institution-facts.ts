import type {Database} from './database';

export const listFirstClassNames = (db: Database) =>
    db.selectFrom('firstClassDisciplines').select(['institutionId', 'discipline']).execute();

export const listDoubleHighGroups = (db: Database) =>
    db.selectFrom('doubleHighGroups').select(['institutionId', 'tier', 'programGroup']).execute();

export const listGraduateDisciplines = (db: Database) =>
    db.selectFrom('graduateDisciplines').select(['code', 'name', 'discipline', 'kind']).execute();

export const listEvaluatedDisciplines = (db: Database) =>
    db
        .selectFrom('disciplineEvaluations')
        .select(['disciplineCode', 'discipline'])
        .distinct()
        .execute();

export const listInstitutionPrograms = (db: Database) =>
    db.selectFrom('institutionPrograms').selectAll().execute();

export const listOfferingsNamed = (db: Database, programName: string) =>
    db.selectFrom('offerings').selectAll().where('programName', '=', programName).execute();

export const listOfferingsAt = (db: Database, institutionId: string) =>
    db.selectFrom('offerings').selectAll().where('institutionId', '=', institutionId).execute();
