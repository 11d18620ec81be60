import {readProgramName} from '../names/program';
import {DISCIPLINES_OF_CATEGORY} from './category-disciplines';
import {DISCIPLINES_OF_PROGRAM} from './program-exceptions';

interface CataloguedProgram {
    code: string;
    name: string;
    level: string;
    category: string | null;
}

/** A program as a line or a request names it. The catalogue's code wins over the name. */
export interface ProgramReference {
    code?: string | null;
    name?: string | null;
}

/**
 * Finds a program's first-level disciplines. Names match whole or not at all, so 书法学 gets
 * nothing from 法学, and a junior program nothing from the bachelor one that shares its name.
 */
export const disciplineFinder = (programs: Iterable<CataloguedProgram>) => {
    const ofCategory = new Map(Object.entries(DISCIPLINES_OF_CATEGORY));
    const byName = new Map([...ofCategory, ...DISCIPLINES_OF_PROGRAM]);
    const byCode = new Map<string, readonly string[]>();
    for (const {code, name, level, category} of programs) {
        if (level === 'bachelor' && !byName.has(name)) {
            byName.set(name, ofCategory.get(category ?? '') ?? []);
        }
        byCode.set(code, (level === 'bachelor' && byName.get(name)) || []);
    }
    return ({code, name}: ProgramReference): readonly string[] =>
        byCode.get(code ?? '') ?? byName.get(readProgramName(name ?? code ?? '').base) ?? [];
};
