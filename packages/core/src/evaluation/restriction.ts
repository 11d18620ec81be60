import type {ProgramTerms} from '@college-advisor/contract/evaluation-report';
import {memoise} from '../names/memoise';
import type {ProgramLine} from './offer';

const CONDITION =
    /色盲|色弱|色觉|单色|视力|裸眼|身高|听力|嗅觉|口吃|体检|政审|面试|口试|语种|单科|[只限仅]招|不招|限报|慎报|不宜|不予录取|不低于/u;

const conditionsIn = memoise(text => {
    const clauses = text
        .split(/[()（）[\];；。]/u)
        .slice(1)
        .map(clause => clause.trim())
        .filter(clause => CONDITION.test(clause));
    return [...new Set(clauses)].join('；') || null;
});

/** What could bar a student, in the words of a program's bracketed suffixes and notes. */
export const restrictionOf = ({name, notes}: Pick<ProgramLine, 'name' | 'notes'>) =>
    conditionsIn(notes ? `${name};${notes}` : name);

export const termsOf = (program: ProgramLine): ProgramTerms => ({
    code: program.code,
    name: program.name,
    restriction: restrictionOf(program),
    tuition: program.tuition,
});
