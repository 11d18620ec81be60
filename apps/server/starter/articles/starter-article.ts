import type {Article} from '@college-advisor/contract/articles';

export type StarterArticle = Omit<Article, 'publishedAt'>;
