import {z} from 'zod';
import {chanceDetailSchema} from './chance';
import {batchSchema, strategySchema} from './enums';
import {MAX_SLOTS, slotListSchema} from './evaluation';
import {namedSlotSchema} from './evaluation-report';
import {idSchema} from './inputs';
import {resultFiltersSchema} from './prediction';

export const slotOptionsQuerySchema = z.object({batch: batchSchema, institutionId: idSchema});
export type SlotOptionsQuery = z.infer<typeof slotOptionsQuerySchema>;

/** `probability` and `tier` are null for anyone without VIP. */
const optionSchema = chanceDetailSchema
    .pick({label: true, stage: true, eligibility: true, probability: true, tier: true})
    .extend({code: z.string(), name: z.string(), lastYear: z.number().int()});
export type SlotOption = z.infer<typeof optionSchema>;

/** What an institution has admitted to in the student's province, track and batch. */
export const slotOptionsSchema = z.object({
    sample: z.boolean(),
    groups: z.array(optionSchema),
    programs: z.array(optionSchema.extend({groupCode: z.string().nullable()})),
});
export type SlotOptions = z.infer<typeof slotOptionsSchema>;

export const proposalRequestSchema = z.object({
    batch: batchSchema,
    /** The length of the finished list. */
    count: z.number().int().min(1).max(MAX_SLOTS),
    /** Kept, in their order; the proposal fills the rest. */
    slots: slotListSchema.default([]),
    strategy: strategySchema.default('balanced'),
    filters: resultFiltersSchema.default({}),
});
export type ProposalRequest = z.infer<typeof proposalRequestSchema>;

export const proposalSchema = z.object({sample: z.boolean(), slots: z.array(namedSlotSchema)});
export type Proposal = z.infer<typeof proposalSchema>;
