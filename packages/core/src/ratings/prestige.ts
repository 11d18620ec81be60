import {groupBy} from '@college-advisor/contract/collections';
import {parseRank, type Ranked} from './published-rank';

interface ListedRank extends Ranked {
    institutionId: string;
    year: number;
    scope: string;
}

export interface PrestigeRank {
    /** Sort by this, lowest first. */
    rank: number;
    /** To show: `35`, or `500+`. */
    text: string;
}

const WHOLE_LISTS = ['主榜', '总榜'];

/** Private colleges have reference ranks too, but among themselves. */
export const isOnNationalScale = (scope: string): boolean => !/^(民办|独立学院)/u.test(scope);

const isOfOneKind = ({scope, rank}: ListedRank) =>
    !WHOLE_LISTS.includes(scope) || Boolean(parseRank(rank)?.prefix);

const nationalRank = (row: ListedRank): PrestigeRank | null => {
    const span = isOfOneKind(row) ? null : parseRank(row.rank);
    if (span) {
        return {rank: span.to === null ? span.from + 1 : span.from, text: row.rank};
    }
    return row.overallRank === null ? null : {rank: row.overallRank, text: `${row.overallRank}`};
};

const ranksOf = (rows: readonly ListedRank[]): Map<string, PrestigeRank> => {
    const ranks = new Map<string, PrestigeRank>();
    for (const row of rows) {
        const found = nationalRank(row);
        if (found && found.rank < (ranks.get(row.institutionId)?.rank ?? Infinity)) {
            ranks.set(row.institutionId, found);
        }
    }
    return ranks;
};

/**
 * Picks one edition of one ranking and places everyone by it. The newest edition that gives
 * medical, finance and other specialist universities a national reference rank wins, since any
 * other would put them last. A fragment, under half the size of the fullest edition, never wins.
 */
export const prestigeEdition = (rows: readonly ListedRank[]) => {
    const national = rows.filter(({scope}) => isOnNationalScale(scope));
    const editions = [...groupBy(national, ({year}) => year)]
        .map(([year, listed]) => ({
            year,
            ranks: ranksOf(listed),
            placesEveryKind: listed.some(row => isOfOneKind(row) && row.overallRank !== null),
        }))
        .filter(({ranks}) => ranks.size > 0)
        .sort((a, b) => b.year - a.year);
    const fullest = Math.max(...editions.map(({ranks}) => ranks.size));
    const whole = editions.filter(({ranks}) => ranks.size * 2 >= fullest);
    const chosen = whole.find(({placesEveryKind}) => placesEveryKind) ?? whole[0];
    return chosen ? {year: chosen.year, ranks: chosen.ranks} : null;
};
