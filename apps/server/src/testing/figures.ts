import type {Track} from '@college-advisor/contract/enums';
import type {ProvinceCode} from '@college-advisor/contract/provinces';
import {markChanged} from '../repositories/data-versions';
import {insertRows} from '../repositories/insert-rows';
import type {InstitutionTable} from '../repositories/tables/catalogue';
import type {AdmissionLineTable} from '../repositories/tables/figures';
import type {Context} from '../services/context';
import {institutionIdFor} from '../services/institution-id';

export const FIGURE_YEARS = [2025, 2024, 2023, 2022];
const TEST_IMPORT_ID = 1;

export interface MadeUpLine extends Partial<Omit<AdmissionLineTable, 'institutionId' | 'year'>> {
    /** A name. One that the catalogue lacks is added to it. */
    institution: string;
    /** By default all of `FIGURE_YEARS`. */
    years?: number[];
}

export interface MadeUpFigures {
    /** By default Henan physics. */
    province?: ProvinceCode;
    track?: Track;
    lines?: MadeUpLine[];
    /** By year, rows of score and cumulative rank. */
    tables?: Record<number, [score: number, rank: number][]>;
    /** By year, each batch's control line. */
    batchLines?: Record<number, Record<string, number>>;
    /** Facts about added institutions, by name. */
    institutions?: Record<string, Partial<InstitutionTable>>;
}

/** A score table that loses `step` places with each point below `top`. */
export const evenTable = ({top = 700, bottom = 400, first = 100, step = 100} = {}) =>
    Array.from({length: top - bottom + 1}, (_, below): [number, number] => [
        top - below,
        first + below * step,
    ]);

const addInstitutions = async ({db}: Context, {lines = [], institutions = {}}: MadeUpFigures) => {
    const known = await db.selectFrom('institutions').select(['id', 'name']).execute();
    const ids = new Map(known.map(({name, id}) => [name, id]));
    const names = new Set([...lines.map(line => line.institution), ...Object.keys(institutions)]);
    const added = [...names]
        .filter(name => !ids.has(name))
        .map(name => ({
            id: institutionIdFor(name),
            name,
            importId: TEST_IMPORT_ID,
            level: 'bachelor' as const,
            ...institutions[name],
        }));
    await insertRows(db, 'institutions', added);
    added.forEach(({name, id}) => ids.set(name, id));
    return Object.fromEntries([...names].map(name => [name, ids.get(name) as string]));
};

/**
 * Adds figures as an import would, which retires the sample ones, and returns each institution's
 * id by name. With so few lines no rank is restated, so a test can work out its probabilities.
 */
export const writeFigures = async ({context}: {context: Context}, figures: MadeUpFigures) => {
    const {province = '41', track = 'physics', lines = [], tables = {}, batchLines = {}} = figures;
    const cohort = {importId: TEST_IMPORT_ID, province, track};
    const ids = await addInstitutions(context, figures);
    const lineRows = lines.flatMap(({institution, years = FIGURE_YEARS, ...line}) =>
        years.map(year => ({
            ...cohort,
            year,
            batchName: '本科批',
            institutionId: ids[institution] as string,
            ...line,
        })),
    );
    const tableRows = Object.entries(tables).flatMap(([year, rows]) =>
        rows.map(([score, cumulativeRank]) => ({...cohort, year: +year, score, cumulativeRank})),
    );
    const controlRows = Object.entries(batchLines).flatMap(([year, scores]) =>
        Object.entries(scores).map(([batchName, score]) => ({
            ...cohort,
            year: +year,
            batchName,
            score,
        })),
    );
    await insertRows(context.db, 'admissionLines', lineRows);
    await insertRows(context.db, 'scoreRanks', tableRows);
    await insertRows(context.db, 'batchLines', controlRows);
    await markChanged(context.db, [province, 'catalogue']);
    return ids;
};
