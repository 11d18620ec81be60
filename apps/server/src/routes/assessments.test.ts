import {afterAll, beforeAll, describe, expect, it} from 'vitest';
import {answerEveryItem, takeTest} from '../testing/assessments';
import {startTestServer} from '../testing/test-server';

let server;
beforeAll(async () => {
    server = await startTestServer();
});
afterAll(() => server.close());

const open = (user, test = 'mbti', form = 'quick') => user.post('/tests/sessions', {test, form});
const answer = (user, id, index, option = 0) =>
    user.patch(`/tests/sessions/${id}`, {index, answer: option});
const finish = (user, id) => user.post(`/tests/sessions/${id}/finish`);

const answerItems = (user, test = 'mbti', form = 'quick') =>
    answerEveryItem(server, user.token, {test, form});
const takeQuick = (user, test = 'mbti') => takeTest(server, user.token, {test, form: 'quick'});

describe('a session', () => {
    it('gives items without their keys, and resumes with each answer counted once', async () => {
        const user = await server.newUser();
        const [first, twin] = await Promise.all([open(user), open(user)]);
        const {id, items} = first.body;
        expect(twin.body.id).toBe(id);
        expect(Object.keys(items[0])).toEqual(['text', 'options']);

        await answer(user, id, 0, 1);
        await answer(user, id, 1, 1);
        await answer(user, id, 1, 0);
        expect((await answer(user, id, 1, 0)).body).toEqual({answered: 2});
        expect((await open(user)).body.answers.slice(0, 3)).toEqual([1, 0, null]);
        expect((await user.get('/tests')).body.items[0]).toEqual({
            test: 'mbti',
            locked: false,
            unfinished: [{form: 'quick', answered: 2}],
        });
    });

    it.each([
        [12, 0, 'index'],
        [-1, 0, 'index'],
        [0, 2, 'answer'],
        [0, 0.5, 'answer'],
    ])('refuses item %d with option %d', async (index, option, field) => {
        const user = await server.newUser();
        const {status, body} = await answer(user, (await open(user)).body.id, index, option);
        expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
    });

    it('names the first unanswered item instead of finishing', async () => {
        const user = await server.newUser();
        const {id} = (await open(user)).body;
        await answer(user, id, 0);
        expect((await finish(user, id)).body.message).toBe('第 2 题还没有回答');
    });

    it('needs all ten self-ratings in the full Holland form, and none in the quick one', async () => {
        const user = await server.newUser({vip: true});
        const id = await answerItems(user, 'holland', 'full');
        for (let index = 180; index < 190; index++) {
            expect((await finish(user, id)).body.message).toContain('10 项能力自评');
            await answer(user, id, index);
        }
        expect((await finish(user, id)).status).toBe(200);
        expect((await takeQuick(user, 'holland')).resultType).toHaveLength(3);
    });

    it('is frozen once finished', async () => {
        const user = await server.newUser();
        const report = await takeQuick(user);
        expect((await answer(user, report.id, 0, 1)).status).toBe(409);
        expect((await finish(user, report.id)).body).toEqual(report);
        expect((await user.get(`/tests/reports/${report.id}`)).body).toEqual(report);
        expect((await user.get(`/programs/${report.programs[0].code}`)).status).toBe(200);
    });

    it('belongs to its owner alone', async () => {
        const [owner, other] = [await server.newUser(), await server.newUser()];
        const unfinished = await answerItems(owner, 'enneagram');
        const {id} = await takeQuick(owner);
        const replies = [
            await answer(other, unfinished, 0),
            await finish(other, unfinished),
            await finish(other, id),
            await other.get(`/tests/reports/${id}`),
            await other.post(`/tests/sessions/${id}/share`),
            await other.delete(`/tests/sessions/${id}/share`),
        ];
        expect(replies.map(reply => reply.status)).toEqual(Array(6).fill(404));
        expect((await other.get('/tests/reports')).body).toEqual({items: [], total: 0});
    });
});

describe('the free attempt', () => {
    it('covers both forms of one test, and no other test', async () => {
        const user = await server.newUser();
        await takeQuick(user);
        const replies = [
            await open(user),
            await open(user, 'mbti', 'full'),
            await open(user, 'holland'),
        ];
        expect(replies.map(reply => reply.status)).toEqual([402, 402, 200]);
    });

    it('yields one report when both forms finish at once, and keeps the other for VIP', async () => {
        const user = await server.newUser();
        const ids = [await answerItems(user), await answerItems(user, 'mbti', 'full')];
        const statuses = (await Promise.all(ids.map(id => finish(user, id)))).map(
            reply => reply.status,
        );
        expect([...statuses].sort()).toEqual([200, 402]);

        await server.grantVip(user.userId);
        server.advanceClock(1000);
        const waiting = ids[statuses.indexOf(402)];
        expect((await finish(user, waiting)).status).toBe(200);
        expect((await user.get('/tests/reports?pageSize=1')).body).toMatchObject({
            items: [{id: waiting}],
            total: 2,
        });
    });
});

describe('sharing', () => {
    const share = async () => {
        const owner = await server.newUser({profile: {name: '小林'}});
        const report = await takeQuick(owner);
        const url = `/tests/sessions/${report.id}/share`;
        return {owner, report, url, code: (await owner.post(url)).body.shareCode};
    };
    const read = async code => (await server.newUser()).post('/tests/shared', {code});

    it('shows the result and nothing else, however the code is typed', async () => {
        const {owner, report, url, code} = await share();
        const {id, finishedAt, shareCode, ...result} = report;
        expect((await owner.post(url)).body.shareCode).toBe(code);
        expect((await read(` ${code.toLowerCase().replace(/.{4}/g, '$& ')}`)).body).toEqual(result);
    });

    it('ends when the owner stops it or deletes the account', async () => {
        const [stopped, deleted] = [await share(), await share()];
        await stopped.owner.delete(stopped.url);
        await deleted.owner.delete('/account');
        expect((await read(stopped.code)).status).toBe(404);
        expect((await read(deleted.code)).status).toBe(404);
        expect((await stopped.owner.post(stopped.url)).body.shareCode).not.toBe(stopped.code);
    });

    it('stops answering an account that keeps guessing', async () => {
        const {code} = await share();
        const guesser = await server.newUser();
        await Promise.all(
            Array.from({length: 40}, () => guesser.post('/tests/shared', {code: 'A'.repeat(12)})),
        );
        expect((await guesser.post('/tests/shared', {code})).status).toBe(429);
    });
});
