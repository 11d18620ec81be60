import {accountSchema, type Account} from '@college-advisor/contract/account';
import {profileSchema, type Profile, type ProfileInput} from '@college-advisor/contract/profile';
import {api} from './base-api';

export const accountApi = api.injectEndpoints({
    endpoints: build => ({
        account: build.query<Account, void>({
            query: () => ({url: '/account', schema: accountSchema}),
            providesTags: ['Account'],
        }),
        saveProfile: build.mutation<Profile, ProfileInput>({
            query: body => ({url: '/profile', method: 'PUT', body, schema: profileSchema}),
            invalidatesTags: (_profile, error) => (error ? [] : ['Account']),
        }),
    }),
});

export const {useAccountQuery, useSaveProfileMutation} = accountApi;
