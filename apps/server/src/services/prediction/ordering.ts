import type {Batch, Strategy} from '@college-advisor/contract/enums';
import {textAt} from '@college-advisor/core/prediction/histories';
import type {Histories} from '@college-advisor/core/prediction/market';
import {
    balancedOrder,
    rankedOrder,
    type Sequence,
} from '@college-advisor/core/results/strategy-order';
import type {Catalogue} from '../catalogue';
import type {Context} from '../context';
import {loadCityOrder, loadPrestigeOrder, type Order} from '../ratings/orders';
import {perObject} from '../per-object';
import {grouped} from './wording';

interface SortKey {
    value: number;
    text: string;
}

interface RowOrder extends Sequence {
    /** Null when the strategy's list is missing, and the balanced order stands in. */
    sortedBy: string | null;

    keyAt: (row: number) => SortKey | undefined;
}

export type Ordering = (histories: Histories, strategy: Strategy) => RowOrder;

interface RankedList {
    title: string;
    keyOf: (institutionId: string) => SortKey | undefined;
}

const titleOf = ({year, name}: Order<unknown>) => `${year} 年${name}`;

const loadLists = async (context: Context, {institutions}: Catalogue, batch: Batch) => {
    const prestige = await loadPrestigeOrder(context, batch);
    const cities = await loadCityOrder(context);
    const lists: Record<Exclude<Strategy, 'balanced'>, RankedList | null> = {
        prestige: prestige && {
            title: titleOf(prestige),
            keyOf: id => {
                const place = prestige.ranks.get(id);
                return place && {value: place.rank, text: `院校排名 ${place.text}`};
            },
        },
        city: cities && {
            title: titleOf(cities),
            keyOf: id => {
                const place = cities.ranks.get(institutions.get(id)?.summary.city ?? '');
                return place && {value: place.rank, text: `城市排名 ${place.rank}`};
            },
        },
    };
    return lists;
};

/** It depends on nothing but its table, so it outlasts a change to the catalogue. */
const byAverageRank = perObject((histories: Histories): RowOrder => ({
    sortedBy: '往年录取平均位次',
    ...balancedOrder(histories),
    keyAt: row => {
        const value = histories.averageRank[row];
        return value ? {value, text: `平均位次 ${grouped(value)}`} : undefined;
    },
}));

const byList = (histories: Histories, balanced: RowOrder, list: RankedList): RowOrder => ({
    sortedBy: list.title,
    ...rankedOrder(histories, balanced, id => list.keyOf(id)?.value),
    keyAt: row => list.keyOf(textAt(histories, 'institutionId', row)),
});

/** Each table is sorted once for each strategy, when first asked for. */
export const loadOrdering = async (
    context: Context,
    catalogue: Catalogue,
    batch: Batch,
): Promise<Ordering> => {
    const lists = await loadLists(context, catalogue, batch);
    const known = new Map<Histories, Partial<Record<Strategy, RowOrder>>>();
    return (histories, strategy) => {
        const balanced = byAverageRank(histories);
        if (strategy === 'balanced') {
            return balanced;
        }
        const orders = known.get(histories) ?? {};
        known.set(histories, orders);
        const list = lists[strategy];
        return list
            ? (orders[strategy] ??= byList(histories, balanced, list))
            : {...balanced, sortedBy: null};
    };
};
