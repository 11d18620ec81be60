import {z} from 'zod';
import {cutOffSchema, noticeSchema} from './chance';
import {batchSchema, scoreModeSchema, subjectSchema, tierSchema, trackSchema} from './enums';
import {slotInputSchema} from './evaluation';
import {eligibilitySchema} from './line-traits';
import {provinceSchema} from './provinces';

/**
 * Reports are stored as they were made and are read back through this schema. A field added later
 * needs a default; any other change needs a new version and a step that upgrades the old one.
 */
export const REPORT_FORMAT = 1;

const chance = z.number().min(0).max(1);

const oddsSchema = z.object({
    /** Null when unknown, and for a choice that the student cannot file. */
    probability: chance.nullable(),
    tier: tierSchema.nullable(),
    /** Newest first. */
    history: z.array(cutOffSchema),
    insufficientData: z.boolean(),
    /** Such as 中外合作; null for plain ordinary admission. */
    label: z.string().nullable(),
});

const namedProgramSchema = z.object({code: z.string(), name: z.string()});
export type NamedProgram = z.infer<typeof namedProgramSchema>;

const programTermsSchema = namedProgramSchema.extend({
    /** Conditions on health, sex, language or single-subject marks, in the publisher's words. */
    restriction: z.string().nullable(),
    /** Yuan a year. */
    tuition: z.number().nullable(),
});
export type ProgramTerms = z.infer<typeof programTermsSchema>;

const programReportSchema = oddsSchema.extend({
    ...programTermsSchema.shape,
    eligibility: eligibilitySchema,
});

const slotReportSchema = oddsSchema.extend({
    institutionId: z.string(),
    institutionName: z.string(),
    groupCode: z.string().nullable(),
    /** Null where the form has no 服从调剂 switch. */
    acceptsReassignment: z.boolean().nullable(),
    /** Only a scored slot counts toward the list's figures. */
    status: z.enum(['scored', 'unknown', 'ineligible', 'belowBatchLine']),
    /** Whose line gave the probability. */
    basis: z.enum(['group', 'institution', 'program']),
    realSafety: z.boolean(),
    /** The chance of being filed here, having missed every slot above. */
    landingChance: chance.nullable(),
    programs: z.array(programReportSchema),
    /** The unchosen programs that 调剂 could assign; `programs` holds those most worth knowing. */
    reassignment: z.object({total: z.number(), programs: z.array(programTermsSchema)}).nullable(),
    /** Set when the evaluation compared with had this slot too. */
    previous: z.object({probability: chance.nullable()}).nullable(),
});
export type SlotReport = z.infer<typeof slotReportSchema>;

export const severitySchema = z.enum(['danger', 'warning', 'info']);
export type Severity = z.infer<typeof severitySchema>;

/** `slots` is the whole list as the fix would leave it, ready to be evaluated. */
const fixSchema = z.object({label: z.string(), slots: z.array(slotInputSchema)});
export type Fix = z.infer<typeof fixSchema>;

const adviceSchema = z.object({
    /** Stable, but not an enum: a stored report outlives the rule that wrote it. */
    code: z.string(),
    severity: severitySchema,
    title: z.string(),
    message: z.string(),
    /** The slots concerned, counted from 1. */
    positions: z.array(z.number().int()),
    fix: fixSchema.nullable(),
});
export type Advice = z.infer<typeof adviceSchema>;

const studentSchema = z.object({
    province: provinceSchema,
    track: trackSchema,
    scoreMode: scoreModeSchema,
    electives: z.array(subjectSchema),
    examYear: z.number().int(),
    score: z.number().nullable(),
    rank: z.number().nullable(),
    /** The score is above the table's first row, so the rank reads "top N". */
    topBand: z.boolean(),
    /** The year of the table that the rank belongs to. */
    rankYear: z.number().int().nullable(),
});
export type ReportStudent = z.infer<typeof studentSchema>;

const figuresSchema = z.object({
    /** 1 − Π(1 − p) over the scored slots; null when there are none. */
    overall: chance.nullable(),
    /** The same chance when every slot shares one year's drift. Advice rests on this one. */
    backtestedOverall: chance.nullable(),
});

/** What the history lists of an evaluation. */
export const evaluationDigestSchema = figuresSchema.extend({
    id: z.string(),
    title: z.string(),
    createdAt: z.iso.datetime(),
    batch: batchSchema,
    student: studentSchema,
    sample: z.boolean(),
    slotCount: z.number().int(),
    verdict: z.enum(['danger', 'warning', 'sound', 'unknown']),
    /** The biggest risk in a few words. */
    headline: z.string(),
    summary: z.string(),
});
export type EvaluationDigest = z.infer<typeof evaluationDigestSchema>;

export const evaluationSchema = evaluationDigestSchema.extend({
    formatVersion: z.literal(REPORT_FORMAT),
    dataVersion: z.string(),
    yearsUsed: z.array(z.number().int()),
    notices: z.array(noticeSchema),
    /** How many choices the province's official form held. */
    officialChoices: z.number().int(),
    /** The drift was borrowed from the published back-test, not fitted on this province. */
    backtestEstimated: z.boolean(),
    /** With the slots' landing chances, this sums to 1. */
    missChance: chance.nullable(),
    slots: z.array(slotReportSchema),
    /** Most serious first. */
    advice: z.array(adviceSchema),
    previous: figuresSchema
        .extend({
            createdAt: z.iso.datetime(),
            student: studentSchema,
            dataChanged: z.boolean(),
            headline: z.string(),
        })
        .nullable(),
});
export type Evaluation = z.infer<typeof evaluationSchema>;

/** A reported slot as it would be asked for again. */
export const toSlotInput = (slot: NamedSlot): z.infer<typeof slotInputSchema> => ({
    institutionId: slot.institutionId,
    programCodes: slot.programs.map(({code}) => code),
    groupCode: slot.groupCode,
    acceptsReassignment: slot.acceptsReassignment,
});

/** A slot with the names that an editor shows. */
export const namedSlotSchema = slotReportSchema
    .pick({institutionId: true, institutionName: true, groupCode: true, acceptsReassignment: true})
    .extend({programs: z.array(namedProgramSchema)});
export type NamedSlot = z.infer<typeof namedSlotSchema>;
