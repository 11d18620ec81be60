import type {Database} from './database';

export const listFirstClassNames = (db: Database) =>
    db.selectFrom('firstClassDisciplines').select(['institutionId', 'discipline']).execute();

export const listDoubleHighGroups = (db: Database) =>
    db.selectFrom('doubleHighGroups').select(['institutionId', 'tier', 'programGroup']).execute();
