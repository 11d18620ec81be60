import type {Article} from '@college-advisor/contract/articles';

/** A withdrawn article keeps its row, so that the starter does not install it again. */
export type ArticleTable = Article & {withdrawnAt: string | null};

export interface ArticleTables {
    articles: ArticleTable;
}
