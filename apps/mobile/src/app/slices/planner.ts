import {batchSchema, strategySchema} from '@college-advisor/contract/enums';
import {resultFiltersSchema, viewSchema} from '@college-advisor/contract/prediction';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';
import {registerSlice} from '../slice-registry';

const schema = z.object({
    batch: batchSchema,
    strategy: strategySchema,
    /** Null until the user chooses: the view then follows what the province's form asks for. */
    view: viewSchema.nullable(),
    filters: resultFiltersSchema,
});
type PlannerSettings = z.infer<typeof schema>;

const initialState: PlannerSettings = {
    batch: 'bachelor',
    strategy: 'balanced',
    view: null,
    filters: {},
};

const slice = createSlice({
    name: 'planner',
    initialState,
    reducers: {
        plannerChanged: (state, {payload}: PayloadAction<Partial<PlannerSettings>>) => ({
            ...state,
            ...payload,
        }),
    },
});

export const {plannerChanged} = slice.actions;
export const selectPlannerSettings = registerSlice(slice, {schema});
