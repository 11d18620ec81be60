import {PROVINCES, type ProvinceCode} from '@college-advisor/contract/provinces';
import {differenceInCalendarDays, parseISO} from 'date-fns';
import type {Day} from './china-day';

export type Countdown =
    {phase: 'before'; daysLeft: number} | {phase: 'during'; dayNumber: number} | {phase: 'after'};

const SHANGHAI = '31';

/** The usual length: two days for arts and science, three for 3+1+2 and Shanghai, else four. */
const examLength = (province: ProvinceCode, year: number): number => {
    const {scheme, firstNewExamYear} = PROVINCES[province];
    if (year < firstNewExamYear) {
        return 2;
    }
    return scheme === '3+3' && province !== SHANGHAI ? 4 : 3;
};

/** Where a day stands against the exam, which by custom begins on 7 June. */
export const countdownOn = (day: Day, examYear: number, province: ProvinceCode): Countdown => {
    const daysLeft = differenceInCalendarDays(parseISO(`${examYear}-06-07`), parseISO(day));
    if (daysLeft > 0) {
        return {phase: 'before', daysLeft};
    }
    const dayNumber = 1 - daysLeft;
    return dayNumber <= examLength(province, examYear)
        ? {phase: 'during', dayNumber}
        : {phase: 'after'};
};
