import type {Database} from '../../repositories/database';
import {allOf, isOneOf} from '../../repositories/imports/conditions';
import {belongsToInstitution, DATA_TABLES} from '../../repositories/imports/data-tables';
import {hasNoFollowers} from '../../repositories/imports/institution-use';
import {storedRows} from '../../repositories/imports/lookups';
import type {Draft} from '../draft';
import type {Directory} from './directory';

/** Moves the rows of a name that has been settled to the institution that it stands for. */
const draftMerges = async (db: Database, merges: Map<string, string>, draft: Draft) => {
    const ofMerged = isOneOf('institutionId', [...merges.keys()]);
    for (const table of DATA_TABLES.filter(belongsToInstitution)) {
        const rows = (await storedRows(db, table, ofMerged)) as {institutionId: string}[];
        rows.forEach(row =>
            draft.add(table, {...row, institutionId: merges.get(row.institutionId)}),
        );
        if (rows.length > 0) {
            (await draft.table(table)).retirements.push(ofMerged);
        }
    }
    const {retirements} = await draft.table('institutions');
    retirements.push(allOf(isOneOf('id', [...merges.keys()]), hasNoFollowers));
};

export const draftInstitutionChanges = async (db: Database, directory: Directory, draft: Draft) => {
    directory.changed.forEach(row => draft.add('institutions', row));
    directory.newNames.forEach(row => draft.add('institutionNames', row));
    if (directory.merges.size > 0) {
        await draftMerges(db, directory.merges, draft);
    }
};
