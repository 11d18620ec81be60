import type {Article, ArticleQuery} from '@college-advisor/contract/articles';
import {findPublishedArticle, pageOfArticles} from '../../repositories/articles';
import type {Context} from '../context';
import {Refusal} from '../refusal';

export const listArticles = ({db, now}: Context, query: ArticleQuery) =>
    pageOfArticles(db, now().toISOString(), query);

export const readArticle = async ({db, now}: Context, id: string): Promise<Article> => {
    const article = await findPublishedArticle(db, now().toISOString(), id);
    if (!article) {
        throw new Refusal('notFound', '这篇文章不存在或已下架');
    }
    return article;
};
