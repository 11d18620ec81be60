import {z} from 'zod';

/** Every type but `ordinary` keeps a history of its own and is predicted only on request. */
export const ADMISSION_TYPE_NAMES = {
    ordinary: '普通类',
    jointVenture: '中外合作',
    special: '专项计划',
    preparatory: '预科',
    targeted: '定向',
    ethnic: '民族班',
    other: '其他特殊类型',
} as const;
export type AdmissionType = keyof typeof ADMISSION_TYPE_NAMES;
export const ADMISSION_TYPES = Object.keys(ADMISSION_TYPE_NAMES) as AdmissionType[];
export const admissionTypeSchema = z.enum(ADMISSION_TYPES);

/** The two bachelor batches, in provinces that still file them separately. */
export const STAGES = ['first', 'second'] as const;
export const stageSchema = z.enum(STAGES);
export type Stage = z.infer<typeof stageSchema>;
export const STAGE_NAMES: Record<Stage, string> = {first: '本科一批', second: '本科二批'};

/**
 * How the student's electives meet a line's requirement. `likelyMismatch` goes by the program's
 * usual requirement, because the line itself states none.
 */
export const eligibilitySchema = z.enum(['eligible', 'ineligible', 'likelyMismatch', 'unchecked']);
export type Eligibility = z.infer<typeof eligibilitySchema>;
