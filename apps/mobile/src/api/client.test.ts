import {once} from 'node:events';
import {createServer} from 'node:http';
import {accountSchema} from '@college-advisor/contract/account';
import {z} from 'zod';
import {selectAccount} from '../app/slices/account';
import {createStore, eraseDevice} from '../app/store';
import {loadCredentials, saveCredentials} from '../storage/credentials';
import {readOfflineCopy} from '../storage/offline-copies';
import {loadSlices} from '../storage/saved-slices';
import {setUpApp} from '../testing/app';
import {accountApi} from './account';
import {api, offlineCopyTime} from './base-api';
import {createClient} from './client';

const app = setUpApp();

const {endpoints} = api.injectEndpoints({
    endpoints: build => ({anyRequest: build.mutation({query: request => request})}),
});
const ACCOUNT = {url: '/account', schema: accountSchema};

const connect = (serverUrl = app.serverUrl, timeout) => {
    const store = createStore(createClient(serverUrl, timeout), {});
    return {...store, send: request => store.dispatch(endpoints.anyRequest.initiate(request))};
};

/** A server of the test's own, for what the real one never does. */
const withFakeServer = async (respond, check) => {
    const server = createServer(respond);
    await once(server.listen(0, '127.0.0.1'), 'listening');
    await saveCredentials({deviceSecret: 'secret', token: 'token'});
    try {
        await check(`http://127.0.0.1:${server.address().port}`);
    } finally {
        server.closeAllConnections();
        server.close();
    }
};

test('a first launch makes one account from a random secret, and keeps it', async () => {
    const {send} = connect();
    const [first, second] = await Promise.all([send(ACCOUNT), send(ACCOUNT)]);
    expect(second.data.userId).toBe(first.data.userId);
    expect((await connect().send(ACCOUNT)).data.userId).toBe(first.data.userId);
    expect((await loadCredentials()).deviceSecret).toMatch(/^[0-9a-f]{64}$/);
});

test('a 401 signs in again, to the same account and its VIP', async () => {
    const user = await app.server.newUser({vip: true});
    await saveCredentials({deviceSecret: user.deviceSecret, token: 'expired'});
    expect((await connect().send(ACCOUNT)).data).toMatchObject({userId: user.userId, vip: true});
});

test('calls refused together share one sign-in, and are retried only once', async () => {
    const seen = [];
    const refuse = ({url}, response) => {
        seen.push(url);
        const signIn = url === '/auth/anonymous';
        response.writeHead(signIn ? 200 : 401, {'content-type': 'application/json'});
        response.end(
            JSON.stringify(
                signIn
                    ? {userId: 'u', token: 'new'}
                    : {code: 'unauthorized', message: '登录已失效'},
            ),
        );
    };
    await withFakeServer(refuse, async address => {
        const {send} = connect(address);
        const results = await Promise.all([send(ACCOUNT), send(ACCOUNT), send(ACCOUNT)]);
        expect(results.map(({error}) => error.code)).toEqual(Array(3).fill('unauthorized'));
    });
    expect(seen.sort()).toEqual([...Array(6).fill('/account'), '/auth/anonymous']);
});

test('a 422 gives the message of each field', async () => {
    const body = {
        name: '小禾',
        province: '41',
        track: 'physics',
        scoreMode: 'estimate',
        estScore: 751,
    };
    const {error} = await connect().send({url: '/profile', method: 'PUT', body});
    expect(error).toMatchObject({code: 'invalid', fields: {estScore: '河南满分为 750 分'}});
});

test('lists go as repeated keys', async () => {
    const schema = z.object({items: z.array(z.object({province: z.string()}))});
    const params = {provinces: ['41', '42']};
    const {data} = await connect().send({url: '/institutions/cities', params, schema});
    expect(new Set(data.items.map(({province}) => province))).toEqual(new Set(['41', '42']));
});

test.each([
    ['timeout', () => {}],
    ['unavailable', (_request, response) => response.writeHead(502).end('<h1>Bad Gateway</h1>')],
    ['badReply', (_request, response) => response.end('<h1>Sign in to this Wi-Fi</h1>')],
    ['offline', request => request.socket.destroy()],
])('reports %s', (code, respond) =>
    withFakeServer(respond, async address => {
        const {send} = connect(address, code === 'timeout' ? 50 : undefined);
        expect((await send(ACCOUNT)).error.code).toBe(code);
    }),
);

test('only an endpoint that asked for a copy is answered from it, with its age', async () => {
    const {send} = connect();
    const fresh = await send({...ACCOUNT, offline: true});
    expect(offlineCopyTime(fresh.data)).toBeUndefined();

    await app.setOffline(true);
    const copy = await send({...ACCOUNT, offline: true});
    expect(copy.data).toMatchObject(fresh.data);
    expect(offlineCopyTime(copy.data)).toMatch(/^2027-01-06T12:/);
    expect((await send(ACCOUNT)).error).toEqual({code: 'offline', message: '需要联网'});
});

test('erasing the device forgets the secret, the slices and the copies', async () => {
    const {dispatch, getState, send} = connect();
    const before = await dispatch(accountApi.endpoints.account.initiate()).unwrap();
    await send({...ACCOUNT, offline: true});
    expect(await loadSlices()).toHaveProperty('account');

    await dispatch(eraseDevice());
    expect(selectAccount(getState())).toBeNull();
    expect(await loadSlices()).toEqual({});
    expect(await readOfflineCopy('/account', accountSchema)).toBeUndefined();
    expect((await send(ACCOUNT)).data.userId).not.toBe(before.userId);
});
