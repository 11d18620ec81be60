import type {Track} from '@college-advisor/contract/enums';
import type {ProvinceCode} from '@college-advisor/contract/provinces';
import type {Levels} from '../names/line-level';

interface Dated {
    year: number;
    track: Track;
}

export interface PublishedLine extends Dated {
    batchName: string;
    institutionId: string;
    groupCode: string | null;
    /** Null on an institution's or a group's line. */
    programName: string | null;
    admissionType: string | null;
    electives: string | null;
    planCount: number | null;
    /** Yuan a year. */
    tuition: number | null;
    notes: string | null;
    minScore: number | null;
    avgScore: number | null;
    minRank: number | null;
}

/** Everything published for one province and one track lineage, over all years. */
export interface Figures extends Levels {
    province: ProvinceCode;
    lines: readonly PublishedLine[];
    scoreRanks: readonly (Dated & {score: number; cumulativeRank: number})[];
    batchLines: readonly (Dated & {batchName: string; score: number})[];
}
