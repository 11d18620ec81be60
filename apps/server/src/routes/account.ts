import {accountSchema, sessionSchema, signInRequestSchema} from '@college-advisor/contract/account';
import {profileInputSchema, profileSchema} from '@college-advisor/contract/profile';
import {deleteAccount, readAccount} from '../services/accounts/account';
import {saveProfile} from '../services/accounts/profile';
import {signIn} from '../services/accounts/sign-in';
import {rateLimits} from '../services/rate-limits';
import type {Routes} from './api';

export const accountRoutes: Routes = (api, context) => {
    api.post(
        '/auth/anonymous',
        {
            config: {public: true},
            schema: {body: signInRequestSchema.nullish(), response: {200: sessionSchema}},
        },
        async ({body, ip}) => {
            await rateLimits(context).signInsByAddress.spend(ip);
            return signIn(context, body?.deviceSecret);
        },
    );
    api.get('/account', {schema: {response: {200: accountSchema}}}, ({caller}) =>
        readAccount(context, caller),
    );
    api.delete('/account', async ({caller}, reply) => {
        await deleteAccount(context, caller);
        return reply.status(204).send();
    });
    api.put(
        '/profile',
        {schema: {body: profileInputSchema, response: {200: profileSchema}}},
        ({caller, body}) => saveProfile(context, caller, body),
    );
};
