import type {Subject} from '@college-advisor/contract/enums';
import type {Eligibility} from '@college-advisor/contract/line-traits';
import {memoise} from './memoise';

export interface Requirement {
    /** Every clause must be met, each by any one of its subjects. Empty means 不限. */
    clauses: Subject[][];
    /** The text names the first-choice subject alone (首选物理) and is silent on the other two. */
    partial: boolean;
}

const SUBJECT_WORDS: readonly (readonly [Subject, long: RegExp, short: string])[] = [
    ['physics', /物理/gu, '物'],
    ['chemistry', /化学/gu, '化'],
    ['biology', /生物学?/gu, '生'],
    ['politics', /(思想)?政治|思政/gu, '政'],
    ['history', /历史/gu, '史'],
    ['geography', /地理/gu, '地'],
    ['technology', /技术/gu, '技'],
];
const FIRST_CHOICE = /首选(?:科目)?:?(物理|历史)(?![或/])|^(物理|历史)(?:类|等?科目类?)/u;
const OPEN = /不限|不提|无要求|^无$/u;
const ANY_ONE = /或|\/|其中[1一]门|任选|选[1一]|即可/u;
const ALL = /均须|均需|必选|必须/u;
const SHORT_FORM = /^[物化生政史地技和或与且+/、,]+$/u;

const subjectsIn = (text: string): Subject[] => {
    const abbreviated = SHORT_FORM.test(text) && !text.includes('生物');
    return SUBJECT_WORDS.filter(([, long, short]) =>
        abbreviated ? text.includes(short) : text.search(long) >= 0,
    ).map(([subject]) => subject);
};

const clausesIn = (text: string): Subject[][] => {
    const subjects = subjectsIn(text);
    const either = ANY_ONE.test(text) && !ALL.test(text) && subjects.length > 0;
    return either ? [subjects] : subjects.map(subject => [subject]);
};

/** Reads 物理+化学, 化或生, 首选物理，再选不限 and the like. Null when the text names no rule. */
export const parseElectives = memoise((published): Requirement | null => {
    const text = published.normalize('NFKC').replace(/\s|首选(物理[或/]历史|不限)/gu, '');
    const first = FIRST_CHOICE.exec(text)?.[0] ?? '';
    const rest = text.replace(first, '').replace(/^[,;]?\(?再选(科目)?:?|\)$/gu, '');
    const others = rest.split('+').flatMap(clausesIn);
    const clauses = [...clausesIn(first), ...others];
    const stated = others.length > 0 || OPEN.test(rest);
    return stated || first ? {clauses, partial: !stated} : null;
});

const fails = (requirement: Requirement | null, subjects: readonly Subject[]): boolean =>
    requirement?.clauses.some(clause => !clause.some(subject => subjects.includes(subject))) ??
    false;

/**
 * Checks a student's three subjects against a line's own requirement or, where it has none, the
 * program's usual one, which can only warn.
 */
export const checkElectives = (
    published: string | null,
    usual: string | null,
    subjects: readonly Subject[],
): Eligibility => {
    if (subjects.length === 0) {
        return 'unchecked';
    }
    const own = parseElectives(published ?? '');
    if (fails(own, subjects)) {
        return 'ineligible';
    }
    if (own && !own.partial) {
        return 'eligible';
    }
    return fails(parseElectives(usual ?? ''), subjects) ? 'likelyMismatch' : 'unchecked';
};
