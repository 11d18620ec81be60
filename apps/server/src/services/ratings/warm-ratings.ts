import type {Context} from '../context';
import {loadDisciplines} from './discipline-index';
import {loadFirstClass} from './grades';
import {chooseList, loadRankingIndex} from './ranking-index';
import {loadRankedList} from './ranking-rows';

/** Reads what the first visitor would otherwise wait for: the grades, and each opening list. */
export const warmRatings = async (context: Context): Promise<void> => {
    await loadDisciplines(context);
    await loadFirstClass(context);
    for (const ranking of await loadRankingIndex(context)) {
        const {year, list} = chooseList([ranking], {}).entry;
        await loadRankedList(context, ranking.source.name, year, list);
    }
};
