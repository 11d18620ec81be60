import type {RankingChoice, RankingSource} from '@college-advisor/contract/rankings';
import {groupBy} from '@college-advisor/contract/collections';
import {
    compareRankings,
    compareScopes,
    publisherProfile,
} from '@college-advisor/core/ratings/publishers';
import {countRankingLists, countSubjectLists} from '../../repositories/ratings';
import {STARTER_IMPORT_ID} from '../../repositories/tables/imports';
import {cachedWithRankings} from '../data-cache';
import {Refusal} from '../refusal';

/** One scope or subject of one edition. */
interface ListEntry {
    year: number;
    list: string;
    code: string | null;
    size: number;
    builtIn: boolean;
}

interface IndexedRanking {
    source: RankingSource;
    /** Newest edition first; within one, the main list first. */
    lists: ListEntry[];
}

type Counted = Awaited<ReturnType<typeof countRankingLists>>[number] & {code?: string | null};

const listOrder = (a: ListEntry, b: ListEntry) =>
    b.year - a.year ||
    (a.code === b.code
        ? compareScopes(a.list, b.list)
        : (a.code ?? 'z') < (b.code ?? 'z')
          ? -1
          : 1);

const indexRankings = (counted: Counted[], kind: RankingSource['kind']): IndexedRanking[] =>
    [...groupBy(counted, row => row.ranking)].map(([name, rows]) => ({
        source: {name, kind, ...publisherProfile(name)},
        lists: rows
            .map(({year, list, code = null, size, lastImportId}) => ({
                year,
                list,
                code,
                size: Number(size),
                builtIn: lastImportId === STARTER_IMPORT_ID,
            }))
            .sort(listOrder),
    }));

/** Which lists exist. Their rows are read only when one is opened. */
export const loadRankingIndex = cachedWithRankings(async ({db}) =>
    [
        ...indexRankings(await countRankingLists(db), 'institutions'),
        ...indexRankings(await countSubjectLists(db), 'subjects'),
    ].sort((a, b) => compareRankings(a.source.name, b.source.name)),
);

/** 法学 is both a discipline and a program, but a discipline's code has only four digits. */
export const ranksDisciplines = ({lists}: IndexedRanking): boolean =>
    lists.some(({code}) => code?.length === 4);

const DEFAULT_SUBJECT = '计算机科学与技术';

export interface ChosenList {
    ranking: IndexedRanking;
    entry: ListEntry;
}

const findIn = (ranking: IndexedRanking, {year, scope, subject}: RankingChoice) => {
    const wanted = subject || scope;
    const matches = ranking.lists.filter(
        entry =>
            (!year || entry.year === year) &&
            (!wanted || entry.list === wanted || entry.code === wanted),
    );
    const usual = matches.find(entry => entry.list === DEFAULT_SUBJECT);
    return usual?.year === matches[0]?.year ? usual : matches[0];
};

/** The first list that fits whatever the request names. */
export const chooseList = (index: IndexedRanking[], choice: RankingChoice): ChosenList => {
    for (const ranking of index) {
        const entry =
            (!choice.ranking || ranking.source.name === choice.ranking) && findIn(ranking, choice);
        if (entry) {
            return {ranking, entry};
        }
    }
    const named = [choice.ranking, choice.year, choice.subject || choice.scope].filter(Boolean);
    throw new Refusal('notFound', `没有收录这份榜单：${named.join(' ')}`);
};
