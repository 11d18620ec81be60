import type {InstitutionSummary} from '@college-advisor/contract/institution-traits';
import type {ProgramLevel} from '@college-advisor/contract/programs';

const VOCATIONAL_UNIVERSITY = /职业(技术)?大学$/u;

/**
 * Names such as 学前教育 exist at several levels. This picks the one that an admission line meant
 * among `levels`, or none where the line belongs to a level that the catalogue lacks the name at.
 */
export const admittedLevel = (
    batch: string,
    {name, level}: Pick<InstitutionSummary, 'name' | 'level'>,
    levels: readonly ProgramLevel[],
): ProgramLevel | undefined => {
    const degrees: ProgramLevel[] = VOCATIONAL_UNIVERSITY.test(name)
        ? ['vocationalBachelor', 'bachelor']
        : ['bachelor', 'vocationalBachelor'];
    const possible: ProgramLevel[] =
        level === 'junior' || batch === 'junior'
            ? ['junior']
            : [...degrees, ...(batch === 'bachelor' ? [] : ['junior' as const])];
    return possible.find(candidate => levels.includes(candidate));
};
