import type {ProgramTerms} from '@college-advisor/contract/evaluation-report';
import type {ProgramLine} from './offer';

const CONDITION =
    /色盲|色弱|色觉|单色|视力|裸眼|身高|听力|嗅觉|口吃|体检|政审|面试|口试|语种|单科|[只限仅]招|不招|限报|慎报|不宜|不予录取|不低于/u;

/** The clauses of a program's name and notes that could bar a student, as they were published. */
export const restrictionOf = ({name, notes}: Pick<ProgramLine, 'name' | 'notes'>) => {
    const suffixes = name.replace(/^[^(（[]*/u, '');
    const clauses = `${suffixes};${notes ?? ''}`
        .split(/[()（）[\];；。]/u)
        .map(clause => clause.trim())
        .filter(clause => CONDITION.test(clause));
    return [...new Set(clauses)].join('；') || null;
};

export const termsOf = (program: ProgramLine): ProgramTerms => ({
    code: program.code,
    name: program.name,
    restriction: restrictionOf(program),
    tuition: program.tuition,
});
