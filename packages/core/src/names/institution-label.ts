import {foldInstitutionName} from './institution-name';

/** A published cell such as `A001北京大学05专业组(化学)[公办]`, taken apart. */
export interface InstitutionLabel {
    /** Everything before the first bracket, without its code or group. */
    head: string;
    /** What follows, one bracket or run of text at a time. */
    parts: string[];
    groupCode: string | null;
    electives: string | null;
}

/** An institution's code, a footnote mark, or a bracket that was never closed. */
const LEADING = /^[^\p{L}\d]*(?:\(?[A-Z]{0,2}\d[\dA-Z]*\)?[-_.:、]?(?=\p{Script=Han}))?/u;
/** The army's prefix, or a bracket that a watermark left after one stray character. */
const STRAY_START = /^中国人民解放军(?=.{5})|^(.)\(/u;
const GROUP =
    /第?([A-Z]?\d{1,4}|[A-Z]\d?)(?:专业)?组|专业组\(?([A-Z]?\d{1,4})\)?|\(([A-Z]?\d{1,3})\)/u;
const SUBJECT = '(?:首选|再选)?(?:物理?|化学?|生物?学?|(?:思想)?政治?|历史|史|地理?|技术|不限)';
const ELECTIVES = new RegExp(
    `^(?:不提科目要求|${SUBJECT}(?:[或和与及+/,、]?${SUBJECT}){0,5})$`,
    'u',
);

export const readInstitutionLabel = (published: string): InstitutionLabel => {
    const text = foldInstitutionName(published).replace(LEADING, '').replace(STRAY_START, '$1');
    const group = GROUP.exec(text);
    const [head = '', ...rest] = text
        .replace(GROUP, '(')
        .split(/[()]/u)
        .map(part => part.replace(/^[^\p{L}\d]+|[^\p{L}\d]+$/gu, ''))
        .filter(Boolean);
    const electives = (group && rest.find(part => ELECTIVES.test(part))) ?? null;
    return {
        head,
        parts: rest.filter(part => part !== electives),
        groupCode: group?.slice(1).find(Boolean) ?? null,
        electives,
    };
};

const DECORATION =
    /^(?:公办|民办|独立学院|新增|\d+|内地与港澳台?(?:地区)?合作办学)$|^原.{3}|一流|^(?:985|211)|高校$|院校$/u;

/** Ownership, honours and former names: true of every line, so they set none apart. */
export const isDecoration = (part: string): boolean => DECORATION.test(part);

/** Where the institution is, as in 安徽财经大学(蚌埠市). */
export const isAddress = (part: string): boolean =>
    /^[^,]{2,8}(?:,[^,]{2,8})*(?<=[市盟]|自治州|地区)$/u.test(part) &&
    !/面向|定向|联办/u.test(part);

/** The place in 威海校区 or 秦皇岛分校. 异地校区 names none. */
export const campusPlaceIn = (part: string): string | null =>
    /^(?!异地)(\p{Script=Han}{2,6}?)(?:国际)?(?:校区|分校|分院|校园)(?:招生专业)?$/u.exec(
        part,
    )?.[1] ?? null;
