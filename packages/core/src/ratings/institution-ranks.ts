import type {InstitutionRanking} from '@college-advisor/contract/ratings';
import {groupBy} from '@college-advisor/contract/collections';
import {isOnNationalScale} from './prestige';
import {parseRank, sortByRank, type Ranked} from './published-rank';
import {compareRankings, compareScopes, publisherProfile} from './publishers';

interface Listing extends Ranked {
    ranking: string;
    year: number;
    scope: string;
}

const describe = ({ranking, year, scope, rank, overallRank}: Listing): InstitutionRanking => {
    const span = parseRank(rank);
    const addsMeaning = isOnNationalScale(scope) && (span?.prefix || overallRank !== span?.from);
    return {
        name: ranking,
        shortName: publisherProfile(ranking).shortName,
        year,
        rank,
        scope,
        nationalRank: addsMeaning ? overallRank : null,
        from: span?.from ?? null,
        to: span?.to ?? null,
        scale: `${scope}${span?.prefix ?? ''}`,
    };
};

/** One edition lists an institution several times over; its most general list speaks for it. */
export const ranksByEdition = (listings: readonly Listing[]): InstitutionRanking[] => {
    const preferred = sortByRank(listings).sort(
        (a, b) =>
            compareRankings(a.ranking, b.ranking) ||
            b.year - a.year ||
            compareScopes(a.scope, b.scope),
    );
    const editions = groupBy(preferred, ({ranking, year}) => `${ranking}|${year}`);
    return [...editions.values()].flatMap(rows => rows.slice(0, 1).map(describe));
};
