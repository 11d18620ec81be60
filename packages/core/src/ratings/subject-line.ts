import type {Chance} from '@college-advisor/contract/chance';
import {readProgramName} from '../names/program';

/** `own` is a table's subject or the category that admits to it; `sibling` shares its discipline. */
export type KinshipOf = (baseName: string) => 'own' | 'sibling' | null;

const ELIGIBILITY_ORDER = {eligible: 0, unchecked: 0, likelyMismatch: 1, ineligible: 2};
const HONOURS_CLASS = /拔尖|卓越|英才|基地|[实试]验班|创新班|本[硕博]|双学[士位]/u;

const compareKeys = (a: number[], b: number[]): number =>
    a.map((value, index) => value - (b[index] ?? 0)).find(Boolean) ?? 0;

/**
 * The program line that answers "can I study this here?". Of the lines that fit equally, it is the
 * hardest: published tables leave many joint-venture and branch-campus lines unmarked, and those
 * carry the plain name of the subject and cut far lower.
 */
export const subjectLine = (programs: readonly Chance[], kinshipOf: KinshipOf): Chance | null => {
    const kinship = ({programName = ''}: Chance) => kinshipOf(readProgramName(programName).base);
    const lines = programs.filter(line => line.admissionType === 'ordinary' && kinship(line));
    if (lines.length < 2) {
        return lines[0] ?? null;
    }
    const newest = Math.max(...lines.map(({latest}) => latest.year));
    const preference = (line: Chance) => [
        ELIGIBILITY_ORDER[line.eligibility],
        Number(line.label !== null),
        // One year is forgiven, because the latest year's table is often incomplete.
        Number(line.latest.year < newest - 1),
        Number(kinship(line) === 'sibling'),
        -line.latest.year,
        Number(HONOURS_CLASS.test(line.programName ?? '')),
        line.probability ?? 1,
        -(line.latest.minScore ?? 0),
    ];
    const keyed = lines.map(line => ({line, key: preference(line)}));
    return keyed.sort((a, b) => compareKeys(a.key, b.key))[0]?.line ?? null;
};

/** A row without a figure is unknown, which is not the same as out of reach. */
export const isOutOfReach = (chance: Pick<Chance, 'tier' | 'eligibility'> | null): boolean =>
    chance?.tier === 'unlikely' || chance?.eligibility === 'ineligible';
