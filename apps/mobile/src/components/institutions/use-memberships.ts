import {useFavoritesQuery, useSetMembershipMutation} from '../../api/favorites';
import {showToast, toastError} from '../shared/toast';

const CONFIRMATIONS = {
    favorites: {joined: '已收藏', left: '已取消收藏'},
    comparison: {joined: '已加入对比，并已收藏', left: '已移出对比，收藏仍保留'},
} as const;

/** The user's favorites and the compared ones among them, in the order that they were saved. */
export const useMemberships = () => {
    const query = useFavoritesQuery();
    const [save] = useSetMembershipMutation();
    const favorites = query.data?.items ?? [];
    const setMember = (list: keyof typeof CONFIRMATIONS, institutionId: string, member: boolean) =>
        save({list, institutionId, member})
            .unwrap()
            .then(() => showToast(CONFIRMATIONS[list][member ? 'joined' : 'left']), toastError);
    return {query, favorites, compared: favorites.filter(row => row.compared).reverse(), setMember};
};
