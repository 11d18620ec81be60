import {groupBy} from '@college-advisor/contract/collections';
import {readProgramName} from '../names/program';

interface CatalogueProgram {
    name: string;
    discipline: string | null;
    category: string | null;
    electives: string | null;
}

/** A discipline has a few exceptions, as architecture is in engineering. */
const DISCIPLINE_AGREEMENT = 0.8;

/** Lines that admit to a whole discipline, and so are in no catalogue. */
const BROAD_INTAKES = {工科试验班: '工学', 理科试验班: '理学', 医学试验班: '医学'};

/** The requirement that at least `share` of those that state one agree on; undefined if none does. */
const agreedBy = (programs: readonly CatalogueProgram[], share: number) => {
    const stated = programs.flatMap(program => program.electives ?? []);
    const camps = [...groupBy(stated, text => text).values()];
    const agreed = camps.find(camp => camp.length >= share * stated.length)?.[0] ?? null;
    return stated.length > 0 ? agreed : undefined;
};

/**
 * The usual elective requirement by program name. Requirements are set for whole categories, so
 * where a category's programs agree, theirs also stands for those that state none, and for a line
 * that admits to the category itself (计算机类). A category that states none follows its discipline.
 * Of two programs with one name, the later wins.
 */
export const usualElectivesByName = (programs: readonly CatalogueProgram[]) => {
    const usual = new Map<string, string | null>();
    const ofDiscipline = (name: string | null) =>
        agreedBy(
            programs.filter(({discipline}) => name !== null && discipline === name),
            DISCIPLINE_AGREEMENT,
        ) ?? null;
    for (const [intake, discipline] of Object.entries(BROAD_INTAKES)) {
        usual.set(intake, ofDiscipline(discipline)).set(`${intake}类`, ofDiscipline(discipline));
    }
    for (const [category, members] of groupBy(programs, program => program.category)) {
        const agreed = agreedBy(members, 1);
        if (category !== null) {
            usual.set(
                category,
                agreed === undefined ? ofDiscipline(members[0]!.discipline) : agreed,
            );
        }
    }
    for (const {name, category, electives} of programs) {
        usual.set(readProgramName(name).key, electives ?? usual.get(category ?? '') ?? null);
    }
    return usual;
};
