import {clockInChina, dayInChina} from '@college-advisor/contract/china-time';
import type {InstitutionSummary} from '@college-advisor/contract/institution-traits';
import {LEVEL_NAMES} from '@college-advisor/contract/institution-traits';
import {PROVINCES} from '@college-advisor/contract/provinces';
import {format, parseISO} from 'date-fns';

/** What every unknown value is shown as. */
export const DASH = '—';

/** 12000 reads 12,000. */
export const formatNumber = (value: number | null | undefined): string =>
    value === null || value === undefined
        ? DASH
        : String(value).replace(/\d+/, whole => whole.replace(/\B(?=(\d{3})+$)/g, ','));

export const formatDate = (time: string | Date): string =>
    format(parseISO(dayInChina(time)), 'yyyy年M月d日');

export const formatDateTime = (time: string | Date): string =>
    `${formatDate(time)} ${clockInChina(time)}`;

/** The parts that are known, as one line. */
export const joinDetails = (...parts: (string | false | null | undefined)[]): string =>
    parts.filter(Boolean).join(' · ');

/** Such as 江苏南京 · 综合 · 本科. */
export const describeInstitution = ({
    province,
    city,
    type,
    level,
}: Pick<InstitutionSummary, 'province' | 'city' | 'type' | 'level'>): string => {
    const place = new Set([province && PROVINCES[province].name, city]);
    return joinDetails([...place].join(''), type, level && LEVEL_NAMES[level]);
};
