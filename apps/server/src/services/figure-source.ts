import {PROVINCE_CODES, type ProvinceCode} from '@college-advisor/contract/provinces';
import {hasAdmissionLines} from '../repositories/catalogue';
import {connect} from '../repositories/connect';
import type {Database} from '../repositories/database';
import {migrate} from '../repositories/migrate';
import {examYear, perContext, type Context} from './context';
import {cachedUntilImport} from './data-cache';
import {writeSampleFigures} from './starter/sample-figures';

/** Where to read admission lines, score tables, batch lines and offerings. */
export interface FigureSource {
    db: Database;
    /** Whatever is built from these figures must say 示例数据. */
    sample: boolean;
}

const hasRealLines = cachedUntilImport<[], boolean>(
    () => PROVINCE_CODES,
    ({db}) => hasAdmissionLines(db),
);

const sampleDatabases = perContext(() => new Map<string, Promise<Database>>());

const generateSamples = async (context: Context, province: ProvinceCode | null, year: number) => {
    const db = connect({kind: 'memory'});
    context.cleanups.push(() => db.destroy());
    await migrate(db);
    await writeSampleFigures(db, province, year);
    return db;
};

/**
 * Sample figures are generated into a database of their own, in memory, so they are never stored
 * and cannot mix with real ones. The first real admission line retires all of them. Pass null for
 * nationwide figures (offerings).
 */
export const figureSource = async (
    context: Context,
    province: ProvinceCode | null,
): Promise<FigureSource> => {
    if (!context.settings.demo || (await hasRealLines(context))) {
        return {db: context.db, sample: false};
    }
    const year = examYear(context);
    const databases = sampleDatabases(context);
    const key = `${province}|${year}`;
    const db = databases.get(key) ?? generateSamples(context, province, year);
    databases.set(key, db);
    return {db: await db, sample: true};
};
