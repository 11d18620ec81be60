import {z} from 'zod';
import {disciplineGradeSchema, disciplineNameSchema} from './grades';

/** An institution's place in one edition of one ranking. */
const institutionRankingSchema = z.object({
    name: z.string(),
    shortName: z.string(),
    year: z.number().int(),
    /** As published: `12`, `=47`, `201-250`, `财1`. */
    rank: z.string(),
    /** The list within the edition, such as 主榜. */
    scope: z.string(),
    /** The publisher's national reference rank, where `rank` counts only one kind of university. */
    nationalRank: z.number().int().nullable(),
    /** The places that `rank` covers. `to` is null for `500+`; both are where it holds no number. */
    from: z.number().int().nullable(),
    to: z.number().int().nullable(),
    /** Ranks of one ranking can share a chart only where this is equal. */
    scale: z.string(),
});
export type InstitutionRanking = z.infer<typeof institutionRankingSchema>;

const firstClassDisciplineSchema = z.object({
    /** Null where the university names its own disciplines. */
    discipline: z.string().nullable(),
    /** Set where the discipline has a table of grades to open. */
    disciplineCode: z.string().nullable(),
    explanation: z.string().nullable(),
    department: z.string().nullable(),
});

export const institutionRatingsSchema = z.object({
    /** Every edition; each ranking's newest comes first. */
    rankings: z.array(institutionRankingSchema),
    /** Best grade first. */
    disciplineEvaluations: z.array(disciplineGradeSchema),
    firstClassDisciplines: z.array(firstClassDisciplineSchema),
    /** True while the server holds only the built-in leading grades, or the tops of the rankings. */
    partialGrades: z.boolean(),
    partialRankings: z.boolean(),
});
export type InstitutionRatings = z.infer<typeof institutionRatingsSchema>;

const leaderSchema = z.object({institutionId: z.string(), institutionName: z.string()});

/** Who leads in a bachelor program, by its disciplines' grades and by a program ranking. */
export const programRatingsSchema = z.object({
    disciplines: z.array(
        disciplineNameSchema.extend({
            round: z.number().int(),
            partial: z.boolean(),
            leaders: z.array(leaderSchema.extend({grade: z.string()})),
        }),
    ),
    ranking: z
        .object({
            name: z.string(),
            year: z.number().int(),
            subject: z.string(),
            leaders: z.array(leaderSchema.extend({rank: z.string()})),
        })
        .nullable(),
});
export type ProgramRatings = z.infer<typeof programRatingsSchema>;
