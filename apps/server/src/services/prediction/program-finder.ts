import type {Batch} from '@college-advisor/contract/enums';
import {readProgramName} from '@college-advisor/core/names/program';
import {usualElectivesByName} from '@college-advisor/core/results/usual-electives';
import type {ProgramTable} from '../../repositories/tables/catalogue';
import {loadCatalogue} from '../catalogue';
import {cachedUntilImport} from '../data-cache';

/** What the catalogue knows of a published name. Only a whole name matches. */
export interface ProgramFinder {
    codeOf: (name: string | null) => string | undefined;
    usualElectivesOf: (name: string | null) => string | null;
}

/** Where two levels share a name, the later one is meant. */
const LEVELS: Record<Batch, ProgramTable['level'][]> = {
    bachelor: ['vocationalBachelor', 'bachelor'],
    junior: ['junior'],
};

export const loadProgramFinder = cachedUntilImport<[Batch], ProgramFinder>(
    () => ['catalogue'],
    async (context, batch) => {
        const all = [...(await loadCatalogue(context)).programs.values()].reverse();
        const programs = LEVELS[batch].flatMap(level => all.filter(row => row.level === level));
        const codes = new Map(programs.map(({name, code}) => [readProgramName(name).key, code]));
        const electives = usualElectivesByName(programs);
        return {
            codeOf: name => codes.get(name ?? ''),
            usualElectivesOf: name => electives.get(name ?? '') ?? null,
        };
    },
);
