import {z} from 'zod';
import {listOf} from './inputs';
import {latestLineSchema} from './institution-search';
import {institutionSummarySchema} from './institution-traits';
import {institutionProgramsSchema} from './offerings';
import {institutionRatingsSchema} from './ratings';

const figure = z.number().nullable();
const text = z.string().nullable();

/** Null is unknown. Ratios and rates run from 0 to 1. */
export const metricsSchema = z.object({
    academicians: figure,
    bachelorPrograms: figure,
    masterPoints: figure,
    professionalMasterPoints: figure,
    doctorPoints: figure,
    professionalDoctorPoints: figure,
    femaleRatio: figure,
    employmentRate: figure,
    abroadRate: figure,
    students: figure,
    studentsPerStaff: figure,
    internationalRatio: figure,
});
export type Metrics = z.infer<typeof metricsSchema>;

const relativeSchema = z.object({id: z.string(), name: z.string()});

export const institutionDetailSchema = z.object({
    ...institutionSummarySchema.shape,
    ...institutionRatingsSchema.shape,
    moeCode: text,
    nameEn: text,
    formerNames: z.array(z.string()),
    authority: text,
    motto: text,
    foundedYear: figure,
    intro: text,
    faculty: text,
    departments: z.array(z.string()),
    environment: text,
    scholarships: text,
    employment: text,
    alumni: z.array(z.string()),
    /** Only https addresses. */
    photos: z.array(z.string()),
    metrics: metricsSchema,
    metricsSource: text,
    doubleHighTier: text,
    doubleHighGroups: z.array(z.string()),
    parent: relativeSchema.nullable(),
    /** Campuses that admit separately. */
    campuses: z.array(relativeSchema),
    offered: institutionProgramsSchema,
});
export type InstitutionDetail = z.infer<typeof institutionDetailSchema>;

/** In the order that they were saved. */
export const comparisonSchema = listOf(
    institutionDetailSchema.extend({line: latestLineSchema.nullable()}),
).extend({sample: z.boolean()});
export type Comparison = z.infer<typeof comparisonSchema>;
