import {addDays, addMonths, differenceInCalendarMonths, parseISO, startOfWeek} from 'date-fns';
import {Solar} from 'lunar-typescript';
import {toDay, type Day} from '../../utils/china-day';

export const WEEKS_IN_GRID = 6;
const MONDAY = 1;

const solarOf = (day: Day) => Solar.fromDate(parseISO(day));

const occasionsOf = (solar: Solar): string[] => {
    const lunar = solar.getLunar();
    return [...lunar.getFestivals(), ...solar.getFestivals(), lunar.getJieQi()].filter(Boolean);
};

/** What a traditional calendar says of a day. The year and its animal turn at Spring Festival. */
export const almanacOf = (day: Day) => {
    const solar = solarOf(day);
    const lunar = solar.getLunar();
    return {
        lunarDate: `${lunar.getMonthInChinese()}月${lunar.getDayInChinese()}`,
        occasions: occasionsOf(solar),
        animal: lunar.getYearShengXiao(),
        starSign: `${solar.getXingZuo()}座`,
        season: lunar.getSeason(),
        elements: [
            {pillar: `${lunar.getYearInGanZhi()}年`, element: lunar.getYearNaYin()},
            {pillar: `${lunar.getMonthInGanZhi()}月`, element: lunar.getMonthNaYin()},
            {pillar: `${lunar.getDayInGanZhi()}日`, element: lunar.getDayNaYin()},
        ],
    };
};

const LONGEST_NOTE = 3;

/** The few characters under a date in the grid: an occasion, a new month, or the lunar day. */
export const gridNoteOf = (day: Day): {text: string; special: boolean} => {
    const solar = solarOf(day);
    const lunar = solar.getLunar();
    const occasion = occasionsOf(solar).find(name => name.length <= LONGEST_NOTE);
    const plain = lunar.getDay() === 1 ? `${lunar.getMonthInChinese()}月` : lunar.getDayInChinese();
    return {text: occasion ?? plain, special: occasion !== undefined};
};

/** The six weeks, each from Monday, that show the month beginning on `first`. */
export const weeksOf = (first: Day): Day[][] => {
    const start = startOfWeek(parseISO(first), {weekStartsOn: MONDAY});
    return Array.from({length: WEEKS_IN_GRID}, (_week, week) =>
        Array.from({length: 7}, (_day, weekday) => toDay(addDays(start, 7 * week + weekday))),
    );
};

export const shiftMonth = (day: Day, months: number): Day =>
    toDay(addMonths(parseISO(day), months));

export const monthsBetween = (from: Day, to: Day): number =>
    differenceInCalendarMonths(parseISO(to), parseISO(from));
