import type {Track} from '@college-advisor/contract/enums';
import {TRACK_LINEAGE, type ProvinceCode} from '@college-advisor/contract/provinces';
import type {Database} from '../../repositories/database';
import type {Cohorts} from '../../repositories/figures';
import type {Context} from '../context';
import {figureSource} from '../figure-source';

/** A track's figures reach back into the track that it continues. */
export const cohortsFor = (query: {
    province: ProvinceCode;
    track: Track;
    year?: number;
}): Cohorts => ({
    province: query.province,
    tracks: TRACK_LINEAGE[query.track],
    year: query.year,
});

/** An imported table is shown in place of a sample one even before any real line exists. */
export const readPreferringReal = async <Row>(
    context: Context,
    cohorts: Cohorts,
    read: (db: Database, cohorts: Cohorts) => Promise<Row[]>,
) => {
    const real = await read(context.db, cohorts);
    if (real.length > 0) {
        return {rows: real, db: context.db, sample: false};
    }
    const {db, sample} = await figureSource(context, cohorts.province);
    return {rows: sample ? await read(db, cohorts) : real, db, sample};
};
