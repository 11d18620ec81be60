import type {Level} from '@college-advisor/contract/institution-traits';
import {pairs} from '../words';
import {BACHELOR_PROGRAMS} from './bachelor';
import type {ProgramFamily} from './facts';
import {JUNIOR_PROGRAMS} from './junior';

const describe = (disciplines: Record<string, ProgramFamily[]>, level: Level) =>
    Object.entries(disciplines).flatMap(([discipline, families]) =>
        families.flatMap(([category, programs, electives = null, differences]) =>
            pairs(programs).map(([code, name]) => ({
                code,
                name,
                level,
                discipline,
                category,
                electives,
                degree: level === 'bachelor' ? discipline : null,
                years: (level === 'bachelor' ? '四年' : '三年') as string | null,
                addedYear: null as number | null,
                isNew: false,
                ...differences,
            })),
        ),
    );

export const STARTER_PROGRAMS = [
    ...describe(BACHELOR_PROGRAMS, 'bachelor'),
    ...describe(JUNIOR_PROGRAMS, 'junior'),
];
export type StarterProgram = (typeof STARTER_PROGRAMS)[number];
