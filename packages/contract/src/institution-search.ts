import {z} from 'zod';
import {cutOffSchema} from './chance';
import {idSchema, keywordSchema, listOf, manyOf, pagingSchema} from './inputs';
import {institutionFiltersSchema, institutionSummarySchema} from './institution-traits';
import {provinceSchema} from './provinces';

const HIGHEST_FULL_MARK = 900;
const scoreBound = z.coerce
    .number<number>({error: '请输入数字'})
    .int('分数须为整数')
    .min(0, '分数不能小于 0')
    .max(HIGHEST_FULL_MARK, `分数不能大于 ${HIGHEST_FULL_MARK}`);

/** The filters that only the institution search has. */
export const extraFiltersSchema = z.object({
    /** Part of a notable alumnus's name. */
    alumnus: keywordSchema.optional(),
    firstClassDiscipline: keywordSchema.optional(),
    doubleHighTier: keywordSchema.optional(),
    doubleHighGroup: keywordSchema.optional(),
    /** Bounds on the latest line for the caller's province and track, both included. */
    minScore: scoreBound.optional(),
    maxScore: scoreBound.optional(),
});
export type ExtraFilters = z.infer<typeof extraFiltersSchema>;

export const orderedScoreRange = z.refine<ExtraFilters>(
    ({minScore = 0, maxScore = Infinity}) => minScore <= maxScore,
    {path: ['maxScore'], error: '最高分不能低于最低分'},
);

export const institutionSearchSchema = z
    .object({
        ...institutionFiltersSchema.shape,
        ...extraFiltersSchema.shape,
        ...pagingSchema.shape,
        /** Narrows the results further, by name, place, type or badge. */
        refine: keywordSchema.optional(),
    })
    .check(orderedScoreRange);
export type InstitutionSearch = z.infer<typeof institutionSearchSchema>;

export const institutionRowSchema = institutionSummarySchema.extend({
    /** Why the row is listed where its name does not show it, such as 原名 某某学院. */
    reasons: z.array(z.string()),
});
export type InstitutionRow = z.infer<typeof institutionRowSchema>;

export const institutionListSchema = listOf(institutionRowSchema);
export type InstitutionList = z.infer<typeof institutionListSchema>;

/** The latest ordinary line in the caller's province and track; `derived` as in a score trend. */
export const latestLineSchema = cutOffSchema.extend({derived: z.boolean()});
export type LatestLine = z.infer<typeof latestLineSchema>;

export const latestLinesQuerySchema = z.object({ids: manyOf(idSchema)});
/** An institution without a line is left out. */
export const latestLinesSchema = listOf(
    latestLineSchema.extend({institutionId: z.string()}),
).extend({sample: z.boolean()});
export type LatestLines = z.infer<typeof latestLinesSchema>;

export const citiesQuerySchema = z.object({provinces: manyOf(provinceSchema).optional()});
export const cityListSchema = listOf(z.object({province: provinceSchema, city: z.string()}));
export type CityList = z.infer<typeof cityListSchema>;

/** What the extra filters can be set to. An empty list means that no such data is loaded. */
export const filterOptionsSchema = z.object({
    firstClassDisciplines: z.array(z.string()),
    doubleHighTiers: z.array(z.string()),
    doubleHighGroups: z.array(z.string()),
    /** How many institutions have any alumni listed. */
    withAlumni: z.number().int(),
});
export type FilterOptions = z.infer<typeof filterOptionsSchema>;
