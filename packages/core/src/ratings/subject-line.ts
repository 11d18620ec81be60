import type {Chance} from '@college-advisor/contract/chance';
import type {RowReach} from '@college-advisor/contract/reach';
import {readProgramName} from '../names/program';

/** How a program relates to a table's subject: itself, its admission category, or a sibling. */
export type Kinship = 'same' | 'category' | 'related';
export type KinshipOf = (baseName: string) => Kinship | null;

const ELIGIBILITY_ORDER = {eligible: 0, unchecked: 0, likelyMismatch: 1, ineligible: 2};

const preference = (chance: Chance, kinship: Kinship): number[] => {
    const {base, key} = readProgramName(chance.programName ?? '');
    return [
        ELIGIBILITY_ORDER[chance.eligibility],
        Number(chance.label !== null),
        Number(kinship === 'related'),
        -chance.latest.year,
        Number(kinship === 'category'),
        Number(key !== base),
        -(chance.probability ?? -1),
    ];
};

const compareKeys = (a: number[], b: number[]): number =>
    a.map((value, index) => value - (b[index] ?? 0)).find(Boolean) ?? 0;

/**
 * The program line that answers "can I study this here?". The subject itself, as most recently
 * offered, comes before an easier sibling or a branch campus, which would flatter the answer.
 */
export const subjectLine = (programs: readonly Chance[], kinshipOf: KinshipOf): Chance | null => {
    const candidates = programs.flatMap(chance => {
        const kinship = kinshipOf(readProgramName(chance.programName ?? '').base);
        return kinship && chance.admissionType === 'ordinary'
            ? [{chance, key: preference(chance, kinship)}]
            : [];
    });
    return candidates.sort((a, b) => compareKeys(a.key, b.key))[0]?.chance ?? null;
};

/** A row without a figure is unknown, which is not the same as out of reach. */
export const isOutOfReach = (reach: RowReach | null): boolean =>
    reach?.chance.tier === 'unlikely' || reach?.chance.eligibility === 'ineligible';
