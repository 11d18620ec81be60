import {z} from 'zod';
import {chanceSchema, noticeSchema, standingSchema} from './chance';
import {batchSchema} from './enums';
import {pagingSchema} from './inputs';
import {institutionFiltersSchema, institutionSummarySchema} from './institution-traits';

/** `show` adds the student's chance to each row; `likely` also drops the rows out of reach. */
const reachModeSchema = z.enum(['show', 'likely']);
export type ReachMode = z.infer<typeof reachModeSchema>;

/** What the ranking and discipline tables both take. */
export const tableQuerySchema = z.object({
    ...institutionFiltersSchema.shape,
    ...pagingSchema.shape,
    reach: reachModeSchema.optional(),
});
export type TableQuery = z.infer<typeof tableQuerySchema>;

const rowReachSchema = z.object({
    /**
     * Which line `chance` is for. `ceiling` is the institution's easiest line on a table of one
     * subject, for want of a line in that subject: the subject's own chance is that at best.
     */
    basis: z.enum(['institution', 'program', 'ceiling']),
    chance: chanceSchema,
});
export type RowReach = z.infer<typeof rowReachSchema>;

export const tableRowSchema = z.object({
    institutionId: z.string(),
    institutionName: z.string(),
    ...institutionSummarySchema.pick({province: true, city: true, type: true, badges: true}).shape,
    /** Null when it was not asked for, or the institution has no line in the student's province. */
    reach: rowReachSchema.nullable(),
});
export type TableRow = z.infer<typeof tableRowSchema>;

export const tableReachSchema = z.object({
    batch: batchSchema,
    standing: standingSchema,
    sample: z.boolean(),
    yearsUsed: z.array(z.number()),
    notices: z.array(noticeSchema),
    /** Rows that match the filters but were dropped as out of reach, over the whole table. */
    hidden: z.number().int(),
});
export type TableReach = z.infer<typeof tableReachSchema>;
