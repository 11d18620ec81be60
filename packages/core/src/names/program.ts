import {typeNamedIn} from './admission-type';
import {memoise} from './memoise';

export interface ProgramName {
    /** The name without anything in brackets: what the catalogue would call it. */
    base: string;
    /** Equal for spellings of one line. The admission type is left out: it is compared apart. */
    key: string;
    /** The base and the qualifiers that make a different offering. Families never join. */
    family: string;
}

/** Who may apply, what it costs and how long the usual course runs: none changes the line. */
const REMARK =
    /色盲|色弱|视力|身高|学费|元\/|语种|口试|单科|不招|不宜|慎报|英语考生|详见|招生章程|^(学制)?[三四五345]年制?$|^非定向$|^普通类?$|^大类招生$/u;
/** Says no more than the admission type does. */
const TYPE_ALONE =
    /^(中外合作(办学)?|中外合办|合作办学|(国家|地方|高校)专项(计划)?|(少数民族)?预科班?|民族班|定向)$/u;
/** Another campus, course length, partner or intake. */
const DISTINCT =
    /校区|分校|走读|就读|5\+3|[八九89]年|本[硕博]|合作|中[美英法德俄澳加日韩]|面向|高本贯通|联合培养|国际班|[男女]生?$|非师范|^[藏汉]$/u;

const splitQualifiers = (text: string): string[] =>
    text
        .split(/[(),;]/u)
        .map(part => part.replace(/^师范类$/u, '师范').replace(/方向$/u, ''))
        .filter(part => part && !REMARK.test(part) && !TYPE_ALONE.test(part));

const joined = (base: string, qualifiers: string[]): string =>
    base + qualifiers.map(part => `(${part})`).join('');

/** Reads a published program name, such as `工科试验班（智能制造）[威海校区]`. */
export const readProgramName = memoise((published): ProgramName => {
    const name = published
        .normalize('NFKC')
        .replace(/[\s*★☆▲△#]/gu, '')
        .replace(/[[【〔<{]/gu, '(')
        .replace(/[\]】〕>}]/gu, ')');
    const bracket = name.indexOf('(', 1);
    const base = bracket < 0 ? name : name.slice(0, bracket);
    const qualifiers = [...new Set(splitQualifiers(name.slice(base.length)))].sort();
    const distinct = qualifiers.filter(part => DISTINCT.test(part) && !typeNamedIn(part));
    return {base, key: joined(base, qualifiers), family: joined(base, distinct)};
});
