import {BATCHES} from '@college-advisor/contract/enums';
import {tracksFor, type ProvinceCode} from '@college-advisor/contract/provinces';
import type {Database} from '../../repositories/database';
import {insertRows} from '../../repositories/insert-rows';
import {STARTER_IMPORT_ID as importId} from '../../repositories/tables/imports';
import {sampleLines} from './samples/admission-lines';
import {batchesOf, cutOffAt} from './samples/batches';
import {sampleCohort, STREAM_OF, type Cohort} from './samples/cohort';
import {diceFor} from './samples/dice';
import {sampleIntakes} from './samples/intakes';
import {sampleOfferings} from './samples/offerings';

const YEARS_BACK = [1, 2, 3, 4];

const offeringRows = (lastYear: number) =>
    sampleOfferings().flatMap(({institutionId, programs}) =>
        programs.map(({name, level}) => ({
            institutionId,
            programName: name,
            batch: level,
            lastYear,
        })),
    );

const scoreRankRows = ({key, table}: Cohort) => table.map(row => ({importId, ...key, ...row}));

const batchLineRows = (cohort: Cohort) =>
    batchesOf(cohort).map(({batchName, level, share}) => ({
        importId,
        ...cohort.key,
        batchName,
        score: cutOffAt(cohort, level, share).score,
    }));

const admissionLineRows = (cohort: Cohort, examYear: number) => {
    const {province, year, track} = cohort.key;
    const dice = diceFor('lines', province, year, track);
    return BATCHES.flatMap(level => sampleIntakes(province, STREAM_OF[track], level))
        .filter(intake => examYear - year <= intake.years)
        .flatMap(intake => sampleLines(cohort, intake, dice));
};

/**
 * Writes made-up figures, the same on every run, for the four years before the exam year. Without
 * a province it writes only the nationwide offerings.
 */
export const writeSampleFigures = async (
    db: Database,
    province: ProvinceCode | null,
    examYear: number,
): Promise<void> => {
    if (province === null) {
        return insertRows(db, 'offerings', offeringRows(examYear - 1));
    }
    const cohorts = YEARS_BACK.map(back => examYear - back).flatMap(year =>
        tracksFor(province, year).map(track => sampleCohort(province, year, track)),
    );
    await insertRows(db, 'scoreRanks', cohorts.flatMap(scoreRankRows));
    await insertRows(db, 'batchLines', cohorts.flatMap(batchLineRows));
    await insertRows(
        db,
        'admissionLines',
        cohorts.flatMap(cohort => admissionLineRows(cohort, examYear)),
    );
};
