import type {Paging} from '@college-advisor/contract/inputs';
import type {Database} from './database';
import {selectPage} from './paging';
import type {EvaluationTable} from './tables/evaluations';

const ownedBy = (db: Database, userId: string) =>
    db.selectFrom('evaluations').where('userId', '=', userId);

export const insertEvaluation = (db: Database, row: EvaluationTable) =>
    db.insertInto('evaluations').values(row).execute();

export const findEvaluation = (db: Database, userId: string, id: string) =>
    ownedBy(db, userId).select(['title', 'report']).where('id', '=', id).executeTakeFirst();

export const findByRequestId = (db: Database, userId: string, requestId: string) =>
    ownedBy(db, userId)
        .select(['title', 'report', 'requestHash'])
        .where('requestId', '=', requestId)
        .executeTakeFirst();

export const tallyEvaluations = (db: Database, userId: string) =>
    ownedBy(db, userId)
        .select(({fn}) => [
            fn.countAll<number>().as('count'),
            fn.max<number | null>('sequence').as('lastSequence'),
        ])
        .executeTakeFirstOrThrow();

export const listEvaluationDigests = (db: Database, userId: string, paging: Paging) =>
    selectPage(
        db,
        ownedBy(db, userId).select(['title', 'digest']).orderBy('sequence', 'desc'),
        paging,
    );

export const retitleEvaluation = (db: Database, userId: string, id: string, title: string) =>
    db
        .updateTable('evaluations')
        .set({title})
        .where('userId', '=', userId)
        .where('id', '=', id)
        .returning(['title', 'report'])
        .executeTakeFirst();

export const deleteEvaluation = (db: Database, userId: string, id: string) =>
    db
        .deleteFrom('evaluations')
        .where('userId', '=', userId)
        .where('id', '=', id)
        .returning('id')
        .executeTakeFirst();
