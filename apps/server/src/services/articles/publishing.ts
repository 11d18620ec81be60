import type {Article} from '@college-advisor/contract/articles';
import {allArticles, markWithdrawn, upsertArticle} from '../../repositories/articles';
import type {Context} from '../context';

/** Without a date, a new article is dated now and a replacement keeps the date it had. */
export type ArticleDraft = Omit<Article, 'publishedAt'> & {publishedAt?: string};

/** Adds or replaces the articles, all or none. Replacing a withdrawn one publishes it again. */
export const publishArticles = async ({db, now}: Context, drafts: ArticleDraft[]) => {
    const dates = new Map((await allArticles(db)).map(({id, publishedAt}) => [id, publishedAt]));
    await db.transaction().execute(async trx => {
        for (const draft of drafts) {
            const publishedAt = draft.publishedAt ?? dates.get(draft.id) ?? now().toISOString();
            await upsertArticle(trx, {...draft, publishedAt});
        }
    });
    return drafts.map(({id, title}) => ({id, title, replaced: dates.has(id)}));
};

export const withdrawArticles = async ({db, now}: Context, ids: string[]): Promise<void> => {
    const known = new Set((await allArticles(db)).map(({id}) => id));
    const unknown = ids.filter(id => !known.has(id));
    if (unknown.length > 0) {
        throw new Error(`No article has the id ${unknown.join(', ')}; nothing was withdrawn.`);
    }
    await markWithdrawn(db, ids, now().toISOString());
};

export const articleStatuses = async ({db, now}: Context) =>
    (await allArticles(db)).map(({withdrawnAt, ...article}) => {
        const status = article.publishedAt > now().toISOString() ? 'scheduled' : 'published';
        return {...article, status: withdrawnAt ? 'withdrawn' : status};
    });
