import {z} from 'zod';
import {programSummarySchema} from './programs';
import {programRatingsSchema} from './ratings';

const text = z.string().nullable();

export const programDetailSchema = programSummarySchema.extend({
    degree: text,
    years: text,
    /** The usual requirement, such as 物理+化学. Each institution sets its own. */
    electives: text,
    intro: text,
    courses: z.array(z.string()),
    careers: text,
    detail: text,
    ratings: programRatingsSchema,
    /** The other programs of its category. */
    related: z.array(programSummarySchema),
});
export type ProgramDetail = z.infer<typeof programDetailSchema>;
