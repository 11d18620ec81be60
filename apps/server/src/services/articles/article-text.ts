import {
    ARTICLE_CATEGORIES,
    ARTICLE_CATEGORY_NAMES,
    articleSchema,
    MAX_ARTICLE_LENGTH,
} from '@college-advisor/contract/articles';
import {CHINA_UTC_OFFSET} from '@college-advisor/contract/china-time';
import {parse as parseYaml} from 'yaml';
import {z} from 'zod';
import type {ArticleDraft} from './publishing';

const FRONT_MATTER = /^\s*---[ \t]*\n(?<head>.*?)\n---[ \t]*(?:\n|$)/su;

const categoryOf = (text: unknown) =>
    ARTICLE_CATEGORIES.find(code => ARTICLE_CATEGORY_NAMES[code] === text) ?? text;

/** A day, or a day and a time, in China. */
const dateSchema = z
    .string()
    .transform(text => `${text.includes(':') ? text.replace(' ', 'T') : `${text}T00:00`}`)
    .transform(text => `${text.padEnd(19, ':00')}${CHINA_UTC_OFFSET}`)
    .pipe(z.iso.datetime({offset: true, error: 'write it as 2027-06-25 or 2027-06-25 09:00'}))
    .transform(text => new Date(text).toISOString());

const {id, title, summary, category} = articleSchema.shape;

const draftSchema = z.strictObject({
    id,
    title,
    category: z.preprocess(categoryOf, category),
    summary: summary.default(null),
    date: dateSchema.optional(),
    body: z
        .string()
        .trim()
        .min(1, 'there is no text after the front matter')
        .max(MAX_ARTICLE_LENGTH)
        .refine(text => !text.includes('\0'), 'this is not a text file'),
});

/** Reads Markdown with front matter. The id is `defaultId` unless the front matter gives one. */
export const parseArticle = (markdown: string, defaultId: string): ArticleDraft => {
    const text = markdown.replace(/\r\n?/g, '\n');
    const match = FRONT_MATTER.exec(text);
    if (!match) {
        throw new Error('it must begin with a title and a category between two --- lines');
    }
    // The failsafe schema reads every value as text, so a title such as 985 stays one.
    const head: unknown = parseYaml(match.groups!.head!, {schema: 'failsafe'});
    if (typeof head !== 'object') {
        throw new Error('write the front matter as "title: …", with an English colon and a space');
    }
    const parsed = draftSchema.safeParse(
        {id: defaultId, ...head, body: text.slice(match[0].length)},
        {error: z.locales.en().localeError},
    );
    if (!parsed.success) {
        const problems = parsed.error.issues.map(({path, message}) =>
            [...path, message].join(': '),
        );
        throw new Error(problems.join('; '));
    }
    const {date, ...draft} = parsed.data;
    return {...draft, publishedAt: date};
};
