import {degreePointSchema, type Offer} from '@college-advisor/contract/offerings';
import type {GraduateList} from '@college-advisor/contract/programs';
import {groupBy} from '@college-advisor/contract/collections';
import {
    listEvaluatedDisciplines,
    listGraduateDisciplines,
    listInstitutionPrograms,
} from '../../repositories/institution-facts';
import type {InstitutionProgramTable} from '../../repositories/tables/catalogue';
import {cachedWithCatalogue} from '../data-cache';

export const byCode = (a: {code: string}, b: {code: string}): number =>
    Number(a.code > b.code) - Number(a.code < b.code);

/** The programs and degree points that an operator has listed, beyond what admission lines show. */
export const loadListedPrograms = cachedWithCatalogue(async ({db}) => {
    const rows = await listInstitutionPrograms(db);
    return {
        byInstitution: groupBy(rows, row => row.institutionId),
        byProgram: groupBy(rows, row => row.programCode),
    };
});

/** Merges the rows that list one program at one institution, such as its two degree points. */
export const listedOffer = (
    {code, name}: {code: string; name: string},
    rows: InstitutionProgramTable[],
): Offer => ({
    code,
    name,
    viaCategory: null,
    lastYear: null,
    department: [...new Set(rows.flatMap(row => row.department ?? []))].sort().join('、') || null,
    points: degreePointSchema.options.filter(point => rows.some(row => row.degreeLevel === point)),
});

export const loadGraduateDisciplines = cachedWithCatalogue(
    async (context): Promise<GraduateList> => {
        const {byProgram} = await loadListedPrograms(context);
        const evaluated = await listEvaluatedDisciplines(context.db);
        const items = (await listGraduateDisciplines(context.db)).sort(byCode).map(row => ({
            ...row,
            // Codes were reassigned after the last evaluation, so the name has to agree as well.
            evaluated: evaluated.some(
                ({disciplineCode, discipline}) =>
                    disciplineCode === row.code && discipline === row.name,
            ),
            hasPoints: byProgram.has(row.code),
        }));
        return {items, total: items.length};
    },
);
