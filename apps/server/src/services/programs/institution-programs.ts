import type {InstitutionSummary} from '@college-advisor/contract/institution-traits';
import type {InstitutionPrograms} from '@college-advisor/contract/offerings';
import {admittedLevel} from '@college-advisor/core/admitted-level';
import {groupBy} from '@college-advisor/contract/collections';
import {listOfferingsAt} from '../../repositories/institution-facts';
import type {OfferingTable} from '../../repositories/tables/figures';
import type {Context} from '../context';
import {figureSource} from '../figure-source';
import {byChineseName} from '../institutions/prominence';
import {loadLibrary, type Library} from './library';
import {byCode, listedOffer, loadGraduateDisciplines, loadListedPrograms} from './listed-programs';

/** The latest year of each catalogue program, by code, and of every other published name. */
const latestYears = (rows: OfferingTable[], institution: InstitutionSummary, {byName}: Library) => {
    const byProgram = new Map<string, number>();
    const byOtherName = new Map<string, number>();
    for (const {programName, batch, lastYear} of rows.sort((a, b) => a.lastYear - b.lastYear)) {
        const namesakes = byName.get(programName) ?? [];
        const levels = namesakes.map(program => program.level);
        const level = admittedLevel(batch, institution, levels);
        const program = namesakes.find(namesake => namesake.level === level);
        (program ? byProgram : byOtherName).set(program?.code ?? programName, lastYear);
    }
    return {byProgram, byOtherName};
};

export const readInstitutionPrograms = async (
    context: Context,
    institution: InstitutionSummary,
): Promise<InstitutionPrograms> => {
    const library = await loadLibrary(context);
    const graduate = (await loadGraduateDisciplines(context)).items;
    const {db, sample} = await figureSource(context, null);
    const admitted = await listOfferingsAt(db, institution.id);
    const {byProgram, byOtherName} = latestYears(admitted, institution, library);
    const {byInstitution} = await loadListedPrograms(context);
    const listed = groupBy(byInstitution.get(institution.id) ?? [], row => row.programCode);
    const nameOf = (code: string) =>
        graduate.find(row => row.code === code)?.name ?? listed.get(code)?.[0]?.programName ?? code;
    return {
        programs: library.entries
            .filter(({summary: {code}}) => byProgram.has(code) || listed.has(code))
            .map(({summary}) => ({
                ...listedOffer(summary, listed.get(summary.code) ?? []),
                level: summary.level,
                discipline: summary.discipline,
                category: summary.category,
                lastYear: byProgram.get(summary.code) ?? null,
            })),
        degreePoints: [...listed]
            .map(([code, rows]) => listedOffer({code, name: nameOf(code)}, rows))
            .filter(({points}) => points.length > 0)
            .sort(byCode),
        otherAdmissions: [...byOtherName]
            .map(([name, lastYear]) => ({name, lastYear}))
            .sort((a, b) => b.lastYear - a.lastYear || byChineseName(a.name, b.name)),
        sample: sample && admitted.length > 0,
    };
};
