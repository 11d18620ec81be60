import type {Track} from '@college-advisor/contract/enums';
import type {ProvinceCode} from '@college-advisor/contract/provinces';
import {expressionBuilder} from 'kysely';
import type {Database, Tables} from './database';

/** Some tracks of one province, in one year or in all. */
export interface Cohorts {
    province: ProvinceCode;
    tracks: readonly Track[];
    year?: number;
}

export const LINE_COLUMNS = [
    'year',
    'track',
    'batchName',
    'institutionId',
    'groupCode',
    'programName',
    'admissionType',
    'electives',
    'planCount',
    'tuition',
    'notes',
    'minScore',
    'avgScore',
    'minRank',
] as const;

export const inCohorts = ({province, tracks, year}: Cohorts) => {
    const eb = expressionBuilder<Tables, 'admissionLines' | 'scoreRanks' | 'batchLines'>();
    return eb.and([eb.and({province, year}), eb('track', 'in', tracks)]);
};

export const listScoreRanks = (db: Database, cohorts: Cohorts) =>
    db
        .selectFrom('scoreRanks')
        .select(['year', 'track', 'score', 'cumulativeRank'])
        .where(inCohorts(cohorts))
        .orderBy('score', 'desc')
        .execute();

export const listBatchLines = (db: Database, cohorts: Cohorts) =>
    db
        .selectFrom('batchLines')
        .select(['year', 'track', 'batchName', 'score'])
        .where(inCohorts(cohorts))
        .orderBy('year', 'desc')
        .orderBy('score', 'desc')
        .execute();

/** Every published figure of some tracks in one province. The lines come in no set order. */
export const readFigures = async (
    db: Database,
    province: ProvinceCode,
    tracks: readonly Track[],
) => ({
    lines: await db
        .selectFrom('admissionLines')
        .select(LINE_COLUMNS)
        .where(inCohorts({province, tracks}))
        .execute(),
    scoreRanks: await listScoreRanks(db, {province, tracks}),
    batchLines: await listBatchLines(db, {province, tracks}),
});
