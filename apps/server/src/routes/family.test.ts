import {afterAll, describe, expect, it} from 'vitest';
import {startTestServer} from '../testing/test-server';

const MINUTE = 60_000;
const server = await startTestServer();
afterAll(server.close);

const openFamily = async (days = 365) => {
    const owner = await server.newUser({profile: {name: '家长'}});
    await server.grantVip(owner.userId, days);
    const {code} = (await owner.post('/family/qr')).body;
    return {owner, join: user => user.post('/family/join', {code})};
};
const isVip = async user => (await user.get('/account')).body.vip;

describe('family sharing', () => {
    it("gives a member VIP for as long as the owner's lasts, and none of the owner's data", async () => {
        const {owner, join} = await openFamily(1);
        const member = await server.newUser();
        expect(JSON.stringify((await join(member)).body)).not.toContain(owner.userId);
        expect((await member.get('/account')).body).toMatchObject({
            vipSource: 'family',
            profile: null,
        });
        server.advanceClock(24 * 60 * MINUTE);
        expect(await isVip(member)).toBe(false);
    });

    it('accepts a code for ten minutes', async () => {
        const {join} = await openFamily();
        server.advanceClock(10 * MINUTE - 1);
        expect((await join(await server.newUser())).status).toBe(200);
        server.advanceClock(1);
        expect((await join(await server.newUser())).body.code).toBe('expired');
    });

    it('admits three of five simultaneous joins', async () => {
        const {owner, join} = await openFamily();
        const users = await Promise.all(Array.from({length: 5}, () => server.newUser()));
        const replies = await Promise.all(users.map(join));
        expect(replies.map(({status}) => status).sort()).toEqual([200, 200, 200, 409, 409]);
        expect((await owner.get('/family')).body.members).toHaveLength(3);
    });

    it('lets neither a free user nor a member invite anyone', async () => {
        const {join} = await openFamily();
        const user = await server.newUser();
        expect((await user.post('/family/qr')).status).toBe(402);
        await join(user);
        expect((await user.post('/family/qr')).status).toBe(403);
    });

    it('takes one place for a repeated join, and refuses a second family or the owner', async () => {
        const [first, second] = [await openFamily(), await openFamily()];
        const member = await server.newUser();
        await first.join(member);
        expect((await first.join(member)).status).toBe(200);
        expect((await first.owner.get('/family')).body.members).toHaveLength(1);
        expect((await second.join(member)).status).toBe(409);
        expect((await first.join(first.owner)).status).toBe(422);
    });

    it('lets a member leave and come back, but not after being removed', async () => {
        const {owner, join} = await openFamily();
        const member = await server.newUser();
        await join(member);
        await member.delete(`/family/members/${member.userId}`);
        expect(await isVip(member)).toBe(false);
        expect((await join(member)).status).toBe(200);
        await owner.delete(`/family/members/${member.userId}`);
        expect(await isVip(member)).toBe(false);
        expect((await join(member)).status).toBe(422);
    });

    it("ends with the owner's account", async () => {
        const {owner, join} = await openFamily();
        const member = await server.newUser();
        await join(member);
        await owner.delete('/account');
        expect(await isVip(member)).toBe(false);
        expect((await member.get('/family')).body.joinedAt).toBeNull();
    });
});
