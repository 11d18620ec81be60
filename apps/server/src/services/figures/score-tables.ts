import type {
    BatchLines,
    BatchLinesQuery,
    ScoreRankQuery,
    ScoreRanks,
} from '@college-advisor/contract/figures';
import {PROVINCES} from '@college-advisor/contract/provinces';
import {groupBy} from '@college-advisor/contract/collections';
import {readBatchLine} from '@college-advisor/core/names/batch';
import {rankAt, scoreTable} from '@college-advisor/core/prediction/score-table';
import {rowsByYear} from '@college-advisor/core/prediction/seasons';
import {listBatchLines, listScoreRanks} from '../../repositories/figures';
import type {Context} from '../context';
import {cohortsFor, readPreferringReal} from './published';

export const showScoreRanks = async (
    context: Context,
    query: ScoreRankQuery,
): Promise<ScoreRanks> => {
    const {rows, sample} = await readPreferringReal(context, cohortsFor(query), listScoreRanks);
    const table = rowsByYear(rows).get(query.year)?.rows ?? [];
    const items = table.map(({score, cumulativeRank}) => ({score, cumulativeRank}));
    return {items, total: items.length, sample};
};

export const showBatchLines = async (
    context: Context,
    query: BatchLinesQuery,
): Promise<BatchLines> => {
    const cohorts = cohortsFor(query);
    const {rows, db, sample} = await readPreferringReal(context, cohorts, listBatchLines);
    const tables = groupBy(await listScoreRanks(db, cohorts), row => `${row.year} ${row.track}`);
    const items = rows.map(line => {
        const onOtherScale =
            PROVINCES[query.province].separateJuniorScale &&
            readBatchLine(line.batchName).batch === 'junior';
        const table = scoreTable(tables.get(`${line.year} ${line.track}`) ?? []);
        return {...line, rank: onOtherScale ? null : rankAt(table, line.score)};
    });
    return {items, total: items.length, sample};
};
