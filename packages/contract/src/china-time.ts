/** China keeps one offset all year, so no time-zone database is needed. */
export const CHINA_UTC_OFFSET = '+08:00';
const OFFSET_MS = 8 * 3_600_000;
const SEPTEMBER = 8;

/** The gaokao that families are planning for. It turns over on 1 September, China time. */
export const examYearAt = (now: Date): number => {
    const china = new Date(now.getTime() + OFFSET_MS);
    return china.getUTCFullYear() + (china.getUTCMonth() >= SEPTEMBER ? 1 : 0);
};
