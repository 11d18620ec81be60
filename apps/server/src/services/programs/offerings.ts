import {pageOf} from '@college-advisor/contract/inputs';
import type {Offer, OfferingList, OfferingSearch} from '@college-advisor/contract/offerings';
import type {ProgramSummary} from '@college-advisor/contract/programs';
import {admittedLevel} from '@college-advisor/core/admitted-level';
import {groupBy} from '@college-advisor/core/collections';
import {listOfferingsNamed} from '../../repositories/institution-facts';
import {loadCatalogue} from '../catalogue';
import type {Context} from '../context';
import {figureSource} from '../figure-source';
import {loadDirectory} from '../institutions/directory';
import {findInstitutions, nameReasons} from '../institutions/name-search';
import {Refusal} from '../refusal';
import {loadLibrary, summariseProgram} from './library';
import {listedOffer, loadGraduateDisciplines, loadListedPrograms} from './listed-programs';

/** The latest year in which each institution admitted under `name` at the program's level. */
const admissionYears = async (
    context: Context,
    {level}: ProgramSummary,
    name: string,
    namesakes: ProgramSummary[] = [],
): Promise<Map<string, number>> => {
    const {institutions} = await loadCatalogue(context);
    const {db} = await figureSource(context, null);
    const levels = [...new Set(namesakes.map(program => program.level))];
    const rows = (await listOfferingsNamed(db, name)).filter(({institutionId, batch}) => {
        const institution = institutions.get(institutionId)?.summary;
        return institution && admittedLevel(batch, institution, levels) === level;
    });
    rows.sort((a, b) => a.lastYear - b.lastYear);
    return new Map(rows.map(row => [row.institutionId, row.lastYear]));
};

const listedOffers = async (context: Context, subject: {code: string; name: string}) => {
    const rows = (await loadListedPrograms(context)).byProgram.get(subject.code) ?? [];
    const byInstitution = [...groupBy(rows, row => row.institutionId)];
    return new Map(byInstitution.map(([id, listed]) => [id, listedOffer(subject, listed)]));
};

/** By institution id. The program's own name, or the operator's list, outweighs its category. */
const programOffers = async (context: Context, program: ProgramSummary) => {
    const {name, category} = program;
    const {byName, byCategory} = await loadLibrary(context);
    const offers = await listedOffers(context, program);
    const unlisted = listedOffer(program, []);
    for (const [id, lastYear] of await admissionYears(context, program, name, byName.get(name))) {
        offers.set(id, {...(offers.get(id) ?? unlisted), lastYear});
    }
    const categoryYears = category
        ? await admissionYears(context, program, category, byCategory.get(category))
        : [];
    for (const [id, lastYear] of categoryYears) {
        offers.set(id, offers.get(id) ?? {...unlisted, viaCategory: category, lastYear});
    }
    return offers;
};

const offersOf = async (context: Context, code: string): Promise<Map<string, Offer>> => {
    const program = (await loadCatalogue(context)).programs.get(code);
    if (program) {
        return programOffers(context, summariseProgram(program));
    }
    const discipline = (await loadGraduateDisciplines(context)).items.find(
        row => row.code === code,
    );
    if (!discipline) {
        throw new Refusal('notFound', `没有找到代码为 ${code} 的专业`);
    }
    return listedOffers(context, discipline);
};

export const searchOfferings = async (
    context: Context,
    query: OfferingSearch,
): Promise<OfferingList> => {
    const wanted = await Promise.all(
        [...new Set(query.codes)].map(code => offersOf(context, code)),
    );
    const candidates = [...(await loadDirectory(context)).values()].filter(({row}) =>
        wanted.every(offers => offers.has(row.id)),
    );
    const found = groupBy(findInstitutions(candidates, query), ({row}) =>
        wanted.every(offers => !offers.get(row.id)?.viaCategory),
    );
    const [program = [], category = []] = [found.get(true), found.get(false)];
    const listed = query.basis ? {program, category}[query.basis] : [...program, ...category];
    const {items, total} = pageOf(listed, query);
    const {sample} = await figureSource(context, null);
    return {
        items: items.map(entry => ({
            ...entry.summary,
            reasons: nameReasons(entry, query.keyword),
            offers: wanted.flatMap(offers => offers.get(entry.row.id) ?? []),
        })),
        total,
        counts: {program: program.length, category: category.length},
        sample:
            sample && items.some(({row}) => wanted.some(offers => offers.get(row.id)?.lastYear)),
    };
};
