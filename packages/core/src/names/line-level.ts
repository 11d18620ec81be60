import type {Batch} from '@college-advisor/contract/enums';
import {groupBy} from '@college-advisor/contract/collections';
import {readProgramName} from './program';

/** The catalogue's levels, which sort out batches that mix bachelor and junior places. */
export interface Levels {
    programs: readonly {name: string; level: string}[];
    institutions: readonly {id: string; level: string | null}[];
}

/** A line is junior when its institution is, or when only the junior catalogue has its program. */
export const levelReader = ({programs, institutions}: Levels) => {
    const colleges = new Set(institutions.filter(row => row.level === 'junior').map(row => row.id));
    const levels = groupBy(programs, program => readProgramName(program.name).base);
    const juniorOnly = new Set(
        [...levels.keys()].filter(name => levels.get(name)!.every(row => row.level === 'junior')),
    );
    return (line: {institutionId: string; programName: string | null}): Batch =>
        colleges.has(line.institutionId) ||
        juniorOnly.has(readProgramName(line.programName ?? '').base)
            ? 'junior'
            : 'bachelor';
};
