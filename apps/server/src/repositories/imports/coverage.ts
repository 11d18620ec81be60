import type {Database} from '../database';

const SLICE = ['province', 'year', 'track'] as const;

export const countLinesBySlice = (db: Database) =>
    db
        .selectFrom('admissionLines')
        .select(SLICE)
        .select(({fn}) => [
            fn.countAll<number>().as('lines'),
            fn.count<number>('institutionId').distinct().as('institutions'),
        ])
        .groupBy(SLICE)
        .execute();

export const listScoreRanges = (db: Database) =>
    db
        .selectFrom('scoreRanks')
        .select(SLICE)
        .select(({fn}) => [fn.max('score').as('highest'), fn.min('score').as('lowest')])
        .groupBy(SLICE)
        .execute();

export const countBatchLinesBySlice = (db: Database) =>
    db
        .selectFrom('batchLines')
        .select(SLICE)
        .select(({fn}) => fn.countAll<number>().as('batchLines'))
        .groupBy(SLICE)
        .execute();
