import {admissionLines} from './admission-lines';
import {batchLines} from './batch-lines';
import {evaluations} from './evaluations';
import {doubleHighGroups, firstClassDisciplines, institutionPrograms} from './institution-lists';
import {institutions} from './institutions';
import {aliases, renames} from './other-names';
import {graduateDisciplines, programs} from './programs';
import {cityRankings, rankings, subjectRankings} from './rankings';
import {scoreRanks} from './score-ranks';
import type {TableKind} from './table-kind';

/** In the order that they load: each may rely on those before it. */
export const TABLE_KINDS: readonly TableKind[] = [
    institutions,
    renames,
    aliases,
    programs,
    graduateDisciplines,
    institutionPrograms,
    firstClassDisciplines,
    doubleHighGroups,
    evaluations,
    rankings,
    subjectRankings,
    cityRankings,
    scoreRanks,
    batchLines,
    admissionLines,
];
