import {BADGES, type InstitutionSummary} from '@college-advisor/contract/institution-traits';
import {groupBy} from '@college-advisor/contract/collections';
import {foldForSearch, regionsOf, type Searchable} from '@college-advisor/core/institution-filter';
import {
    listInstitutionIds,
    listInstitutionNames,
    listInstitutions,
    listPrograms,
} from '../repositories/catalogue';
import type {
    InstitutionNameTable,
    InstitutionTable,
    ProgramTable,
} from '../repositories/tables/catalogue';
import {STARTER_IMPORT_ID} from '../repositories/tables/imports';
import {cachedWithCatalogue, cachedWithInstitutions} from './data-cache';
import {Refusal} from './refusal';

export interface CatalogueInstitution extends Searchable {
    row: InstitutionTable;
    formerNames: string[];
}

export interface Catalogue {
    institutions: Map<string, CatalogueInstitution>;
    /** By code, in code order. */
    programs: Map<string, ProgramTable>;
}

/** Reads a column that holds a JSON array of strings. */
export const textList = (json: string | null): string[] =>
    json ? (JSON.parse(json) as string[]) : [];

const summarise = (row: InstitutionTable): InstitutionSummary => {
    const {id, name, province, city, type, level, ownership, parentId} = row;
    const held = [...textList(row.badges), ownership];
    const badges = BADGES.filter(badge => held.includes(badge));
    const regionTags = regionsOf(province, city);
    return {id, name, province, city, type, level, ownership, badges, regionTags, parentId};
};

const entryOf = (row: InstitutionTable, names: InstitutionNameTable[] = []) => {
    const formerNames = names.filter(({kind}) => kind === 'former').map(({name}) => name);
    const searchText = foldForSearch([row.name, ...formerNames, row.nameEn ?? ''].join('\n'));
    return [row.id, {row, summary: summarise(row), formerNames, searchText}] as const;
};

const loadWhole = cachedWithCatalogue(async ({db}) => {
    const otherNames = groupBy(await listInstitutionNames(db), name => name.institutionId);
    const rows = await listInstitutions(db);
    return {
        institutions: rows.map(row => entryOf(row, otherNames.get(row.id))),
        lastImportId: rows.reduce(
            (last, {importId}) => Math.max(last, importId),
            STARTER_IMPORT_ID,
        ),
        programs: new Map((await listPrograms(db)).map(row => [row.code, row])),
    };
});

/**
 * Every institution and program, held in memory: there are only a few thousand of each. Newcomers
 * change no other row, so only they are read when some come or go.
 */
export const loadCatalogue = cachedWithInstitutions(async (context): Promise<Catalogue> => {
    const {institutions, lastImportId, programs} = await loadWhole(context);
    const newcomers = await listInstitutions(context.db, lastImportId);
    const standing = new Set(await listInstitutionIds(context.db));
    const staying = institutions.filter(([id]) => standing.has(id));
    return {
        institutions: new Map([...staying, ...newcomers.map(row => entryOf(row))]),
        programs,
    };
});

export const requireInstitution = ({institutions}: Catalogue, id: string): CatalogueInstitution => {
    const institution = institutions.get(id);
    if (!institution) {
        throw new Refusal('notFound', '没有找到这所院校');
    }
    return institution;
};
