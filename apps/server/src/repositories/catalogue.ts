import type {Database} from './database';

/** All of them, or those that imports after the given one wrote. */
export const listInstitutions = (db: Database, afterImport = -1) =>
    db.selectFrom('institutions').selectAll().where('importId', '>', afterImport).execute();

export const listInstitutionIds = async (db: Database) =>
    (await db.selectFrom('institutions').select('id').execute()).map(({id}) => id);

export const listInstitutionNames = (db: Database) =>
    db.selectFrom('institutionNames').selectAll().execute();

export const listPrograms = (db: Database) =>
    db.selectFrom('programs').selectAll().orderBy('code').execute();

export const hasAdmissionLines = async (db: Database): Promise<boolean> =>
    (await db.selectFrom('admissionLines').select('year').limit(1).execute()).length > 0;
