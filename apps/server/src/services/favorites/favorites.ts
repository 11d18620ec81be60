import {
    COMPARISON_FULL,
    MAX_COMPARED,
    MAX_FAVORITES,
    type FavoriteList,
} from '@college-advisor/contract/favorites';
import {
    deleteFavorite,
    insertFavorite,
    listFavorites,
    setCompared,
} from '../../repositories/favorites';
import {lockUser} from '../../repositories/users';
import type {Caller} from '../accounts/caller';
import {loadCatalogue, requireInstitution} from '../catalogue';
import type {Context} from '../context';
import {Refusal} from '../refusal';

export const readFavorites = async (context: Context, {userId}: Caller): Promise<FavoriteList> => {
    const {institutions} = await loadCatalogue(context);
    const items = (await listFavorites(context.db, userId)).flatMap(row => {
        const summary = institutions.get(row.institutionId)?.summary;
        return summary ? [{...summary, addedAt: row.addedAt, compared: row.compared === 1}] : [];
    });
    return {items, total: items.length};
};

/** Repeating a request changes nothing. With `compare`, the favorite also joins the comparison. */
export const saveFavorite = async (
    context: Context,
    caller: Caller,
    {institutionId, compare}: {institutionId: string; compare: boolean},
): Promise<FavoriteList> => {
    const {userId} = caller;
    const catalogue = await loadCatalogue(context);
    requireInstitution(catalogue, institutionId);
    await context.db.transaction().execute(async trx => {
        await lockUser(trx, userId);
        const saved = await listFavorites(trx, userId);
        const others = saved.filter(
            row =>
                row.institutionId !== institutionId &&
                catalogue.institutions.has(row.institutionId),
        );
        if (compare && others.filter(row => row.compared).length >= MAX_COMPARED) {
            throw new Refusal('conflict', COMPARISON_FULL);
        }
        if (others.length >= MAX_FAVORITES) {
            throw new Refusal('conflict', `最多收藏 ${MAX_FAVORITES} 所院校，请先取消一些收藏`);
        }
        if (!saved.some(row => row.institutionId === institutionId)) {
            const addedAt = context.now().toISOString();
            const position = (saved[0]?.position ?? 0) + 1;
            await insertFavorite(trx, {userId, institutionId, addedAt, position, compared: 0});
        }
        if (compare) {
            await setCompared(trx, userId, institutionId, 1);
        }
    });
    return readFavorites(context, caller);
};

/** Also takes the institution out of the comparison. */
export const removeFavorite = async (context: Context, caller: Caller, institutionId: string) => {
    await deleteFavorite(context.db, caller.userId, institutionId);
    return readFavorites(context, caller);
};

/** Keeps the favorite. */
export const stopComparing = async (context: Context, caller: Caller, institutionId: string) => {
    await setCompared(context.db, caller.userId, institutionId, 0);
    return readFavorites(context, caller);
};
