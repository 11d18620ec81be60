import {groupBy} from '../collections';
import {readProgramName} from '../names/program';

interface CatalogueProgram {
    name: string;
    category: string | null;
    electives: string | null;
}

const agreedBy = (programs: readonly CatalogueProgram[]): string | null => {
    const stated = new Set(programs.flatMap(program => program.electives ?? []));
    return stated.size === 1 ? [...stated][0]! : null;
};

/**
 * The usual elective requirement by program name. Requirements are set for whole categories, so
 * where a category's programs agree, theirs also stands for those that state none, and for a line
 * that admits to the category itself (计算机类). Of two programs with one name, the later wins.
 */
export const usualElectivesByName = (programs: readonly CatalogueProgram[]) => {
    const usual = new Map<string, string | null>();
    for (const [category, members] of groupBy(programs, program => program.category)) {
        if (category !== null) {
            usual.set(category, agreedBy(members));
        }
    }
    for (const {name, category, electives} of programs) {
        usual.set(readProgramName(name).key, electives ?? usual.get(category ?? '') ?? null);
    }
    return usual;
};
