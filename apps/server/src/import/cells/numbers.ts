import {BadCell} from '../problem';
import {squeezed} from './text';

const PLAIN = /^\d{1,9}$/u;
const GROUPED = /^[1-9]\d{0,2}(?:[,'’_]\d{3})+(?:\.\d+)?$/u;
const RANGE = /^(.+?)(?:[-–—―~→至到]+)(.+)$/u;
/** Keeps every stored number within a 32-bit column. */
const LARGEST = 999_999_999;

const withoutUnit = (text: string): string =>
    squeezed(text).replace(/^[¥$+]|(分|名|位|人|个|元(\/学?年)?)$/gu, '');

/** `6.185E+02` is exact, but a spreadsheet's `1.23E+05` has lost digits. */
const withoutExponent = (digits: string): string => {
    const [, decimals = '', exponent] = /^\d(?:[.,](\d+))?e\+?(\d{1,2})$/iu.exec(digits) ?? [];
    if (exponent === undefined) {
        return digits;
    }
    if (decimals.length < Number(exponent)) {
        throw new BadCell('was shortened by a spreadsheet; widen the column and save it again');
    }
    return String(Number(digits.replace(',', '.')));
};

/** Drops thousands marks that cannot be anything else, and makes a decimal comma a point. */
const withPlainMarks = (digits: string): string => {
    if (/^\d{1,3}((\.\d{3})+,\d+|(\.\d{3}){2,})$/u.test(digits)) {
        return digits.replaceAll('.', '').replace(',', '.');
    }
    // 588,113 is a score with its tie-breakers, but 1,093 is a thousand and more.
    const isGrouped = GROUPED.test(digits) && !/^\d{3},\d{3}$/u.test(digits);
    return isGrouped ? digits.replace(/[,'’_]/gu, '') : digits.replace(',', '.');
};

export const asDecimal = (text: string): number => {
    const digits = PLAIN.test(text) ? text : withPlainMarks(withoutExponent(withoutUnit(text)));
    if (!/^(\d{1,9}(\.\d*)?|\.\d+)$/u.test(digits)) {
        throw new BadCell('is not a number');
    }
    return Number(digits);
};

/** A count of people or a rank. An averaged rank such as 8865.5 is rounded. */
export const asCount = (text: string): number => {
    if (PLAIN.test(text)) {
        return Number(text);
    }
    const digits = withoutUnit(text);
    if (/^[1-9]\d{0,2}\.\d{3}$/u.test(digits)) {
        throw new BadCell('could be thousands or a fraction; write it without the dot');
    }
    return Math.round(asDecimal(GROUPED.test(digits) ? digits.replace(/[,'’_]/gu, '') : digits));
};

/** A rank, the worse end of a tie such as `393-447`, or the bound in `前50名`. */
export const asRank = (text: string): number => {
    if (PLAIN.test(text)) {
        return Number(text);
    }
    const bare = squeezed(text).replace(/^(前|第|≤|<=?)|(及?以内|及以前)$/gu, '');
    const [, first, last] = RANGE.exec(bare) ?? [];
    return first && last ? Math.max(asCount(first), asCount(last)) : asCount(bare);
};

/** Decimals only break ties, so they are cut off and never rounded up. */
export const asScore = (text: string): number => Math.floor(asDecimal(text));

const AND_ABOVE =
    /^(?:≥|>=)(.+)$|^(.+?)分?(?:\(含\))?分?(?:[及或含]?以上|\(含以上\)|\+|↑)(?:\(含\))?$/u;

/** The score in `698分以上` or `≥698`; null for any other text. */
export const lowerBound = (text: string): number | null => {
    const [, signed, worded] = (!PLAIN.test(text) && AND_ABOVE.exec(squeezed(text))) || [];
    const bound = signed ?? worded;
    return bound === undefined ? null : asScore(bound);
};

/** The lowest score that a score table's row covers. Null for `100分以下`, which has none. */
export const asScoreBand = (text: string): number | null => {
    const band = squeezed(text);
    if (/^(?:<|≤)=?\d+分?$|^\d+分?及?(以下|↓)$/u.test(band)) {
        return null;
    }
    const [, first, last] = RANGE.exec(band) ?? [];
    return first && last
        ? Math.min(asScore(first), asScore(last))
        : (lowerBound(band) ?? asScore(band));
};

/** From 0 to 1. A bare number above 1 can only be a percentage. */
export const asRatio = (text: string): number => {
    const digits = squeezed(text);
    const value = asDecimal(digits.replace(/%$/u, ''));
    const ratio = digits.endsWith('%') || value > 1 ? Number((value / 100).toFixed(6)) : value;
    if (ratio > 1) {
        throw new BadCell('is over 100%');
    }
    return ratio;
};

export const yearFrom =
    (earliest: number) =>
    (text: string): number => {
        const digits = PLAIN.test(text)
            ? text
            : squeezed(text).replace(/年度?$|(?<=^\d)\.(?=\d{3}$)/u, '');
        const year = /^\d[\d.,e+']*$/iu.test(digits) ? asDecimal(digits) : NaN;
        if (!Number.isInteger(year) || year < earliest || year > 2100) {
            throw new BadCell('is not a year of four digits');
        }
        return year;
    };

export const asYear = yearFrom(1977);

/** Yuan a year. Null for words such as 待定, and for other currencies. */
export const asTuition = (text: string): number | null => {
    const fee = squeezed(text);
    const [, tenThousands] = /^([\d.]+)万元?(\/学?年)?$/u.exec(fee) ?? [];
    if (tenThousands) {
        return Math.min(Math.round(asDecimal(tenThousands) * 10_000), LARGEST);
    }
    if (/^免(学)?费$/u.test(fee)) {
        return 0;
    }
    return /^\d[\d,.'’e+]*$/iu.test(withoutUnit(fee)) ? asCount(fee) : null;
};
