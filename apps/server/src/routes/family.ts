import {familySchema, inviteSchema, joinRequestSchema} from '@college-advisor/contract/family';
import {idParamsSchema} from '@college-advisor/contract/inputs';
import {createInvite, joinFamily, readFamily, removeMember} from '../services/accounts/family';
import type {Routes} from './api';

export const familyRoutes: Routes = (api, context) => {
    const response = {200: familySchema};
    api.get('/family', {schema: {response}}, ({caller}) => readFamily(context, caller));
    api.post('/family/qr', {schema: {response: {200: inviteSchema}}}, ({caller}) =>
        createInvite(context, caller),
    );
    api.post('/family/join', {schema: {body: joinRequestSchema, response}}, ({caller, body}) =>
        joinFamily(context, caller, body.code),
    );
    api.delete(
        '/family/members/:id',
        {schema: {params: idParamsSchema, response}},
        ({caller, params}) => removeMember(context, caller, params.id),
    );
};
