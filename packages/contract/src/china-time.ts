/** China keeps one offset all year, so no time-zone database is needed. */
export const CHINA_UTC_OFFSET = '+08:00';
const OFFSET_MS = 8 * 3_600_000;
const SEPTEMBER = 8;

/** A moment whose UTC fields read as China's clocks do. */
const shifted = (time: Date | string) => new Date(new Date(time).getTime() + OFFSET_MS);

/** Such as 2027-06-07. */
export const dayInChina = (time: Date | string): string => shifted(time).toISOString().slice(0, 10);

/** Such as 09:00. */
export const clockInChina = (time: Date | string): string =>
    shifted(time).toISOString().slice(11, 16);

/** The gaokao that families are planning for. It turns over on 1 September, China time. */
export const examYearAt = (now: Date): number => {
    const china = shifted(now);
    return china.getUTCFullYear() + (china.getUTCMonth() >= SEPTEMBER ? 1 : 0);
};
