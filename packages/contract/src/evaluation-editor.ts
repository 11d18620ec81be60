import {z} from 'zod';
import {batchSchema, strategySchema, tierSchema} from './enums';
import {MAX_SLOTS, slotListSchema} from './evaluation';
import {electiveFitSchema, namedProgramSchema, namedSlotSchema} from './evaluation-report';
import {idSchema} from './inputs';
import {institutionFiltersSchema} from './institution-traits';

export const slotOptionsQuerySchema = z.object({batch: batchSchema, institutionId: idSchema});
export type SlotOptionsQuery = z.infer<typeof slotOptionsQuerySchema>;

const optionSchema = z.object({
    electiveFit: electiveFitSchema,
    /** The published or usual elective requirement. */
    requirement: z.string().nullable(),
    /** Such as 中外合作; null for ordinary admission. */
    specialType: z.string().nullable(),
    /** Null when unknown, and for anyone without VIP. */
    probability: z.number().nullable(),
    tier: tierSchema.nullable(),
    latestYear: z.number().int().nullable(),
});

/** What an institution has admitted to in the student's province, track and batch. */
export const slotOptionsSchema = z.object({
    sample: z.boolean(),
    groups: z.array(optionSchema.extend({code: z.string()})),
    programs: z.array(
        optionSchema.extend({...namedProgramSchema.shape, groupCode: z.string().nullable()}),
    ),
});
export type SlotOptions = z.infer<typeof slotOptionsSchema>;
export type SlotOption = z.infer<typeof optionSchema>;

export const proposalRequestSchema = z.object({
    batch: batchSchema,
    /** The length of the finished list. */
    count: z.number().int().min(1).max(MAX_SLOTS),
    /** Kept, in their order; the proposal fills the rest. */
    slots: slotListSchema.default([]),
    strategy: strategySchema.default('balanced'),
    filters: institutionFiltersSchema.default({}),
});
export type ProposalRequest = z.infer<typeof proposalRequestSchema>;

export const proposalSchema = z.object({sample: z.boolean(), slots: z.array(namedSlotSchema)});
export type Proposal = z.infer<typeof proposalSchema>;
