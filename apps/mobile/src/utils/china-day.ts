import {addDays, format, parseISO} from 'date-fns';

/** A calendar date such as 2027-06-07. It has no time zone, so it reads the same on any phone. */
export type Day = string;

export const WEEKDAY_NAMES = ['日', '一', '二', '三', '四', '五', '六'] as const;

/** The day that a local date, such as one from `parseISO(day)`, stands for. */
export const toDay = (date: Date): Day => format(date, 'yyyy-MM-dd');

export const shiftDay = (day: Day, days: number): Day => toDay(addDays(parseISO(day), days));

/** Such as 6月7日 星期一. */
export const describeDay = (day: Day): string => {
    const date = parseISO(day);
    return `${format(date, 'M月d日')} 星期${WEEKDAY_NAMES[date.getDay()]}`;
};
