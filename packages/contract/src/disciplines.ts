import {z} from 'zod';
import {disciplineGradeSchema, disciplineNameSchema} from './grades';
import {lineOfText, listOf} from './inputs';
import {tableQuerySchema, tableReachSchema, tableRowSchema} from './reach';

/** Defaults to the latest round. */
export const roundQuerySchema = z.object({
    round: z.coerce.number<number>().int().min(1).max(99).optional(),
});

const disciplineSchema = disciplineNameSchema.extend({
    /** Its 门类. */
    field: z.string(),
    explanation: z.string().nullable(),
    /** Names of the bachelor programs that it stands behind, by our model-labelled table. */
    programs: z.array(z.string()),
    round: z.number().int(),
    /** The server holds only the built-in leading grades. */
    partial: z.boolean(),
    /** Schools graded. Campuses that were evaluated as one count once. */
    graded: z.number().int(),
    distribution: z.array(z.object({grade: z.string(), count: z.number().int()})),
});
export type Discipline = z.infer<typeof disciplineSchema>;

export const disciplinesSchema = listOf(disciplineSchema).extend({
    /** Every round that the server holds, latest first. */
    rounds: z.array(z.number().int()),
});
export type Disciplines = z.infer<typeof disciplinesSchema>;

export const disciplineParamsSchema = z.object({code: lineOfText(20).min(1)});
export const disciplineQuerySchema = tableQuerySchema.extend(roundQuerySchema.shape);
export type DisciplineQuery = z.infer<typeof disciplineQuerySchema>;

const gradeRowSchema = tableRowSchema.extend({
    ...disciplineGradeSchema.pick({grade: true, evaluatedAs: true, joint: true}).shape,
    /** The discipline is one of the institution's double-first-class ones. */
    firstClass: z.boolean(),
});

export const disciplineTableSchema = listOf(gradeRowSchema).extend({
    discipline: disciplineSchema,
    reach: tableReachSchema.nullable(),
});
export type DisciplineTable = z.infer<typeof disciplineTableSchema>;
