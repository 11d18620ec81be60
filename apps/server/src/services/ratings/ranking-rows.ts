import type {RankingEdition, RankingRow} from '@college-advisor/contract/rankings';
import type {TableRow} from '@college-advisor/contract/reach';
import {changeFinder, regroupedKinds} from '@college-advisor/core/ratings/edition-change';
import {parseRank, sortByRank} from '@college-advisor/core/ratings/published-rank';
import {listRanksOfSubject} from '../../repositories/ratings';
import {loadCatalogue} from '../catalogue';
import type {Context} from '../context';
import {cachedUntilImport} from '../data-cache';
import {loadEditions} from './editions';
import {otherName} from './grades';
import {listNotes} from './list-notes';
import {chooseList, loadRankingIndex, type ChosenList} from './ranking-index';
import type {Listed} from './table';

type Row = Awaited<ReturnType<typeof listRanksOfSubject>>[number] & {overallRank: number | null};

/** A list's rows in this edition and in the one a year before. */
const readRows = async (
    context: Context,
    {ranking: {source}, entry: {year, list}}: ChosenList,
): Promise<{now: Row[]; before: Row[]; regrouped: Set<string>}> => {
    if (source.kind === 'subjects') {
        const read = async (edition: number) =>
            (await listRanksOfSubject(context.db, source.name, edition, list)).map(row => ({
                ...row,
                overallRank: null,
            }));
        return {now: await read(year), before: await read(year - 1), regrouped: new Set()};
    }
    const editions = await loadEditions(context, source.name);
    const [now = [], before = []] = [editions.get(year), editions.get(year - 1)];
    const ofList = (rows: typeof now) =>
        rows.filter(row => row.scope === list).map(row => ({...row, tier: null}));
    return {now: ofList(now), before: ofList(before), regrouped: regroupedKinds(list, before, now)};
};

/** A list under half the size of an earlier edition's is a copy of its top, not a shorter list. */
const isPartial = ({ranking, entry}: ChosenList): boolean =>
    entry.builtIn ||
    (ranking.source.kind === 'institutions' &&
        ranking.lists.some(
            ({list, year, size}) =>
                list === entry.list && year < entry.year && size > entry.size * 2,
        ));

const describeEdition = (chosen: ChosenList) => {
    const {ranking, entry} = chosen;
    return {
        source: ranking.source,
        year: entry.year,
        list: entry.list,
        years: ranking.lists.filter(({list}) => list === entry.list).map(({year}) => year),
        listCount: ranking.lists.filter(({year}) => year === entry.year).length,
        partial: isPartial(chosen),
    };
};

interface RankedList {
    edition: RankingEdition;
    rows: Listed<Omit<RankingRow, keyof TableRow>>[];
}

const buildList = async (context: Context, chosen: ChosenList): Promise<RankedList> => {
    const {institutions} = await loadCatalogue(context);
    const {now, before, regrouped} = await readRows(context, chosen);
    const changeOf = changeFinder(before, now, regrouped);
    // The database gives ties in any order, and pages must not overlap.
    now.sort((a, b) => (a.institutionId < b.institutionId ? -1 : 1));
    const rows = sortByRank(now).flatMap(row => {
        const institution = institutions.get(row.institutionId);
        if (!institution) {
            return [];
        }
        const {rank, score, tier: band} = row;
        const overallRank = `${row.overallRank}` === rank ? null : row.overallRank;
        const listedAs = otherName(row.publishedName, institution);
        return {institution, cells: {rank, overallRank, score, band, listedAs, ...changeOf(row)}};
    });
    const compared = rows.some(({cells}) => cells.previousRank !== null);
    const ofOneKind = rows.map(({cells}) => cells).filter(({rank}) => parseRank(rank)?.prefix);
    const edition = describeEdition(chosen);
    const notes = listNotes(edition, {ofOneKind, compared, regrouped: regrouped.size > 0});
    return {edition: {...edition, comparedWith: compared ? edition.year - 1 : null, notes}, rows};
};

/** Keyed by a list that `chooseList` found, so the keys are bounded by the data. */
export const loadRankedList = cachedUntilImport<[string, number, string], RankedList>(
    () => ['catalogue', 'rankings'],
    async (context, ranking, year, scope) =>
        buildList(context, chooseList(await loadRankingIndex(context), {ranking, year, scope})),
);
