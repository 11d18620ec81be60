import type {ReachMode} from '@college-advisor/contract/reach';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {registerSlice} from '../slice-registry';

/** "Within my reach" stays as it was set from one table to the next, until the app closes. */
const slice = createSlice({
    name: 'reach',
    initialState: {} as {mode?: ReachMode},
    reducers: {
        reachChosen: (_state, {payload: mode}: PayloadAction<ReachMode | undefined>) => ({mode}),
    },
});

export const {reachChosen} = slice.actions;
export const selectReach = registerSlice(slice);
