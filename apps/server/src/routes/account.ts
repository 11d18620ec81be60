import {accountSchema, sessionSchema, signInRequestSchema} from '@college-advisor/contract/account';
import {profileInputSchema, profileSchema} from '@college-advisor/contract/profile';
import {readProfile, saveProfile} from '../services/accounts/profile';
import {signIn} from '../services/accounts/sign-in';
import {examYear} from '../services/context';
import type {Routes} from './api';

export const accountRoutes: Routes = (api, context) => {
    api.post(
        '/auth/anonymous',
        {
            config: {public: true},
            schema: {body: signInRequestSchema.nullish(), response: {200: sessionSchema}},
        },
        ({body}) => signIn(context, body?.deviceSecret),
    );
    api.get('/account', {schema: {response: {200: accountSchema}}}, async ({caller}) => ({
        ...caller,
        level: caller.vip ? ('vip' as const) : ('free' as const),
        profile: await readProfile(context, caller.userId),
        examYear: examYear(context),
    }));
    api.put(
        '/profile',
        {schema: {body: profileInputSchema, response: {200: profileSchema}}},
        ({caller, body}) => saveProfile(context, caller, body),
    );
};
