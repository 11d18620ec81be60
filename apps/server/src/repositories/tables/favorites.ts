export type FavoriteTables = Record<never, never>;
