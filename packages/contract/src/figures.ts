import {z} from 'zod';
import {controlLineSchema, cutOffSchema} from './chance';
import {batchSchema, trackSchema} from './enums';
import {idSchema, listOf, pagingSchema, yearSchema} from './inputs';
import {provinceSchema} from './provinces';

const cohortSchema = z.object({province: provinceSchema, track: trackSchema});
const sample = z.boolean();

/** Here and below, a track includes the one that it continues: physics finds science's years. */
export const batchLinesQuerySchema = cohortSchema.extend({year: yearSchema.optional()});
export type BatchLinesQuery = z.infer<typeof batchLinesQuerySchema>;

/** Newest year first, then the highest line. */
export const batchLinesSchema = listOf(
    controlLineSchema.extend({
        /** How many reached the line, where that year's score table says. */
        rank: z.number().nullable(),
    }),
).extend({sample});
export type BatchLines = z.infer<typeof batchLinesSchema>;

export const scoreRankQuerySchema = cohortSchema.extend({year: yearSchema});
export type ScoreRankQuery = z.infer<typeof scoreRankQuerySchema>;

/** The whole table, highest score first. */
export const scoreRanksSchema = listOf(
    z.object({score: z.number(), cumulativeRank: z.number()}),
).extend({sample});
export type ScoreRanks = z.infer<typeof scoreRanksSchema>;

export const admissionRecordsQuerySchema = batchLinesQuerySchema
    .extend({institutionId: idSchema.optional(), ...pagingSchema.shape})
    .refine(query => query.year !== undefined || query.institutionId !== undefined, {
        path: ['year'],
        error: '请指定年份或院校',
    });
export type AdmissionRecordsQuery = z.output<typeof admissionRecordsQuerySchema>;

/** A line exactly as it was published. */
const admissionRecordSchema = z.object({
    institutionId: z.string(),
    institutionName: z.string(),
    year: z.number(),
    track: trackSchema,
    batchName: z.string(),
    groupCode: z.string().optional(),
    programName: z.string().optional(),
    admissionType: z.string().optional(),
    electives: z.string().optional(),
    planCount: z.number().optional(),
    tuition: z.number().optional(),
    notes: z.string().optional(),
    minScore: z.number().optional(),
    avgScore: z.number().optional(),
    minRank: z.number().optional(),
});
export type AdmissionRecord = z.infer<typeof admissionRecordSchema>;

export const admissionRecordsSchema = listOf(admissionRecordSchema).extend({
    sample,
    /** Set for a free user, who gets institutions' and groups' lines but no program's. */
    programsNeedVip: z.boolean(),
});
export type AdmissionRecords = z.infer<typeof admissionRecordsSchema>;

export const scoreTrendQuerySchema = cohortSchema.extend({
    institutionId: idSchema,
    /** By default, the batch of the institution's own level. */
    batch: batchSchema.optional(),
});
export type ScoreTrendQuery = z.infer<typeof scoreTrendQuerySchema>;

/** An institution's ordinary line by year, oldest first, beside the batch's control line. */
export const scoreTrendSchema = z.object({
    sample,
    batch: batchSchema,
    /** Worked out from the institution's programs in at least one year. */
    derived: z.boolean(),
    years: z.array(cutOffSchema.extend({batchLine: z.number().nullable()})),
});
export type ScoreTrend = z.infer<typeof scoreTrendSchema>;
