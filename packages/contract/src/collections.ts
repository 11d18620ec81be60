/** `Map.groupBy`, which Node 20 lacks. It is here because the app may not import core. */
export const groupBy = <Item, Key>(
    items: Iterable<Item>,
    keyOf: (item: Item) => Key,
): Map<Key, Item[]> => {
    const groups = new Map<Key, Item[]>();
    for (const item of items) {
        const key = keyOf(item);
        const group = groups.get(key);
        if (group) {
            group.push(item);
        } else {
            groups.set(key, [item]);
        }
    }
    return groups;
};
