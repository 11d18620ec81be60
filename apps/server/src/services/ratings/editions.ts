import {groupBy} from '@college-advisor/contract/collections';
import {listRanksOfRanking} from '../../repositories/ratings';
import {cachedUntilImport} from '../data-cache';

/** Rankings of whole institutions are small enough to hold, by year; those by subject are not. */
export const loadEditions = cachedUntilImport(
    (_ranking: string) => ['rankings'],
    async ({db}, ranking) => groupBy(await listRanksOfRanking(db, ranking), row => row.year),
);
