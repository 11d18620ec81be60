/** What a published rank says. */
interface RankSpan {
    /** The kind of university that the rank counts, as in 财1; empty for the list as a whole. */
    prefix: string;
    from: number;
    /** Equal to `from` for an exact rank, and null for an open end such as `500+`. */
    to: number | null;
}

const RANK = /^([\p{Script=Han}]*?)(?:并列)?第?=?(\d{1,6})(?:[-–—~](\d{1,6})|(\+)|=)?名?$/u;

/** Reads `12`, `=47`, `201-250`, `500+`, `前100` and `财42+`. Null for a word such as Reporter. */
export const parseRank = (text: string): RankSpan | null => {
    const [, prefix = '', first, last, open] =
        RANK.exec(text.normalize('NFKC').replace(/[\s#,]/gu, '')) ?? [];
    if (first === undefined) {
        return null;
    }
    if (prefix === '前') {
        return {prefix: '', from: 1, to: Number(first)};
    }
    return {prefix, from: Number(first), to: open ? null : Number(last ?? first)};
};

export interface Ranked {
    rank: string;
    overallRank: number | null;
}

const LAST = Number.MAX_SAFE_INTEGER;

/** 财1 is not first in the country: it stands at its reference rank, or else after the list. */
const sortKey = ({rank, overallRank}: Ranked): [string, number, number, number] => {
    const span = parseRank(rank);
    if (!span) {
        return ['\uffff', LAST, LAST, LAST];
    }
    if (span.prefix && overallRank !== null) {
        return ['', overallRank, overallRank, span.from];
    }
    return [span.prefix, span.from, span.to ?? LAST, 0];
};

/** Best first. Equal ranks keep the order that they came in. */
export const sortByRank = <Row extends Ranked>(rows: readonly Row[]): Row[] =>
    rows
        .map(row => ({row, key: sortKey(row)}))
        .sort(({key: a}, {key: b}) => {
            if (a[0] !== b[0]) {
                return a[0] < b[0] ? -1 : 1;
            }
            return a[1] - b[1] || a[2] - b[2] || a[3] - b[3];
        })
        .map(({row}) => row);

/** Places gained since `before`. Null unless both are exact and count the same kind. */
export const placesGained = (before: string, now: string): number | null => {
    const [a, b] = [parseRank(before), parseRank(now)];
    const comparable = a && b && a.prefix === b.prefix && a.from === a.to && b.from === b.to;
    return comparable ? a.from - b.from : null;
};
