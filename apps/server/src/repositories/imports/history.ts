import {randomUUID} from 'node:crypto';
import type {Database} from '../database';
import type {ImportTable} from '../tables/imports';

export const listImports = (db: Database) =>
    db.selectFrom('imports').selectAll().orderBy('id').execute();

export const recordImport = async (trx: Database, row: ImportTable): Promise<void> => {
    await trx.insertInto('imports').values(row).execute();
};

export const markUndone = async (trx: Database, id: number, undoneAt: string): Promise<void> => {
    await trx.updateTable('imports').set({undoneAt}).where('id', '=', id).execute();
};

export const readRevision = async (db: Database): Promise<string> =>
    (await db.selectFrom('importRevision').select('revision').executeTakeFirst())?.revision ?? '';

/** Takes the importers' lock. False if another change was committed since `seen` was read. */
export const advanceRevision = async (trx: Database, seen: string): Promise<boolean> => {
    const revision = randomUUID();
    const advanced = await trx
        .insertInto('importRevision')
        .values({id: 1, revision})
        .onConflict(conflict =>
            conflict
                .column('id')
                .doUpdateSet({revision})
                .where('importRevision.revision', '=', seen),
        )
        .returning('id')
        .execute();
    return advanced.length > 0;
};
