import type {Metrics} from '@college-advisor/contract/institution-detail';
import {DASH, formatNumber} from '../../utils/format';

const counted = (unit: string) => (value: number) => `${formatNumber(value)} ${unit}`;
/** A published 0% is a rounded figure, and one decimal keeps 99.6% from reading 100%. */
const percent = (ratio: number) => (ratio < 0.005 ? '<1%' : `${Number((ratio * 100).toFixed(1))}%`);

const FORMATS: Record<keyof Metrics, [label: string, format: (value: number) => string]> = {
    academicians: ['院士', counted('人')],
    bachelorPrograms: ['本科专业', counted('个')],
    masterPoints: ['学术硕士点', counted('个')],
    professionalMasterPoints: ['专业硕士点', counted('个')],
    doctorPoints: ['学术博士点', counted('个')],
    professionalDoctorPoints: ['专业博士点', counted('个')],
    femaleRatio: ['女生比例', percent],
    employmentRate: ['就业率', percent],
    abroadRate: ['出国深造率', percent],
    students: ['在校生', counted('人')],
    studentsPerStaff: ['生师比', value => `${value} : 1`],
    internationalRatio: ['留学生比例', percent],
};

export const METRICS = (Object.keys(FORMATS) as (keyof Metrics)[]).map(key => {
    const [label, format] = FORMATS[key];
    return {label, textOf: ({[key]: value}: Metrics) => (value === null ? DASH : format(value))};
});
