import type {Track} from '@college-advisor/contract/enums';
import {
    PROVINCES,
    TRACK_LINEAGE,
    tracksFor,
    type ProvinceCode,
} from '@college-advisor/contract/provinces';
import {groupBy} from '@college-advisor/contract/collections';
import {YEAR_WEIGHTS} from '@college-advisor/core/prediction/formula';
import {
    countBatchLinesBySlice,
    countLinesBySlice,
    listScoreRanges,
} from '../repositories/imports/coverage';
import {storedRows, type Slice} from '../repositories/imports/lookups';
import {examYear, type Context} from '../services/context';
import {isUnmatched} from './institutions/directory';
import {nearMatches} from './institutions/near-matches';
import {sliceName} from './kinds/slice';

export interface Coverage extends Slice {
    lines?: number;
    institutions?: number;
    highest?: number;
    lowest?: number;
    batchLines?: number;
}

/** A year with fewer than this share of the fullest year's institutions is called thin. */
const THIN_SHARE = 0.5;

const gapsOf = (slices: Coverage[], track: Track, year: number): string[] => {
    const history = slices.filter(slice => TRACK_LINEAGE[track].includes(slice.track));
    const of = (wanted: number) => history.find(slice => slice.year === wanted);
    const pastYears = YEAR_WEIGHTS.map((_, back) => year - 1 - back);
    const fullest = Math.max(...pastYears.map(past => of(past)?.institutions ?? 0));
    const isThin = (past: number) => (of(past)?.institutions ?? Infinity) < fullest * THIN_SHARE;
    const years = [year, ...pastYears];
    const gaps: [string, number[]][] = [
        ['score table', years.filter(wanted => of(wanted)?.highest === undefined)],
        ['batch lines', years.filter(wanted => !of(wanted)?.batchLines)],
        ['admission lines', pastYears.filter(past => !of(past)?.lines)],
        ['most institutions', pastYears.filter(isThin)],
    ];
    return gaps
        .filter(([, lacking]) => lacking.length > 0)
        .map(([what, lacking]) => `${what} ${lacking.join(', ')}`);
};

/** What is loaded, and what predictions for this exam year still lack. */
export const readCoverage = async (context: Context, provinces: readonly ProvinceCode[]) => {
    const {db} = context;
    const year = examYear(context);
    const parts: Coverage[] = [
        ...(await countLinesBySlice(db)),
        ...(await listScoreRanges(db)),
        ...(await countBatchLinesBySlice(db)),
    ];
    const slices = [...groupBy(parts, sliceName).values()]
        .map((same): Coverage => Object.assign({}, ...same))
        .filter(({province}) => provinces.includes(province))
        .sort(
            (a, b) =>
                a.province.localeCompare(b.province) ||
                b.year - a.year ||
                a.track.localeCompare(b.track),
        );
    const missing = provinces.flatMap(province =>
        tracksFor(province, year).map(track => ({
            name: `${PROVINCES[province].name} ${track}`,
            gaps: gapsOf(
                slices.filter(slice => slice.province === province),
                track,
                year,
            ),
        })),
    );
    return {examYear: year, slices, missing: missing.filter(({gaps}) => gaps.length > 0)};
};

/** Every name that no list of institutions has and no alias has settled. */
export const listUnmatched = async ({db}: Context) => {
    const institutions = await storedRows(db, 'institutions');
    const settled = new Set((await storedRows(db, 'institutionNames')).map(({name}) => name));
    return institutions
        .filter(row => isUnmatched(row) && !settled.has(row.name))
        .map(({name}) => ({name, near: nearMatches(name, institutions)}))
        .sort((a, b) => a.name.localeCompare(b.name, 'zh'));
};
