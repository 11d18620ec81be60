import {z} from 'zod';
import {batchSchema} from './enums';
import {idSchema, lineOfText} from './inputs';
import {provinceSchema, type FilingRule} from './provinces';

/** Official forms hold far more choices; an evaluated list is a part of one. */
export const MAX_SLOTS = 9;
export const MAX_SAVED_EVALUATIONS = 2000;
export const MAX_TITLE_LENGTH = 30;
/** The most that any province allows in one choice. */
const MAX_PROGRAMS_PER_SLOT = 20;

export const groupCodeSchema = lineOfText(60);
const titleSchema = lineOfText(MAX_TITLE_LENGTH).min(1, '请输入名称');

export const slotInputSchema = z.object({
    institutionId: idSchema,
    /** As `/predict` gave them, in order of preference. */
    programCodes: z
        .array(idSchema)
        .max(MAX_PROGRAMS_PER_SLOT, '一个志愿里的专业太多了')
        .default([]),
    groupCode: groupCodeSchema.nullish(),
    /** 服从调剂. On unless refused; ignored where a choice is one program. */
    acceptsReassignment: z.boolean().nullish(),
});
export type SlotInput = z.infer<typeof slotInputSchema>;

export const slotListSchema = z
    .array(slotInputSchema)
    .max(MAX_SLOTS, `一次最多评估 ${MAX_SLOTS} 个志愿`);

export const evaluationRequestSchema = z.object({
    batch: batchSchema,
    slots: slotListSchema.min(1, '请至少填写 1 个志愿'),
    title: titleSchema.optional(),
    /** Chosen by the client. A request that repeats one gets the report already saved. */
    requestId: idSchema.optional(),
    /** An earlier evaluation of the caller's to show the differences from. */
    basedOn: idSchema.optional(),
    /** The province that the list was made for; refused once the profile names another. */
    province: provinceSchema.optional(),
});
export type EvaluationRequest = z.infer<typeof evaluationRequestSchema>;

export const renameRequestSchema = z.object({title: titleSchema});

/**
 * Whether two slots are one choice on the official form. Two slots at one institution that name
 * no group may still be different groups, but only if they ask for different programs.
 */
const isSameChoice = (a: SlotInput, b: SlotInput, {unit}: FilingRule): boolean => {
    if (a.institutionId !== b.institutionId) {
        return false;
    }
    if (unit === 'program') {
        return a.programCodes[0] === b.programCodes[0];
    }
    if (unit === 'institution' || (a.groupCode && b.groupCode)) {
        return unit === 'institution' || a.groupCode === b.groupCode;
    }
    const bare = (slot: SlotInput) => !slot.groupCode && slot.programCodes.length === 0;
    return bare(a) || bare(b) || a.programCodes.some(code => b.programCodes.includes(code));
};

type Problem = readonly [field: keyof SlotInput, message: string];

const problemWithin = (slot: SlotInput, rule: FilingRule): Problem | null => {
    if (slot.programCodes.length > rule.programsPerChoice) {
        return ['programCodes', `本省一个志愿最多填 ${rule.programsPerChoice} 个专业`];
    }
    if (new Set(slot.programCodes).size < slot.programCodes.length) {
        return ['programCodes', '同一个专业填了两次'];
    }
    return slot.groupCode && rule.unit !== 'group' ? ['groupCode', '本省不按专业组填报'] : null;
};

/** What a province's form forbids, by input path. The editor and the server both apply it. */
export const listProblems = (
    slots: readonly SlotInput[],
    rule: FilingRule,
): Record<string, string> =>
    Object.fromEntries(
        slots.flatMap((slot, index) => {
            const first = slots.findIndex(other => isSameChoice(other, slot, rule));
            const problem: Problem | null =
                first < index
                    ? ['institutionId', `与第 ${first + 1} 志愿重复`]
                    : problemWithin(slot, rule);
            return problem ? [[`slots.${index}.${problem[0]}`, problem[1]]] : [];
        }),
    );
