import {afterAll, describe, expect, it} from 'vitest';
import {startTestServer, TEST_PROFILE} from '../testing/test-server';

const server = await startTestServer();
afterAll(server.close);

const save = (user, changes) => user.put('/profile', {...TEST_PROFILE, ...changes});

describe('PUT /profile', () => {
    it.each([
        [{estScore: 751}, 'estScore', '河南满分为 750 分'],
        [
            {province: '31', track: 'comprehensive', realScore: 661},
            'realScore',
            '上海满分为 660 分',
        ],
        [{estScore: -1}, 'estScore', '分数不能小于 0'],
        [{rank: 0}, 'rank', '位次不能小于 1'],
        [{name: '  '}, 'name', '请输入称呼'],
        [{province: '37'}, 'track', '山东 2027 年的科类为：综合'],
        [{electives: ['physics', 'biology']}, 'electives', '请选择 3 门选考科目，或全部留空'],
    ])('names the field for %j', async (changes, field, message) => {
        const {status, body} = await save(await server.newUser(), changes);
        expect(status).toBe(422);
        expect(body.fields).toEqual({[field]: message});
    });

    it('allows a free user one edit of the estimate', async () => {
        const user = await server.newUser({profile: {estScore: 580}});
        expect((await save(user, {estScore: 590})).body.estEditsUsed).toBe(1);
        expect((await save(user, {estScore: 590, name: '改名'})).status).toBe(200);
        expect((await save(user, {estScore: 600})).status).toBe(402);
        expect((await save(user, {estScore: 590, rank: 30000})).status).toBe(402);
        expect((await user.get('/account')).body.profile.estScore).toBe(590);
    });

    it('counts an estimate that was cleared or carried over from real mode', async () => {
        const user = await server.newUser({profile: {estScore: 580}});
        await save(user, {estScore: 590});
        expect((await save(user, {})).status).toBe(200);
        expect((await save(user, {estScore: 600})).status).toBe(402);
        expect((await save(user, {scoreMode: 'real', rank: 9000})).status).toBe(200);
        expect((await save(user, {scoreMode: 'estimate', rank: 9000})).status).toBe(402);
    });

    it('sets no limit for a VIP', async () => {
        const user = await server.newUser({vip: true, profile: {estScore: 580}});
        for (const estScore of [590, 600, 610]) {
            expect((await save(user, {estScore})).body).toMatchObject({estScore, estEditsUsed: 0});
        }
    });
});
