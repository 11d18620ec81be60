import type {Imported} from './imports';

/** A school evaluated as one with several campuses has a row for each campus. */
export interface DisciplineEvaluationTable extends Imported {
    round: number;
    disciplineCode: string;
    discipline: string;
    institutionId: string;
    /** The name that was evaluated, which can differ from today's. */
    publishedName: string;
    grade: string;
}

interface RankedRow extends Imported {
    ranking: string;
    /** The edition's year. */
    year: number;
    institutionId: string;
    /** As published: `12`, `=47`, `201-250`, `财1`. */
    rank: string;
    score: string | null;
    /** The name that was ranked, where it differs from today's. */
    publishedName?: string | null;
}

export interface RankingTable extends RankedRow {
    scope: string;
    /** The publisher's national reference rank. */
    overallRank: number | null;
}

export interface SubjectRankingTable extends RankedRow {
    subjectCode: string | null;
    subject: string;
    tier: string | null;
}

export interface CityRankingTable extends Imported {
    ranking: string;
    year: number;
    /** Spelled as `institutions.city` is. */
    city: string;
    rank: number;
    tier: string | null;
}

export interface RatingTables {
    disciplineEvaluations: DisciplineEvaluationTable;
    rankings: RankingTable;
    subjectRankings: SubjectRankingTable;
    cityRankings: CityRankingTable;
}
