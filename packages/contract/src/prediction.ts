import {z} from 'zod';
import {chanceDetailSchema, chanceSchema, noticeSchema, standingSchema} from './chance';
import {batchSchema, strategySchema, tierSchema} from './enums';
import {idSchema, keywordSchema, manyOf, pagingSchema} from './inputs';
import {
    badgeSchema,
    institutionFiltersSchema,
    institutionSummarySchema,
} from './institution-traits';
import {admissionTypeSchema, stageSchema} from './line-traits';

/** Half the usual page, because a reply holds a page of every tier. */
export const ROWS_PER_TIER = 10;

/** How many rows of each tier a free user sees. */
export const FREE_ROWS_PER_TIER = 3;

const VIEWS = ['institutions', 'programs'] as const;
export const viewSchema = z.enum(VIEWS);
export type ResultView = z.infer<typeof viewSchema>;

export const resultFiltersSchema = institutionFiltersSchema.extend({
    /** Words of a program's name. In the institution view, institutions that offer one. */
    program: keywordSchema.optional(),
    /** Special admission types to list beside the ordinary lines. */
    admissionTypes: manyOf(admissionTypeSchema).optional(),
    stage: stageSchema.optional(),
});
export type ResultFilters = z.infer<typeof resultFiltersSchema>;

export const predictRequestSchema = pagingSchema.extend({
    pageSize: pagingSchema.shape.pageSize.unwrap().default(ROWS_PER_TIER),
    batch: batchSchema,
    strategy: strategySchema,
    view: viewSchema.default('institutions'),
    /** Asks for this group alone. */
    tier: z.union([tierSchema, z.literal('unrated')], {error: '未知的档位'}).optional(),
    filters: resultFiltersSchema.optional(),
});
export type PredictRequest = z.output<typeof predictRequestSchema>;
export type ResultGroup = NonNullable<PredictRequest['tier']>;

const resultRowSchema = chanceSchema.extend({
    city: z.string().nullable(),
    badges: z.array(badgeSchema),
    /** The rank that the strategy sorted by: lower comes first, and null last. */
    sortValue: z.number().nullable(),
    /** `sortValue` in words: 平均位次 12,345. */
    sortText: z.string().nullable(),
});
export type ResultRow = z.infer<typeof resultRowSchema>;

const hitRateSchema = z.object({year: z.number(), cases: z.number(), hits: z.number()});
export type HitRate = z.infer<typeof hitRateSchema>;

const whatIfSchema = z.object({
    /** How far from the estimate: -10 or 10. */
    points: z.number(),
    rank: z.number(),
    /** Each tier's total at that score, in the order of `TIERS`. */
    totals: z.array(z.number()),
});
export type WhatIf = z.infer<typeof whatIfSchema>;

/** What every figure in a reply rests on. */
const basisSchema = z.object({
    standing: standingSchema,
    sample: z.boolean(),
    /** Newest first. */
    yearsUsed: z.array(z.number()),
    notices: z.array(noticeSchema),
});

export const predictionSchema = basisSchema.extend({
    rank: z.number().nullable(),
    /** Set for a free user, whose tiers hold only their first rows. */
    limited: z.boolean(),
    /** Names the list behind `sortValue`. Null when there is none, and balanced order is used. */
    sortedBy: z.string().nullable(),
    /** The bachelor batches to choose between, where the figures tell them apart. */
    stages: z.array(stageSchema),
    /** A lower and a higher estimate, where the score table reaches them. */
    whatIf: z.array(whatIfSchema),
    tiers: z.array(
        z.object({
            tier: tierSchema,
            total: z.number(),
            /** How often the tier came true in this province and track, if often enough tried. */
            hitRate: hitRateSchema.nullable(),
            items: z.array(resultRowSchema),
        }),
    ),
    /** Lines that can be given no probability. */
    unrated: z.object({total: z.number(), items: z.array(resultRowSchema)}),
});
export type Prediction = z.infer<typeof predictionSchema>;

export const analysisQuerySchema = z.object({
    institutionId: idSchema,
    /** By default, the batch of the institution's own level. */
    batch: batchSchema.optional(),
    /** A `lineKey` or `programCode`. By default, the institution's ordinary line. */
    lineKey: idSchema.optional(),
});
export type AnalysisQuery = z.infer<typeof analysisQuerySchema>;

export const analysisSchema = basisSchema.extend({
    institution: institutionSummarySchema,
    batch: batchSchema,
    /** σ as a share of the cut-off rank. */
    spread: z.number(),
    /** The year in which equivalent ranks are stated. Null when they are the published ranks. */
    restatedTo: z.number().nullable(),
    /** Null when the institution has no record in the student's province, track and batch. */
    line: chanceDetailSchema.nullable(),
    /** The institution's and its groups' lines, of every admission type. */
    lines: z.array(chanceSchema),
    /** Ordinary, current programs come first, the likeliest at the top. */
    programs: z.array(chanceSchema),
});
export type Analysis = z.infer<typeof analysisSchema>;
