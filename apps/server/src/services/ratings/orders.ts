import type {Batch} from '@college-advisor/contract/enums';
import {prestigeEdition, type PrestigeRank} from '@college-advisor/core/ratings/prestige';
import {NATIONWIDE} from '../../repositories/data-versions';
import {listCityRanks} from '../../repositories/ratings';
import {loadCatalogue} from '../catalogue';
import {cachedUntilImport, cachedWithRankings} from '../data-cache';
import {loadEditions} from './editions';

/** One edition of one list. Whatever it does not hold is unranked. */
export interface Order<Rank> {
    name: string;
    year: number;
    ranks: Map<string, Rank>;
}

const PRESTIGE_RANKINGS: Record<Batch, string> = {
    bachelor: '软科中国大学排名',
    junior: '软科中国高职院校排名',
};

const loadPrestigeEdition = cachedUntilImport(
    (_name: string) => ['rankings'],
    async (context, name) =>
        prestigeEdition([...(await loadEditions(context, name)).values()].flat()),
);

/** By institution id. A campus stands with its university, which is ranked as a whole. */
export const loadPrestigeOrder = cachedUntilImport<[Batch], Order<PrestigeRank> | null>(
    () => NATIONWIDE,
    async (context, batch) => {
        const name = PRESTIGE_RANKINGS[batch];
        const edition = await loadPrestigeEdition(context, name);
        if (!edition) {
            return null;
        }
        const ranks = new Map(edition.ranks);
        for (const {row} of (await loadCatalogue(context)).institutions.values()) {
            const ofParent = edition.ranks.get(row.parentId ?? '');
            if (ofParent && !ranks.has(row.id)) {
                ranks.set(row.id, ofParent);
            }
        }
        return {name, year: edition.year, ranks};
    },
);

interface CityRank {
    rank: number;
    tier: string | null;
}

/** By city, spelled as an institution's is, from the newest edition. */
export const loadCityOrder = cachedWithRankings(async ({db}): Promise<Order<CityRank> | null> => {
    const rows = await listCityRanks(db);
    const [newest] = rows.sort((a, b) => b.year - a.year || a.ranking.localeCompare(b.ranking));
    if (!newest) {
        return null;
    }
    const {ranking: name, year} = newest;
    const edition = rows.filter(row => row.ranking === name && row.year === year);
    return {name, year, ranks: new Map(edition.map(({city, rank, tier}) => [city, {rank, tier}]))};
});
