import {z} from 'zod';
import {idSchema, lineOfText, listOf, pagingSchema} from './inputs';

export const ARTICLE_CATEGORY_NAMES = {
    guide: '填报指南',
    news: '高考资讯',
    expert: '专家解读',
    program: '专业解读',
} as const;
export type ArticleCategory = keyof typeof ARTICLE_CATEGORY_NAMES;
export const ARTICLE_CATEGORIES = Object.keys(ARTICLE_CATEGORY_NAMES) as ArticleCategory[];

/** Several times the longest admission notice, and still quick to lay out on a phone. */
export const MAX_ARTICLE_LENGTH = 50_000;

export const articleSchema = z.object({
    id: idSchema,
    category: z.enum(ARTICLE_CATEGORIES),
    title: lineOfText(60).min(1),
    summary: lineOfText(120).nullable(),
    publishedAt: z.iso.datetime(),
    /** Markdown. */
    body: z.string().min(1).max(MAX_ARTICLE_LENGTH),
});
export type Article = z.infer<typeof articleSchema>;

const articleSummarySchema = articleSchema.omit({body: true});
export type ArticleSummary = z.infer<typeof articleSummarySchema>;

export const articleQuerySchema = pagingSchema.extend({
    category: articleSchema.shape.category.optional(),
});
export type ArticleQuery = z.infer<typeof articleQuerySchema>;

/** Newest first. */
export const articleListSchema = listOf(articleSummarySchema);
