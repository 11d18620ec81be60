import {
    familySchema,
    inviteSchema,
    type Family,
    type Invite,
} from '@college-advisor/contract/family';
import {api} from './base-api';

const familyApi = api.enhanceEndpoints({addTagTypes: ['Family']}).injectEndpoints({
    endpoints: build => ({
        family: build.query<Family, void>({
            query: () => ({url: '/family', schema: familySchema}),
            providesTags: ['Family'],
        }),
        createInvite: build.mutation<Invite, void>({
            query: () => ({url: '/family/qr', method: 'POST', schema: inviteSchema}),
        }),
        joinFamily: build.mutation<null, {code: string}>({
            query: body => ({url: '/family/join', method: 'POST', body}),
            invalidatesTags: ['Family', 'Account'],
        }),
        removeFamilyMember: build.mutation<null, string>({
            query: userId => ({
                url: `/family/members/${encodeURIComponent(userId)}`,
                method: 'DELETE',
            }),
            invalidatesTags: ['Family', 'Account'],
        }),
    }),
});

export const {
    useFamilyQuery,
    useCreateInviteMutation,
    useJoinFamilyMutation,
    useRemoveFamilyMemberMutation,
} = familyApi;
