import type {Batch} from '@college-advisor/contract/enums';
import {readProgramName} from '@college-advisor/core/names/program';
import type {ProgramTable} from '../../repositories/tables/catalogue';
import {loadCatalogue} from '../catalogue';
import {cachedUntilImport} from '../data-cache';

/** The catalogue program that has exactly this name, brackets aside. */
export type ProgramFinder = (baseName: string | null) => ProgramTable | undefined;

/** Where two levels share a name, the earlier one is meant. */
const LEVELS: Record<Batch, ProgramTable['level'][]> = {
    bachelor: ['bachelor', 'vocationalBachelor'],
    junior: ['junior'],
};

export const loadProgramFinder = cachedUntilImport<[Batch], ProgramFinder>(
    () => ['catalogue'],
    async (context, batch) => {
        const programs = [...(await loadCatalogue(context)).programs.values()];
        const preferred = LEVELS[batch].flatMap(level => programs.filter(p => p.level === level));
        const byName = new Map(preferred.reverse().map(p => [readProgramName(p.name).key, p]));
        return baseName => byName.get(baseName ?? '');
    },
);
