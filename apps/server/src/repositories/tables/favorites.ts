export interface FavoriteTable {
    userId: string;
    institutionId: string;
    addedAt: string;
    /** Rises with each of a user's additions, so the order does not depend on servers' clocks. */
    position: number;
    compared: 0 | 1;
}

export interface FavoriteTables {
    favorites: FavoriteTable;
}
