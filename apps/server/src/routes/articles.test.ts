import {articleSchema} from '@college-advisor/contract/articles';
import {afterEach, beforeEach, expect, test} from 'vitest';
import {STARTER_ARTICLES} from '../../starter/articles/reading-order';
import {articleStatuses, publishArticles, withdrawArticles} from '../services/articles/publishing';
import {installStarterArticles} from '../services/articles/starter-articles';
import {startTestServer, TEST_START} from '../testing/test-server';

const DAY = 86_400_000;
const notice = {
    id: '志愿填报时间',
    category: 'news',
    title: '填报时间',
    summary: null,
    body: '正文',
};
const noticeUrl = `/articles/${encodeURIComponent(notice.id)}`;

let server;
let user;
beforeEach(async () => {
    server = await startTestServer();
    user = await server.newUser();
});
afterEach(() => server.close());

const ids = async (query = '') =>
    (await user.get(`/articles${query}`)).body.items.map(({id}) => id);

test('lists the starter in reading order, by page and by category, without bodies', async () => {
    expect(await ids()).toEqual(STARTER_ARTICLES.map(({id}) => id));
    expect(await ids('?category=program')).toEqual(['reading-a-program', 'similar-programs']);
    const {body} = await user.get('/articles?page=2&pageSize=3');
    expect(body.total).toBe(STARTER_ARTICLES.length);
    expect(body.items[0].id).toBe(STARTER_ARTICLES[3].id);
    expect(body.items[0]).not.toHaveProperty('body');
    expect((await user.get('/articles?category=gossip')).status).toBe(422);
});

test('serves every starter article whole', async () => {
    for (const article of STARTER_ARTICLES) {
        expect(articleSchema.parse((await user.get(`/articles/${article.id}`)).body)).toMatchObject(
            article,
        );
    }
});

test('a replacement keeps its date', async () => {
    await publishArticles(server.context, [notice]);
    server.advanceClock(DAY);
    const results = await publishArticles(server.context, [{...notice, body: '更正'}]);
    expect(results).toMatchObject([{replaced: true}]);
    expect((await user.get(noticeUrl)).body).toMatchObject({body: '更正', publishedAt: TEST_START});
});

test('an article dated in the future appears on its day', async () => {
    await publishArticles(server.context, [{...notice, publishedAt: '2027-01-07T00:00:00.000Z'}]);
    expect((await user.get(noticeUrl)).status).toBe(404);
    expect((await articleStatuses(server.context))[0].status).toBe('scheduled');
    server.advanceClock(DAY);
    expect((await ids())[0]).toBe(notice.id);
});

test('a withdrawn starter article stays withdrawn after a restart, until it is imported', async () => {
    const [article] = STARTER_ARTICLES;
    await withdrawArticles(server.context, [article.id]);
    await installStarterArticles(server.context);
    expect(await ids()).not.toContain(article.id);
    expect((await user.get(`/articles/${article.id}`)).status).toBe(404);
    await publishArticles(server.context, [article]);
    expect(await ids()).toContain(article.id);
});

test('one unknown id withdraws nothing', async () => {
    await expect(withdrawArticles(server.context, ['parallel-filing', 'typo'])).rejects.toThrow(
        'typo',
    );
    expect(await ids()).toContain('parallel-filing');
});
