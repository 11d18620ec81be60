import {readFileSync} from 'node:fs';
import {MAX_SAVED_EVALUATIONS} from '@college-advisor/contract/evaluation';
import {afterAll, describe, expect, it} from 'vitest';
import {insertRows} from '../repositories/insert-rows';
import {writeFigures} from '../testing/figures';
import {linesWithChances, listWorkbench} from '../testing/lists';
import {startTestServer, TEST_PROFILE} from '../testing/test-server';

const DAY_MS = 86_400_000;
const server = await startTestServer({demo: false});
afterAll(server.close);

const {student, numbered} = await listWorkbench(server, {
    lines: linesWithChances('半', [0.5, 0.5]),
});
const slots = await Promise.all(numbered('半', 2));
const newVip = () => server.newUser({vip: true, profile: student});
const evaluate = (user, extras = {}) =>
    user.post('/evaluations', {batch: 'bachelor', slots, ...extras});
const storedRow = (userId, sequence, json) => ({
    id: `${userId}-${sequence}`,
    userId,
    sequence,
    title: '旧报告',
    digest: json,
    report: json,
});

describe('saved evaluations', () => {
    it('lists newest first, even within one millisecond, and pages', async () => {
        const user = await newVip();
        for (const title of ['一', '二', '三']) {
            await evaluate(user, {title});
        }
        const {body} = await user.get('/evaluations?pageSize=2');
        expect([body.total, body.items.map(({title}) => title)]).toEqual([3, ['三', '二']]);
    });

    it('stays frozen, and a new evaluation shows what changed', async () => {
        const user = await newVip();
        const {body: made} = await evaluate(user);
        await user.put('/profile', {...TEST_PROFILE, ...student, rank: 11_000});
        await writeFigures(server, {lines: [{institution: '新来大学', minRank: 5_000}]});
        expect((await user.get(`/evaluations/${made.id}`)).body).toEqual(made);

        const {body: again} = await evaluate(user, {basedOn: made.id});
        expect(again.previous).toMatchObject({
            overall: 0.75,
            dataChanged: true,
            student: {rank: 12_000},
        });
        expect(again.slots[0].previous).toEqual({probability: 0.5});
        expect(again.slots[0].probability).toBeGreaterThan(0.7);
    });

    it('saves a retried request once, also when the tries overlap', async () => {
        const user = await newVip();
        const tries = await Promise.all([1, 2, 3].map(() => evaluate(user, {requestId: 'once'})));
        tries.push(await evaluate(user, {requestId: 'once'}));
        expect(new Set(tries.map(({body}) => body.id)).size).toBe(1);
        expect((await user.get('/evaluations')).body.total).toBe(1);
        expect((await evaluate(user, {requestId: 'once', slots: [slots[0]]})).status).toBe(409);
    });

    it('is hidden from everyone but its owner', async () => {
        const [owner, other] = [await newVip(), await newVip()];
        const {body} = await evaluate(owner, {requestId: 'mine'});
        const url = `/evaluations/${body.id}`;
        const replies = [
            await other.get(url),
            await other.patch(url, {title: '偷改'}),
            await other.delete(url),
        ];
        expect(replies.map(({status}) => status)).toEqual([404, 404, 404]);
        const {body: theirs} = await evaluate(other, {basedOn: body.id, requestId: 'mine'});
        expect([theirs.previous, theirs.id === body.id]).toEqual([null, false]);
        expect((await owner.get(url)).body).toEqual(body);
    });

    it('can be read, renamed and deleted after VIP lapses', async () => {
        const user = await newVip();
        await server.grantVip(user.userId, 1);
        const {body} = await evaluate(user);
        const url = `/evaluations/${body.id}`;
        server.advanceClock(2 * DAY_MS);
        expect((await evaluate(user)).status).toBe(402);
        expect((await user.patch(url, {title: ' 定稿 '})).body).toEqual({...body, title: '定稿'});
        expect((await user.get('/evaluations')).body.items[0].title).toBe('定稿');
        expect((await user.delete(url)).status).toBe(200);
        expect((await user.get(url)).status).toBe(404);
    });

    it('refuses to save past the limit, and drops nothing', async () => {
        const user = await newVip();
        const rows = Array.from({length: MAX_SAVED_EVALUATIONS}, (_, n) =>
            storedRow(user.userId, n + 1, '{}'),
        );
        await insertRows(server.context.db, 'evaluations', rows);
        const {status, body} = await evaluate(user);
        expect([status, body.message]).toEqual([409, '最多保存 2000 份评估，请先删除一些历史记录']);
        await user.delete(`/evaluations/${rows[0].id}`);
        expect((await evaluate(user)).status).toBe(200);
    });

    // Never regenerate the fixture: it stands for reports that users already have.
    it('still opens a report stored in format 1', async () => {
        const json = readFileSync(
            new URL('../testing/report-format-1.json', import.meta.url),
            'utf8',
        );
        const user = await server.newUser();
        const row = storedRow(user.userId, 1, json);
        await insertRows(server.context.db, 'evaluations', [row]);
        const {body} = await user.get(`/evaluations/${row.id}`);
        expect(body).toMatchObject({...JSON.parse(json), title: '旧报告'});
        expect((await user.get('/evaluations')).body.items[0].headline).toBe(body.headline);
    });
});
