import type {Database} from './database';
import type {FavoriteTable} from './tables/favorites';

export const listFavorites = (db: Database, userId: string) =>
    db
        .selectFrom('favorites')
        .selectAll()
        .where('userId', '=', userId)
        .orderBy('position', 'desc')
        .execute();

export const insertFavorite = (db: Database, favorite: FavoriteTable) =>
    db.insertInto('favorites').values(favorite).execute();

export const setCompared = (db: Database, userId: string, institutionId: string, compared: 0 | 1) =>
    db
        .updateTable('favorites')
        .set({compared})
        .where('userId', '=', userId)
        .where('institutionId', '=', institutionId)
        .execute();

export const deleteFavorite = (db: Database, userId: string, institutionId: string) =>
    db
        .deleteFrom('favorites')
        .where('userId', '=', userId)
        .where('institutionId', '=', institutionId)
        .execute();
