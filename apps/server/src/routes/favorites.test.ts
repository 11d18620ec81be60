import {MAX_FAVORITES} from '@college-advisor/contract/favorites';
import {afterAll, describe, expect, it} from 'vitest';
import {writeFigures} from '../testing/figures';
import {startTestServer} from '../testing/test-server';

const server = await startTestServer();
afterAll(server.close);

const names = Array.from({length: MAX_FAVORITES + 1}, (_, index) => `第${index}学院`);
const institutions = Object.fromEntries(names.map(name => [name, {}]));
const ids = Object.values(await writeFigures(server, {institutions}));
const [a, b, c, d] = ids;

const addAll = async (user, path, chosen) => {
    for (const institutionId of chosen) {
        await user.post(path, {institutionId});
    }
};
const saved = async user =>
    (await user.get('/favorites')).body.items.map(({id, compared}) => [id, compared]);

describe('favorites', () => {
    it('lists each once, newest first, for its owner only', async () => {
        const [user, other] = [await server.newUser(), await server.newUser()];
        await addAll(user, '/favorites', [a, b, a]);
        await other.delete(`/favorites?institutionId=${a}`);
        expect(await saved(user)).toEqual([
            [b, false],
            [a, false],
        ]);
        expect(await saved(other)).toEqual([]);
    });

    it('refuses an unknown institution', async () => {
        const user = await server.newUser();
        expect((await user.post('/favorites', {institutionId: 'nowhere'})).status).toBe(404);
    });

    it('refuses one more than the limit, and keeps the rest', async () => {
        const user = await server.newUser();
        await addAll(user, '/favorites', ids.slice(1));
        expect((await user.post('/favorites', {institutionId: a})).body.message).toContain(
            '最多收藏',
        );
        expect((await user.post('/comparison', {institutionId: b})).body.total).toBe(MAX_FAVORITES);
    }, 30_000);
});

describe('the comparison', () => {
    it('saves three as favorites and refuses a fourth', async () => {
        const user = await server.newUser();
        await addAll(user, '/comparison', [a, b, c]);
        const fourth = await user.post('/comparison', {institutionId: d});
        expect([fourth.status, fourth.body.message]).toEqual([409, '请先移除一所']);
        expect((await user.post('/comparison', {institutionId: c})).status).toBe(200);
        expect(await saved(user)).toEqual([
            [c, true],
            [b, true],
            [a, true],
        ]);
    });

    it('holds three when six arrive at once', async () => {
        const user = await server.newUser();
        await Promise.all(ids.slice(0, 6).map(id => user.post('/comparison', {institutionId: id})));
        expect(await saved(user)).toHaveLength(3);
    });

    it('keeps the favorite on removal, and loses a removed favorite', async () => {
        const user = await server.newUser();
        await addAll(user, '/comparison', [a, b, c]);
        await user.delete(`/comparison?institutionId=${a}`);
        await user.delete(`/favorites?institutionId=${b}`);
        await addAll(user, '/favorites', [c]);
        expect(await saved(user)).toEqual([
            [c, true],
            [a, false],
        ]);
    });

    it('is shown side by side only to a VIP', async () => {
        const user = await server.newUser();
        await addAll(user, '/comparison', [a, b]);
        await addAll(user, '/favorites', [c]);
        expect((await user.get('/comparison')).status).toBe(402);
        await server.grantVip(user.userId);
        expect((await user.get('/comparison')).body.items.map(row => row.id)).toEqual([a, b]);
    });
});
