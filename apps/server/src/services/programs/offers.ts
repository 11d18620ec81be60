import type {Offer, OfferBasis} from '@college-advisor/contract/offerings';
import type {ProgramLevel, ProgramSummary} from '@college-advisor/contract/programs';
import {PROVINCE_CODES} from '@college-advisor/contract/provinces';
import {admittedLevel} from '@college-advisor/core/admitted-level';
import {groupBy} from '@college-advisor/contract/collections';
import {listOfferingsNamed} from '../../repositories/institution-facts';
import {loadCatalogue} from '../catalogue';
import {examYear, type Context} from '../context';
import {cachedUntilImport} from '../data-cache';
import {figureSource} from '../figure-source';
import {Refusal} from '../refusal';
import {loadLibrary} from './library';
import {listedOffer, loadGraduateDisciplines, loadListedPrograms} from './listed-programs';

/**
 * The latest year in which each institution admitted under a catalogue program's or category's
 * name, at one level. The exam year is a key because sample figures follow it.
 */
const loadAdmissionYears = cachedUntilImport(
    (_name: string, _level: ProgramLevel, _examYear: number) => [...PROVINCE_CODES, 'catalogue'],
    async (context, name, level) => {
        const {institutions} = await loadCatalogue(context);
        const {byName, byCategory} = await loadLibrary(context);
        const levels = (byName.get(name) ?? byCategory.get(name) ?? []).map(row => row.level);
        const {db} = await figureSource(context, null);
        const rows = (await listOfferingsNamed(db, name)).filter(({institutionId, batch}) => {
            const institution = institutions.get(institutionId)?.summary;
            return institution && admittedLevel(batch, institution, levels) === level;
        });
        rows.sort((a, b) => a.lastYear - b.lastYear);
        return new Map(rows.map(row => [row.institutionId, row.lastYear]));
    },
);

type Subject = Pick<ProgramSummary, 'code' | 'name'> &
    Partial<Pick<ProgramSummary, 'level' | 'category'>>;

const requireSubject = async (context: Context, code: string): Promise<Subject> => {
    const subject =
        (await loadCatalogue(context)).programs.get(code) ??
        (await loadGraduateDisciplines(context)).items.find(row => row.code === code);
    if (!subject) {
        throw new Refusal('notFound', `没有找到代码为 ${code} 的专业`);
    }
    return subject;
};

/** Who has a program or a graduate discipline. Its own name, or the operator's list, outweighs its category. */
export const loadOffers = async (context: Context, code: string) => {
    const subject = await requireSubject(context, code);
    const {level, category = null} = subject;
    const yearsUnder = async (name: string | null) =>
        name && level
            ? loadAdmissionYears(context, name, level, examYear(context))
            : new Map<string, number>();
    const [byName, byCategory] = await Promise.all([
        yearsUnder(subject.name),
        yearsUnder(category),
    ]);
    const {byProgram} = await loadListedPrograms(context);
    const listed = groupBy(byProgram.get(code) ?? [], row => row.institutionId);

    const basisAt = (id: string): OfferBasis | undefined => {
        if (byName.has(id) || listed.has(id)) {
            return 'program';
        }
        return byCategory.has(id) ? 'category' : undefined;
    };
    const offerAt = (id: string): Offer => {
        const viaCategory = basisAt(id) === 'category' ? category : null;
        const lastYear = (viaCategory ? byCategory : byName).get(id) ?? null;
        return {...listedOffer(subject, listed.get(id) ?? []), viaCategory, lastYear};
    };
    return {basisAt, offerAt};
};
