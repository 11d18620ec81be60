import {
    INSTITUTION_TYPES,
    type Badge,
    type InstitutionType,
    type Level,
    type Ownership,
} from '@college-advisor/contract/institution-traits';
import {textList} from '../../services/catalogue';
import {asCount, asDecimal, asRatio, yearFrom} from '../cells/numbers';
import {asCity} from '../cells/terms';
import {asFlag, asLinks, asList, asName, asText, oneOf, squeezed} from '../cells/text';
import type {Institution} from '../institutions/directory';
import type {Parser, Row} from '../layout/row';
import type {Field} from '../layout/synonyms';

const asLevel = oneOf<Level>('本科 or 专科', [
    [/本科|^bachelor$/u, 'bachelor'],
    [/专科|高职|^junior$/u, 'junior'],
]);

export const asOwnership = oneOf<Ownership | null>('公办, 民办 or 中外合作', [
    [/合作|^jointventure$/u, 'jointVenture'],
    [/民办|独立学院|^private$/u, 'private'],
    [/公办|公立|^public$/u, 'public'],
    [/境外|其[他它]/u, null],
]);

const asType = oneOf<InstitutionType | null>(`one of ${INSTITUTION_TYPES.join(', ')}`, [
    ...INSTITUTION_TYPES.map(type => [new RegExp(`^${type}`, 'u'), type] as const),
    [/^(农业|林业)/u, '农林'],
    [/^(医学|医科|中医)/u, '医药'],
    [/^工科/u, '理工'],
    [/^(语文|外语)/u, '语言'],
    [/^其[他它]/u, null],
]);

/** The columns that go to the institution's field of the same name. */
export const PLAIN_FIELDS = {
    nameEn: asName,
    authority: asName,
    city: asCity,
    level: asLevel,
    ownership: asOwnership,
    type: asType,
    motto: asText,
    foundedYear: yearFrom(900),
    intro: asText,
    faculty: asText,
    departments: asList,
    environment: asText,
    scholarships: asText,
    employment: asText,
    photos: asLinks,
    alumni: asList,
} satisfies {[Name in keyof Institution & Field]?: Parser<Institution[Name]>};

export const METRIC_FIELDS = {
    academicians: asCount,
    bachelorPrograms: asCount,
    masterPoints: asCount,
    professionalMasterPoints: asCount,
    doctorPoints: asCount,
    professionalDoctorPoints: asCount,
    students: asCount,
    studentsPerStaff: (text: string) => asDecimal(squeezed(text).replace(/:1$/u, '')),
    internationalRatio: asRatio,
    femaleRatio: asRatio,
    employmentRate: asRatio,
    abroadRate: asRatio,
} satisfies {[Name in keyof Institution & Field]?: Parser<number>};

export const BADGE_FIELDS = {
    is985: '985',
    is211: '211',
    isDoubleFirstClass: 'doubleFirstClass',
    strongFoundation: 'strongFoundation',
    ministryRun: 'ministryRun',
    centralMinistry: 'centralMinistry',
    graduateSchool: 'graduateSchool',
} satisfies Partial<Record<Field, Badge>>;

export const fieldsOf = (table: Partial<Record<Field, unknown>>) => Object.keys(table) as Field[];

export const readFields = (row: Row, parsers: Partial<Record<Field, Parser<unknown>>>) =>
    Object.fromEntries(fieldsOf(parsers).map(field => [field, row.read(field, parsers[field]!)]));

/** Stored badges with some given or taken away. Null leaves a badge as it is. */
const withBadges = (stored: Institution, flags: [Badge, boolean | null][]): string | null => {
    const held = textList(stored.badges ?? null);
    const gained = flags.filter(([badge, flag]) => flag && !held.includes(badge));
    const kept = held.filter(
        badge => !flags.some(([other, flag]) => other === badge && flag === false),
    );
    return gained.length === 0 && kept.length === held.length
        ? (stored.badges ?? null)
        : JSON.stringify([...kept, ...gained.map(([badge]) => badge)]);
};

/** 双高 is written as a yes or no, or as the tier itself. */
const asDoubleHigh = (text: string) => (/档/u.test(text) ? asName(text) : asFlag(text));

export const readBadges = (row: Row, stored: Institution) => {
    const doubleHigh = row.read('doubleHigh', asDoubleHigh);
    const flags = Object.entries(BADGE_FIELDS).map(([field, badge]): [Badge, boolean | null] => [
        badge,
        row.read(field as Field, asFlag),
    ]);
    return {
        badges: withBadges(stored, [
            ...flags,
            ['doubleHigh', doubleHigh === null ? null : Boolean(doubleHigh)],
        ]),
        doubleHighTier: typeof doubleHigh === 'string' ? doubleHigh : null,
    };
};
