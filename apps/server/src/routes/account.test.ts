import {afterAll, describe, expect, it} from 'vitest';
import {startTestServer} from '../testing/test-server';

const DAY = 86_400_000;
const server = await startTestServer();
afterAll(server.close);

const signIn = async body => (await server.callerWith().post('/auth/anonymous', body)).body;

describe('anonymous sign-in', () => {
    it('opens the same account, with its VIP, after the token has expired', async () => {
        const deviceSecret = 'a-secret-kept-on-one-phone';
        const first = await signIn({deviceSecret});
        await server.grantVip(first.userId, 1000);
        server.advanceClock(731 * DAY);
        expect((await server.callerWith(first.token).get('/account')).status).toBe(401);

        const second = await signIn({deviceSecret});
        const {body} = await server.callerWith(second.token).get('/account');
        expect(body).toMatchObject({userId: first.userId, vip: true, level: 'vip'});
    });

    it('makes one account from simultaneous first launches', async () => {
        const deviceSecret = 'another-secret-on-one-phone';
        const sessions = await Promise.all([1, 2, 3, 4, 5].map(() => signIn({deviceSecret})));
        expect(new Set(sessions.map(({userId}) => userId)).size).toBe(1);
    });

    it('makes a new account each time there is no secret', async () => {
        expect((await signIn({})).userId).not.toBe((await signIn(undefined)).userId);
    });

    it('stores neither the secret nor the token', async () => {
        const deviceSecret = 'a-third-secret-on-one-phone';
        const {token, userId} = await signIn({deviceSecret});
        const {db} = server.context;
        const stored = JSON.stringify([
            await db.selectFrom('users').selectAll().execute(),
            await db.selectFrom('tokens').selectAll().execute(),
        ]);
        expect(stored).toContain(userId);
        expect(stored).not.toContain(deviceSecret);
        expect(stored).not.toContain(token);
    });
});
