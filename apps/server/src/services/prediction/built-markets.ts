import {createHash} from 'node:crypto';
import type {Track} from '@college-advisor/contract/enums';
import type {ProvinceCode} from '@college-advisor/contract/provinces';
import type {Market} from '@college-advisor/core/prediction/market';
import {hasMoreLinesThan, listAdmittingIds} from '../../repositories/admission-records';
import type {Catalogue} from '../catalogue';
import {examYear, perContext, type Context} from '../context';
import {cachedUntilImport, catchUp, dataVersion} from '../data-cache';
import type {FigureSource} from '../figure-source';
import {buildApart} from './build-apart';
import {computeMarket, type MarketRequest} from './compute-market';
import {readMarketFile, writeMarketFile} from './market-files';

/** So few lines build sooner than a process starts. */
const INLINE_LINES = 2_000;

const builtIn = perContext(() => new Map<string, {inputs: string; market: Promise<Market>}>());

const storedAdmittingIds = cachedUntilImport(
    (province: ProvinceCode) => [province],
    ({db}, province) => listAdmittingIds(db, province),
);

interface Recipe {
    request: MarketRequest;
    /** The version of the province's figures. */
    version: string;
    /** A digest of both. */
    inputs: string;
}

const buildLarge = async (context: Context, {request, version, inputs}: Recipe) => {
    const kept = await readMarketFile(context, request, inputs);
    if (kept) {
        return kept;
    }
    const market = await buildApart(context, request);
    // After an import in between, it is not known which figures the builder read.
    catchUp(context);
    if ((await dataVersion(context, [request.province])) === version) {
        await writeMarketFile(context, request, {inputs, market});
    }
    return market;
};

const build = async (context: Context, {db, sample}: FigureSource, recipe: Recipe) => {
    const reachable = !sample && context.settings.database.kind !== 'memory';
    return reachable && (await hasMoreLinesThan(db, recipe.request.province, INLINE_LINES))
        ? buildLarge(context, recipe)
        : computeMarket(db, recipe.request);
};

/**
 * Builds a market again only if something that it is made from has changed. Most imports add an
 * institution or two to the catalogue, which must not make every other province wait.
 */
export const builtMarket = async (
    context: Context,
    {province, track}: {province: ProvinceCode; track: Track},
    source: FigureSource,
    {programs, institutions}: Catalogue,
): Promise<Market> => {
    const version = await dataVersion(context, [province]);
    const ids = await (source.sample
        ? listAdmittingIds(source.db, province)
        : storedAdmittingIds(context, province));
    const request: MarketRequest = {
        province,
        track,
        examYear: examYear(context),
        programs: [...programs.values()].map(({name, level}) => ({name, level})),
        institutions: ids
            .toSorted()
            .map(id => ({id, level: institutions.get(id)?.row.level ?? null})),
    };
    const described = JSON.stringify([version, source.sample, request]);
    const inputs = createHash('sha256').update(described).digest('hex');
    const built = builtIn(context);
    const key = `${province} ${track}`;
    const known = built.get(key);
    if (known?.inputs === inputs) {
        return known.market;
    }
    const entry = {inputs, market: build(context, source, {request, version, inputs})};
    built.set(key, entry);
    entry.market.catch(() => built.get(key) === entry && built.delete(key));
    return entry.market;
};
