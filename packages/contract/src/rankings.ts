import {z} from 'zod';
import {lineOfText, listOf, yearSchema} from './inputs';
import {tableQuerySchema, tableReachSchema, tableRowSchema} from './reach';

const rankingSourceSchema = z.object({
    name: z.string(),
    shortName: z.string(),
    /** Whether its lists are scopes (主榜, 医药类) or subjects (数学, 会计学). */
    kind: z.enum(['institutions', 'subjects']),
    /** What it measures, and what to keep in mind. */
    about: z.array(z.string()),
});
export type RankingSource = z.infer<typeof rankingSourceSchema>;
export const rankingSourcesSchema = listOf(rankingSourceSchema);

/** Whatever is left out defaults to the first ranking, its newest edition and its main list. */
export const rankingChoiceSchema = z.object({
    ranking: lineOfText(100).optional(),
    year: yearSchema.optional(),
    scope: lineOfText(100).optional(),
    /** A subject's name or code. */
    subject: lineOfText(100).optional(),
});
export type RankingChoice = z.infer<typeof rankingChoiceSchema>;

const rankingListSchema = z.object({
    name: z.string(),
    /** A subject's 门类. */
    field: z.string().nullable(),
    size: z.number().int(),
});
export type RankingList = z.infer<typeof rankingListSchema>;
export const rankingListsSchema = listOf(rankingListSchema);

export const rankingQuerySchema = tableQuerySchema.extend(rankingChoiceSchema.shape);
export type RankingQuery = z.infer<typeof rankingQuerySchema>;

const rankingRowSchema = tableRowSchema.extend({
    /** As published: `12`, `=47`, `201-250`, `财1`. */
    rank: z.string(),
    /** The publisher's reference rank among all kinds, where `rank` counts only one kind. */
    overallRank: z.number().int().nullable(),
    score: z.string().nullable(),
    /** The publisher's own band for a subject, such as 前3% or A+. */
    band: z.string().nullable(),
    /** The name in the list, where it is not the institution's name today. */
    listedAs: z.string().nullable(),
    /** The rank a year earlier, where the two editions are comparable. */
    previousRank: z.string().nullable(),
    /** Places gained since then. Null where either rank is a range. */
    change: z.number().int().nullable(),
});
export type RankingRow = z.infer<typeof rankingRowSchema>;

const rankingEditionSchema = z.object({
    source: rankingSourceSchema,
    year: z.number().int(),
    /** The scope or subject. */
    list: z.string(),
    /** Every edition that has this list, newest first. */
    years: z.array(z.number().int()),
    /** How many lists this edition has. */
    listCount: z.number().int(),
    /** The server holds only a part of the published list. */
    partial: z.boolean(),
    /** The edition that changes are counted from. */
    comparedWith: z.number().int().nullable(),
    notes: z.array(z.string()),
});
export type RankingEdition = z.infer<typeof rankingEditionSchema>;

export const rankingTableSchema = listOf(rankingRowSchema).extend({
    /** Null while the server holds no ranking at all. */
    edition: rankingEditionSchema.nullable(),
    reach: tableReachSchema.nullable(),
});
export type RankingTable = z.infer<typeof rankingTableSchema>;
