export type ArticleTables = Record<never, never>;
