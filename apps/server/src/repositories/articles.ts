import type {Article, ArticleQuery} from '@college-advisor/contract/articles';
import type {Database} from './database';
import {selectPage} from './paging';

const SUMMARY = ['id', 'category', 'title', 'summary', 'publishedAt'] as const;

const newestFirst = (db: Database) =>
    db.selectFrom('articles').select(SUMMARY).orderBy('publishedAt', 'desc').orderBy('id');

const published = (db: Database, now: string) =>
    newestFirst(db).where('withdrawnAt', 'is', null).where('publishedAt', '<=', now);

export const pageOfArticles = (db: Database, now: string, {category, ...paging}: ArticleQuery) => {
    const all = published(db, now);
    return selectPage(db, category ? all.where('category', '=', category) : all, paging);
};

export const findPublishedArticle = (db: Database, now: string, id: string) =>
    published(db, now).select('body').where('id', '=', id).executeTakeFirst();

/** Withdrawn and scheduled ones too. */
export const allArticles = (db: Database) => newestFirst(db).select('withdrawnAt').execute();

export const upsertArticle = (db: Database, article: Article) => {
    const row = {...article, withdrawnAt: null};
    return db
        .insertInto('articles')
        .values(row)
        .onConflict(conflict => conflict.column('id').doUpdateSet(row))
        .execute();
};

export const insertMissingArticles = (db: Database, articles: Article[]) =>
    db
        .insertInto('articles')
        .values(articles)
        .onConflict(conflict => conflict.column('id').doNothing())
        .execute();

export const markWithdrawn = (db: Database, ids: string[], withdrawnAt: string) =>
    db.updateTable('articles').set({withdrawnAt}).where('id', 'in', ids).execute();
