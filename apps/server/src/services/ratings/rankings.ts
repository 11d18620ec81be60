import type {List} from '@college-advisor/contract/inputs';
import type {
    RankingChoice,
    RankingList,
    RankingQuery,
    RankingSource,
    RankingTable,
} from '@college-advisor/contract/rankings';
import {fieldOf} from '@college-advisor/core/ratings/fields';
import type {Caller} from '../accounts/caller';
import type {Context} from '../context';
import {disciplineKinship, programKinship} from './kinship';
import {chooseList, ranksDisciplines, loadRankingIndex, type ChosenList} from './ranking-index';
import {loadRankedList} from './ranking-rows';
import {readTable} from './table';

export const listRankingSources = async (context: Context): Promise<List<RankingSource>> => {
    const items = (await loadRankingIndex(context)).map(({source}) => source);
    return {items, total: items.length};
};

/** The scopes or subjects of one edition. */
export const listRankingLists = async (
    context: Context,
    choice: RankingChoice,
): Promise<List<RankingList>> => {
    const {ranking, entry} = chooseList(await loadRankingIndex(context), choice);
    const items = ranking.lists
        .filter(({year}) => year === entry.year)
        .map(({list, code, size}) => ({
            name: list,
            field: ranking.source.kind === 'subjects' ? fieldOf(code) : null,
            size,
        }));
    return {items, total: items.length};
};

const kinshipFor = (context: Context, {ranking, entry}: ChosenList) => {
    if (ranking.source.kind === 'institutions') {
        return undefined;
    }
    return ranksDisciplines(ranking)
        ? disciplineKinship(context, {code: entry.code ?? '', name: entry.list})
        : programKinship(context, entry.list);
};

export const readRanking = async (
    context: Context,
    caller: Caller,
    query: RankingQuery,
): Promise<RankingTable> => {
    const index = await loadRankingIndex(context);
    if (index.length === 0) {
        return {items: [], total: 0, edition: null, reach: null};
    }
    const chosen = chooseList(index, query);
    const {ranking, entry} = chosen;
    const {edition, rows} = await loadRankedList(
        context,
        ranking.source.name,
        entry.year,
        entry.list,
    );
    const kinshipOf = await kinshipFor(context, chosen);
    return {edition, ...(await readTable(context, caller, query, {rows, kinshipOf}))};
};
