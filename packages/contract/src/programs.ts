import {z} from 'zod';
import {keywordSchema, listOf, pagingSchema} from './inputs';

export const PROGRAM_LEVELS = ['bachelor', 'vocationalBachelor', 'junior'] as const;
const programLevelSchema = z.enum(PROGRAM_LEVELS);
export type ProgramLevel = z.infer<typeof programLevelSchema>;
export const PROGRAM_LEVEL_NAMES: Record<ProgramLevel, string> = {
    bachelor: '本科',
    vocationalBachelor: '职业本科',
    junior: '专科',
};

/** A program is new if it entered the catalogue in this year or later. */
export const NEW_PROGRAMS_SINCE = 2020;

export const programSummarySchema = z.object({
    code: z.string(),
    name: z.string(),
    level: programLevelSchema,
    /** The 门类, such as 工学. */
    discipline: z.string().nullable(),
    /** The 专业类, such as 计算机类. */
    category: z.string().nullable(),
    isNew: z.boolean(),
    addedYear: z.number().nullable(),
});
export type ProgramSummary = z.infer<typeof programSummarySchema>;

export const programSearchSchema = pagingSchema.extend({
    /** Part of a name, category or code. */
    keyword: keywordSchema.optional(),
    level: programLevelSchema.optional(),
    discipline: keywordSchema.optional(),
    category: keywordSchema.optional(),
    /** Only new programs, the latest first. */
    onlyNew: z.stringbool().optional(),
});
export type ProgramSearch = z.infer<typeof programSearchSchema>;
export const programListSchema = listOf(programSummarySchema);

export const programTreeQuerySchema = z.object({level: programLevelSchema.default('bachelor')});
const categorySchema = z.object({name: z.string(), programs: z.array(programSummarySchema)});
export const programTreeSchema = listOf(
    z.object({name: z.string(), categories: z.array(categorySchema)}),
);
export type ProgramTree = z.infer<typeof programTreeSchema>;

const graduateDisciplineSchema = z.object({
    code: z.string(),
    name: z.string(),
    discipline: z.string().nullable(),
    kind: z.string().nullable(),
    /** Whether grades are published under this code and name. */
    evaluated: z.boolean(),
    /** Whether any institution's master's or doctoral points in it are loaded. */
    hasPoints: z.boolean(),
});
export type GraduateDiscipline = z.infer<typeof graduateDisciplineSchema>;
export const graduateListSchema = listOf(graduateDisciplineSchema);
export type GraduateList = z.infer<typeof graduateListSchema>;
