import {batchSchema, type Batch} from '@college-advisor/contract/enums';
import {MAX_SLOTS} from '@college-advisor/contract/evaluation';
import {namedSlotSchema, type NamedProgram} from '@college-advisor/contract/evaluation-report';
import {PROVINCES, provinceSchema, type ProvinceCode} from '@college-advisor/contract/provinces';
import {createSlice, weakMapMemoize, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';
import {registerSlice} from '../slice-registry';

/** Something that can be put on a list with one tap. */
export interface ListChoice {
    batch: Batch;
    institutionId: string;
    institutionName: string;
    program?: NamedProgram;
    groupCode?: string;
}

const draftSchema = z.object({
    province: provinceSchema,
    batch: batchSchema,
    /** How many slots the student means to fill; never fewer than are filled. */
    count: z.number().int(),
    slots: z.array(namedSlotSchema),
});
export type Draft = z.infer<typeof draftSchema>;

/** One draft for each province and batch: programs, groups and rules differ between them. */
const stateSchema = z.object({lastBatch: batchSchema, drafts: z.array(draftSchema)});
const initialState: z.infer<typeof stateSchema> = {lastBatch: 'bachelor', drafts: []};

const slice = createSlice({
    name: 'listDraft',
    initialState,
    reducers: {
        draftSaved: (state, {payload}: PayloadAction<Draft>) => {
            const others = state.drafts.filter(
                ({province, batch}) => province !== payload.province || batch !== payload.batch,
            );
            const count = Math.max(payload.count, payload.slots.length);
            return {lastBatch: payload.batch, drafts: [...others, {...payload, count}]};
        },
    },
});

export const {draftSaved} = slice.actions;
export const selectListDrafts = registerSlice(slice, {schema: stateSchema});

export const slotLimit = (province: ProvinceCode, batch: Batch): number =>
    Math.min(MAX_SLOTS, PROVINCES[province].filing[batch].choices);

const emptyDraft = weakMapMemoize((province: ProvinceCode, batch: Batch): Draft => ({
    province,
    batch,
    count: slotLimit(province, batch),
    slots: [],
}));

export const selectDraft = (
    root: Parameters<typeof selectListDrafts>[0],
    province: ProvinceCode,
    batch: Batch,
): Draft =>
    selectListDrafts(root).drafts.find(
        draft => draft.province === province && draft.batch === batch,
    ) ?? emptyDraft(province, batch);
