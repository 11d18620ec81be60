import {afterAll, describe, expect, it} from 'vitest';
import {startTestServer} from './testing/test-server';

const server = await startTestServer({rateLimit: 20, signInLimit: 10});
afterAll(server.close);

const inject = async ({headers = {}, ...request}) => {
    const {token} = await server.newUser();
    return server.app.inject({
        ...request,
        headers: {authorization: `Bearer ${token}`, 'content-type': 'application/json', ...headers},
    });
};

describe('the HTTP layer', () => {
    it.each([
        ['{"name":', 400, 'badRequest'],
        [JSON.stringify({name: 'x'.repeat(70_000)}), 413, 'tooLarge'],
        ['['.repeat(30_000) + ']'.repeat(30_000), 422, 'invalid'],
    ])('refuses unusable body %#', async (payload, status, code) => {
        const reply = await inject({method: 'PUT', url: '/profile', payload});
        expect([reply.statusCode, reply.json().code]).toEqual([status, code]);
    });

    it.each(['application/json', 'application/x-www-form-urlencoded'])(
        'takes an empty body labelled %s',
        async type => {
            expect(
                (await inject({method: 'DELETE', url: '/account', headers: {'content-type': type}}))
                    .statusCode,
            ).toBe(204);
        },
    );

    it('compresses a catalogue read, and answers 304 when it has not changed', async () => {
        const first = await inject({url: '/institutions', headers: {'accept-encoding': 'gzip'}});
        expect(first.headers).toMatchObject({
            'content-encoding': 'gzip',
            'cache-control': 'private, no-cache',
        });
        const again = await inject({
            url: '/institutions',
            headers: {'if-none-match': first.headers.etag},
        });
        expect(again.statusCode).toBe(304);
    });

    it('limits each account on its own, and keeps personal replies out of caches', async () => {
        const [busy, other] = [await server.newUser(), await server.newUser()];
        const replies = await Promise.all(Array.from({length: 21}, () => busy.get('/account')));
        expect(replies.filter(({status}) => status === 429)).toHaveLength(1);
        expect(await other.get('/account')).toMatchObject({
            status: 200,
            headers: {'cache-control': 'no-store'},
        });
    });

    it('limits sign-ins by address', async () => {
        const signIn = remoteAddress =>
            server.app.inject({method: 'POST', url: '/auth/anonymous', remoteAddress});
        const replies = await Promise.all(Array.from({length: 11}, () => signIn('127.0.0.2')));
        expect(replies.filter(({statusCode}) => statusCode === 429)).toHaveLength(1);
        expect((await signIn('127.0.0.3')).statusCode).toBe(200);
    });

    it('describes its routes in OpenAPI', async () => {
        const {body} = await server.callerWith().get('/docs/json');
        expect(body.paths['/profile'].put.security).toEqual([{bearer: []}]);
        expect(body.paths['/auth/anonymous'].post.security).toEqual([]);
    });
});
