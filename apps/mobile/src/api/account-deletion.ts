import {api} from './base-api';

export const {useDeleteAccountMutation} = api.injectEndpoints({
    endpoints: build => ({
        deleteAccount: build.mutation<null, void>({
            query: () => ({url: '/account', method: 'DELETE'}),
        }),
    }),
});
