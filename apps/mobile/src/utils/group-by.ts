/** `Map.groupBy`, which Hermes lacks. Groups keep the order of their first items. */
export const groupBy = <Item>(items: readonly Item[], keyOf: (item: Item) => string) =>
    items.reduce((groups, item) => {
        const key = keyOf(item);
        return groups.set(key, [...(groups.get(key) ?? []), item]);
    }, new Map<string, Item[]>());
