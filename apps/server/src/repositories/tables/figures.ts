import type {Batch, Track} from '@college-advisor/contract/enums';
import type {ProvinceCode} from '@college-advisor/contract/provinces';
import type {PublishedLine} from '@college-advisor/core/prediction/figures';
import type {Imported} from './imports';

interface ProvincialRow extends Imported {
    province: ProvinceCode;
    year: number;
    track: Track;
}

/** A line as published. What its batch, type and program name mean is decided when predicting. */
export interface AdmissionLineTable extends ProvincialRow, PublishedLine {
    /** The importer's own: equal where two sources give one line. */
    lineKey?: string | null;
    batchPart?: string | null;
}

export interface ScoreRankTable extends ProvincialRow {
    score: number;
    cumulativeRank: number;
}

export interface BatchLineTable extends ProvincialRow {
    batchName: string;
    score: number;
}

/** Which programs an institution has admitted to in any province, kept up by the importer. */
export interface OfferingTable {
    institutionId: string;
    /** Without bracketed suffixes. */
    programName: string;
    /** Unknown where the published batch holds both levels. */
    batch: Batch | 'unknown';
    lastYear: number;
}

export interface FigureTables {
    admissionLines: AdmissionLineTable;
    scoreRanks: ScoreRankTable;
    batchLines: BatchLineTable;
    offerings: OfferingTable;
}
