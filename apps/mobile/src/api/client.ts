import {sessionSchema} from '@college-advisor/contract/account';
import axios, {isAxiosError, type AxiosRequestConfig} from 'axios';
import {loadCredentials, saveCredentials, type Credentials} from '../storage/credentials';

const TIMEOUT_MS = 15_000;

/** The app's one HTTP client. It signs in on first use, and once more when a token is refused. */
export const createClient = (serverUrl: string, timeout = TIMEOUT_MS) => {
    const http = axios.create({
        baseURL: serverUrl,
        timeout,
        proxy: false,
        // Lists go as `badges=985&badges=211`.
        paramsSerializer: {indexes: null},
        transitional: {clarifyTimeoutError: true},
    });
    let credentials: Promise<Credentials> | undefined;
    let signingIn: Promise<string> | undefined;

    const currentCredentials = () =>
        (credentials ??= loadCredentials().catch(failure => {
            credentials = undefined;
            throw failure;
        }));

    const signIn = async (deviceSecret: string) => {
        const reply = await http.post('/auth/anonymous', {deviceSecret});
        const signedIn = {deviceSecret, token: sessionSchema.parse(reply.data).token};
        credentials = Promise.resolve(signedIn);
        await saveCredentials(signedIn);
        return signedIn.token;
    };

    /** A token other than the refused one. Calls that need one at the same time share a sign-in. */
    const usableToken = async (refused?: string) => {
        const {deviceSecret, token} = await currentCredentials();
        if (token && token !== refused) {
            return token;
        }
        return (signingIn ??= signIn(deviceSecret).finally(() => {
            signingIn = undefined;
        }));
    };

    const sendWith = async (token: string, request: AxiosRequestConfig): Promise<unknown> =>
        (await http.request({...request, headers: {Authorization: `Bearer ${token}`}})).data;

    return {
        send: async (request: AxiosRequestConfig) => {
            const token = await usableToken();
            try {
                return await sendWith(token, request);
            } catch (failure) {
                if (isAxiosError(failure) && failure.response?.status === 401) {
                    return sendWith(await usableToken(token), request);
                }
                throw failure;
            }
        },
        isReachable: () =>
            http.get('/health').then(
                () => true,
                () => false,
            ),
        forgetCredentials: () => {
            credentials = undefined;
        },
    };
};

export type Client = ReturnType<typeof createClient>;
