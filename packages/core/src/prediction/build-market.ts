import {trackRecord} from '../backtest/track-record';
import {readArchives, type Archive} from './archive';
import type {Figures} from './figures';
import {forecast} from './forecast';
import type {BatchMarket, Market} from './market';
import {packHistories} from './pack-histories';
import {batchLineOf, latestSeason, latestTableYear} from './seasons';

const batchMarket = (archive: Archive, examYear: number): BatchMarket => {
    const {batch, seasons} = archive;
    const {programs, institutions, groups, restatedTo} = forecast(archive, examYear);
    const year = latestSeason(seasons, examYear, season => batchLineOf(season, batch) !== null);
    return {
        programs: packHistories(programs, examYear),
        institutions: packHistories(institutions, examYear),
        groups: packHistories(groups, examYear),
        restatedTo,
        batchLine: year === null ? null : {year, score: batchLineOf(seasons.get(year), batch)!},
        ...trackRecord(archive, examYear),
    };
};

/** Turns a province and track's published rows into all that predictions for an exam year need. */
export const buildMarket = (input: Figures & {examYear: number}): Market => {
    const {province, examYear} = input;
    const {bachelor, junior} = readArchives(input, examYear);
    const year = latestTableYear(bachelor.seasons, examYear);
    return {
        province,
        examYear,
        table: year === null ? null : {...bachelor.seasons.get(year)!.table!, year},
        batches: {bachelor: batchMarket(bachelor, examYear), junior: batchMarket(junior, examYear)},
    };
};
