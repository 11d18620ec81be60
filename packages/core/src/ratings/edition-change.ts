import {groupBy} from '@college-advisor/contract/collections';
import {parseRank, placesGained} from './published-rank';

interface Entry {
    institutionId: string;
    rank: string;
}

interface ScopedEntry extends Entry {
    scope: string;
}

const prefixOf = ({rank}: Entry) => parseRank(rank)?.prefix ?? '';

/**
 * The kinds of rank in one list (财, 医, or '' for plain ones) that lost members to a list which is
 * new in this edition. Everyone left behind moves up without having improved.
 */
export const regroupedKinds = (
    scope: string,
    before: readonly ScopedEntry[],
    now: readonly ScopedEntry[],
): Set<string> => {
    const oldScopes = new Set(before.map(row => row.scope));
    const inNewList = new Set(
        now.filter(row => !oldScopes.has(row.scope)).map(row => row.institutionId),
    );
    const kindNow = new Map(
        now.filter(row => row.scope === scope).map(row => [row.institutionId, prefixOf(row)]),
    );
    const movedOut = before.filter(
        row =>
            row.scope === scope &&
            inNewList.has(row.institutionId) &&
            kindNow.get(row.institutionId) !== prefixOf(row),
    );
    return new Set(movedOut.map(prefixOf));
};

/**
 * Compares a row with the same list a year earlier. Schools that have since merged hold two rows
 * under one institution, and nothing says which was which, so they are not compared.
 */
export const changeFinder = (
    before: readonly Entry[],
    now: readonly Entry[],
    regrouped: ReadonlySet<string>,
) => {
    const earlier = groupBy(before, row => row.institutionId);
    const current = groupBy(now, row => row.institutionId);
    return (row: Entry): {previousRank: string | null; change: number | null} => {
        const [previous, twin] = earlier.get(row.institutionId) ?? [];
        const single = !twin && current.get(row.institutionId)?.length === 1;
        const kind = prefixOf(row);
        return previous && single && prefixOf(previous) === kind && !regrouped.has(kind)
            ? {previousRank: previous.rank, change: placesGained(previous.rank, row.rank)}
            : {previousRank: null, change: null};
    };
};
