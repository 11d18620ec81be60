import {CHINA_UTC_OFFSET} from '@college-advisor/contract/china-time';
import {addDays, format, parseISO} from 'date-fns';
import {formatInTimeZone} from 'date-fns-tz';

/** A calendar date such as 2027-06-07. It has no time zone, so it reads the same on any phone. */
export type Day = string;

const PATTERN = 'yyyy-MM-dd';

export const WEEKDAY_NAMES = ['日', '一', '二', '三', '四', '五', '六'] as const;

export const dayInChina = (now: Date): Day => formatInTimeZone(now, CHINA_UTC_OFFSET, PATTERN);

/** The day that a local date, such as one from `parseISO(day)`, stands for. */
export const toDay = (date: Date): Day => format(date, PATTERN);

export const shiftDay = (day: Day, days: number): Day => toDay(addDays(parseISO(day), days));

/** Such as 6月7日 星期一. */
export const describeDay = (day: Day): string => {
    const date = parseISO(day);
    return `${format(date, 'M月d日')} 星期${WEEKDAY_NAMES[date.getDay()]}`;
};
