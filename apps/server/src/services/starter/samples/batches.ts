import type {Level} from '@college-advisor/contract/institution-traits';
import {JUNIOR_SCALE_FULL_MARK} from '@college-advisor/contract/profile';
import {PROVINCES, type ProvinceCode} from '@college-advisor/contract/provinces';
import {STREAM_OF, STREAMS, type Cohort} from './cohort';

interface SampleBatch {
    batchName: string;
    level: Level;
    /** The share of the cohort at or above the batch line. */
    share: number;
}

/** Zhejiang and Shandong file in stages (段) instead of batches. */
const STAGED: readonly ProvinceCode[] = ['33', '37'];
const FIRST_BATCH_PART = 0.45;
export const JUNIOR_SHARE = 0.99;

/** The batches that the province had in the cohort's year, from the highest line down. */
export const batchesOf = ({key: {province, year, track}}: Cohort): SampleBatch[] => {
    const {bachelorShare} = STREAMS[STREAM_OF[track]];
    const bachelor = (batchName: string, part = 1): SampleBatch => ({
        batchName,
        level: 'bachelor',
        share: bachelorShare * part,
    });
    const junior = (batchName: string): SampleBatch => ({
        batchName,
        level: 'junior',
        share: JUNIOR_SHARE,
    });
    if (STAGED.includes(province)) {
        return [bachelor('普通类一段'), junior('普通类二段')];
    }
    return year >= (PROVINCES[province].batchesMergedYear ?? Infinity)
        ? [bachelor('本科批'), junior('专科批')]
        : [bachelor('本科一批', FIRST_BATCH_PART), bachelor('本科二批'), junior('专科批')];
};

/** The part of the cohort that is ranked on a separate junior scale. */
const JUNIOR_SCALE_PART = 0.2;

/** The score and rank that would be published for a share of the cohort. */
export const cutOffAt = (cohort: Cohort, level: Level, share: number) => {
    const {fullMark, separateJuniorScale} = PROVINCES[cohort.key.province];
    const score = cohort.scoreAt(share);
    const rank = cohort.rankAt(score);
    if (level === 'bachelor' || !separateJuniorScale) {
        return {score, rank};
    }
    // Three subjects count, and only those whom no bachelor program took are ranked.
    return {
        score: Math.round((score * JUNIOR_SCALE_FULL_MARK) / fullMark),
        rank: Math.ceil(rank * JUNIOR_SCALE_PART),
    };
};
