import type {Batch} from '@college-advisor/contract/enums';
import {readAdmissionType} from '../names/admission-type';
import {readBatch} from '../names/batch';
import {readProgramName} from '../names/program';
import {labelled, type Cut} from './cut';
import type {PublishedLine} from './figures';
import {rankAt, rankIsOff, scoreAt, type ScoreTable} from './score-table';
import {batchLineOf, type Season} from './seasons';

const NO_MEMBERS: readonly string[] = [];

/** Null for a line with no figure at all, or whose rank contradicts its score. */
const figuresOf = ({minScore, minRank, avgScore}: PublishedLine, table: ScoreTable | null) => {
    if (!minScore && !minRank) {
        return null;
    }
    if (table && minScore && minRank && rankIsOff(table, minScore, minRank)) {
        return null;
    }
    const rank = minRank || (table && rankAt(table, minScore!));
    return {
        score: minScore ? Math.floor(minScore) : table && scoreAt(table, minRank!),
        rank,
        averageRank: (table && avgScore && rankAt(table, avgScore)) || rank,
    };
};

/** The batch and year that a line was published for. */
export interface Setting {
    batch: Batch;
    season: Season | undefined;
    /** Null where the batch is not ranked on the year's table. */
    table: ScoreTable | null;
    /** Whether the student still files 一批 and 二批 apart. */
    staged: boolean;
}

export const readLine = (
    line: PublishedLine,
    {batch, season, table, staged}: Setting,
): Cut | null => {
    const figures = figuresOf(line, table);
    if (!figures) {
        return null;
    }
    const {type, label} = readAdmissionType(line);
    const {stage} = readBatch(line.batchName);
    const program = line.programName ? readProgramName(line.programName) : null;
    const key = labelled(program?.key ?? '', label);
    const candidateClass = label?.endsWith('类考生') ? label[0] : null;
    return {
        institutionId: line.institutionId,
        key,
        family: program ? labelled(program.family, label) : key,
        name: line.programName || null,
        baseName: program?.base ?? null,
        groupCode: line.groupCode || null,
        members: NO_MEMBERS,
        type,
        label,
        stage,
        electives: line.electives,
        notes: line.notes,
        planCount: line.planCount,
        tuition: line.tuition,
        score: figures.score,
        averageScore: line.avgScore ? Math.round(line.avgScore) : null,
        rank: figures.rank,
        rankFromScore: !line.minRank && figures.rank !== null,
        averageRank: figures.averageRank,
        // Once the stages have merged, sitting on the old 一批 line is not sitting on the batch line.
        batchLine: batchLineOf(season, batch, staged ? stage : null, candidateClass),
        derived: false,
    };
};
