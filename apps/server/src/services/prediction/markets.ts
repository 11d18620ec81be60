import type {ControlLine} from '@college-advisor/contract/chance';
import {BATCHES, type Batch, type Track} from '@college-advisor/contract/enums';
import {PROVINCES, TRACK_LINEAGE, type ProvinceCode} from '@college-advisor/contract/provinces';
import {readBatchLine} from '@college-advisor/core/names/batch';
import type {Market} from '@college-advisor/core/prediction/market';
import {NATIONWIDE} from '../../repositories/data-versions';
import {listBatchLines} from '../../repositories/figures';
import {loadCatalogue, type Catalogue} from '../catalogue';
import {examYear, type Context} from '../context';
import {cachedUntilImport, dataVersion} from '../data-cache';
import {figureSource} from '../figure-source';
import {loadGrades, type Grades} from '../ratings/grades';
import {builtMarket} from './built-markets';
import {loadOrdering, type Ordering} from './ordering';
import {loadProgramFinder, type ProgramFinder} from './program-finder';

/** One province, track and batch, with all that turns its rows into replies. */
export interface OpenMarket {
    market: Market;
    batch: Batch;
    sample: boolean;
    version: string;
    catalogue: Catalogue;
    programs: ProgramFinder;
    grades: Grades;

    /** Whether 一批 and 二批 are filed separately. */
    staged: boolean;
    ordering: Ordering;
    /** The batch's control lines of the latest year that has any, highest first. */
    controlLines: ControlLine[];
}

const cachedMarket = cachedUntilImport(
    (province: ProvinceCode, _track: Track, _year: number, _figures: 'sample' | 'real') => [
        province,
        ...NATIONWIDE,
    ],
    async (context, province, track) => {
        const version = await dataVersion(context, [province, 'catalogue']);
        const source = await figureSource(context, province);
        const catalogue = await loadCatalogue(context);
        const market = await builtMarket(context, {province, track}, source, catalogue);
        const published = await listBatchLines(source.db, {province, tracks: TRACK_LINEAGE[track]});
        const open = async (batch: Batch): Promise<OpenMarket> => ({
            market,
            batch,
            sample: source.sample,
            version,
            catalogue,
            programs: await loadProgramFinder(context, batch),
            grades: await loadGrades(context),

            staged: batch === 'bachelor' && PROVINCES[province].batchesMergedYear === null,
            ordering: await loadOrdering(context, catalogue, batch),
            controlLines: published.filter(
                line =>
                    line.year === market.batches[batch].batchLine?.year &&
                    readBatchLine(line.batchName).batch === batch,
            ),
        });
        return Promise.all(BATCHES.map(open));
    },
);

/** Opened on first use, and again after each change to the province's or the nationwide data. */
export const loadMarket = async (
    context: Context,
    {province, track}: {province: ProvinceCode; track: Track},
    batch: Batch,
): Promise<OpenMarket> => {
    // Another province's import retires this one's sample figures without changing its version.
    const figures = (await figureSource(context, province)).sample ? 'sample' : 'real';
    const batches = await cachedMarket(context, province, track, examYear(context), figures);
    return batches[BATCHES.indexOf(batch)]!;
};
