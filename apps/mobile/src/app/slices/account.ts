import {accountSchema, type Account} from '@college-advisor/contract/account';
import {createSlice} from '@reduxjs/toolkit';
import {accountApi} from '../../api/account';
import {registerSlice} from '../slice-registry';

/** The last account that the server described, so that the app opens at once and offline. */
const slice = createSlice({
    name: 'account',
    initialState: null as Account | null,
    reducers: {},
    extraReducers: builder =>
        builder
            .addMatcher(accountApi.endpoints.account.matchFulfilled, (_, {payload}) => payload)
            .addMatcher(
                accountApi.endpoints.saveProfile.matchFulfilled,
                (account, {payload}) => account && {...account, profile: payload},
            ),
});

export const selectAccount = registerSlice(slice, {schema: accountSchema.nullable()});
