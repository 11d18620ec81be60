import {z} from 'zod';
import {scoreModeSchema, tierSchema, trackSchema} from './enums';
import {disciplineGradeSchema} from './grades';
import {admissionTypeSchema, eligibilitySchema, stageSchema} from './line-traits';

const lineFlagSchema = z.enum([
    /** An institution's line worked out from its programs, for want of a published one. */
    'derived',
    /** No record in the latest data year: the line may have closed, or the data may lack it. */
    'absentLatestYear',
    /** 大小年: the cut-off swings widely from year to year. */
    'swings',
    /** Past cut-offs sat on the batch line, so reaching that line was enough. */
    'onBatchLine',
    /** It cuts far below the institution's other programs: perhaps an unmarked special line. */
    'farBelow',
    /** It cuts inside the score table's top band, so only the exact rank can tell. */
    'needsExactRank',
]);
export type LineFlag = z.infer<typeof lineFlagSchema>;

export const cutOffSchema = z.object({
    year: z.number(),
    minScore: z.number().nullable(),
    /** As published, or looked up in that year's score table. */
    minRank: z.number().nullable(),
    /** `minScore` less that year's batch line. */
    margin: z.number().nullable(),
});
export type CutOff = z.infer<typeof cutOffSchema>;

/** One year's term of the weighted average. A year that does not count has nulls. */
const yearChanceSchema = cutOffSchema.extend({
    /** `minRank` restated in the year of the student's rank (等效位次). */
    equivalentRank: z.number().nullable(),
    weight: z.number().nullable(),
    probability: z.number().nullable(),
});
export type YearChance = z.infer<typeof yearChanceSchema>;

/** A student's chance of clearing one line: an institution's, a group's or a program's. */
export const chanceSchema = z.object({
    institutionId: z.string(),
    institutionName: z.string(),
    /** Identifies the line at its institution. A program's is its `programCode`. */
    lineKey: z.string(),
    programCode: z.string().optional(),
    programName: z.string().optional(),
    groupCode: z.string().optional(),
    admissionType: admissionTypeSchema,
    /** What sets the line apart from the plain ordinary one: 中外合作, 国家专项, 境外校区. */
    label: z.string().nullable(),
    /** Null unless the province still files its two bachelor batches separately. */
    stage: stageSchema.nullable(),
    /** Of the discipline behind a bachelor program. */
    grade: disciplineGradeSchema.optional(),
    eligibility: eligibilitySchema,
    /** Null without a rank history, and where the exact rank is needed. */
    probability: z.number().nullable(),
    tier: tierSchema.nullable(),
    insufficientData: z.boolean(),
    flags: z.array(lineFlagSchema),
    latest: cutOffSchema,
});
export type Chance = z.infer<typeof chanceSchema>;

export const chanceDetailSchema = chanceSchema.extend({
    /** The catalogue program that the line is, or is a variant of. */
    catalogueCode: z.string().nullable(),
    /** The line's own requirement or, under `likelyMismatch`, the program's usual one. */
    electives: z.string().nullable(),
    planCount: z.number().nullable(),
    tuition: z.number().nullable(),
    notes: z.string().nullable(),
    /** Newest first. */
    years: z.array(yearChanceSchema),
});
export type ChanceDetail = z.infer<typeof chanceDetailSchema>;

export const controlLineSchema = z.object({
    year: z.number(),
    track: trackSchema,
    batchName: z.string(),
    score: z.number(),
});
export type ControlLine = z.infer<typeof controlLineSchema>;

/** Where the student stands in one batch. */
export const standingSchema = z.object({
    mode: scoreModeSchema,
    score: z.number().nullable(),
    /** Null where the province publishes no ranks. */
    rank: z.number().nullable(),
    /** `topBand`: the score is above the table's first row, so `rank` reads "top N". */
    rankSource: z.enum(['entered', 'table', 'topBand']).nullable(),
    /** The year whose candidates `rank` is counted among. */
    rankYear: z.number().nullable(),
    /** The latest control line of the batch; where there are several, the lowest. */
    batchLine: controlLineSchema.nullable(),
    /** All of that year's lines for the batch: 一批 and 二批, or Tibet's two classes. */
    controlLines: z.array(controlLineSchema),
    /** A real result under the exam year's line cannot be filed in this batch. */
    belowBatchLine: z.boolean(),
});
export type Standing = z.infer<typeof standingSchema>;

export type NoticeCode =
    | 'sampleFigures'
    | 'noData'
    | 'belowBatchLine'
    | 'belowPastBatchLine'
    | 'lessReliable'
    | 'noRankHistory'
    | 'exactRankNeeded'
    | 'rankDisagreesWithScore'
    | 'missingYears'
    | 'thinLatestYear'
    | 'trackContinued'
    | 'batchesMerged'
    | 'separateStages'
    | 'juniorScale'
    | 'estimateTable'
    | 'electivesUnchecked'
    | 'electivesApplied'
    | 'filingChanceOnly'
    | 'hitRates';

export const noticeSchema = z.object({
    /** A `NoticeCode`; plain text here, so that an older app can show a newer notice. */
    code: z.string(),
    /** A warning changes what the student should do; the rest explain the figures. */
    level: z.enum(['warning', 'info']),
    message: z.string(),
});
export type Notice = z.infer<typeof noticeSchema>;
