import type {Database} from './database';

export const listInstitutions = (db: Database) =>
    db.selectFrom('institutions').selectAll().execute();

export const listInstitutionNames = (db: Database) =>
    db.selectFrom('institutionNames').selectAll().execute();

export const listPrograms = (db: Database) =>
    db.selectFrom('programs').selectAll().orderBy('code').execute();

export const hasAdmissionLines = async (db: Database): Promise<boolean> =>
    (await db.selectFrom('admissionLines').select('year').limit(1).execute()).length > 0;
