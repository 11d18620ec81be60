import {afterAll, describe, expect, it} from 'vitest';
import {institutionRatings} from '../services/ratings/institution-ratings';
import {loadCityOrder, loadPrestigeOrder} from '../services/ratings/orders';
import {RATED_STUDENT, writeRatings} from '../testing/ratings';
import {startTestServer} from '../testing/test-server';

const server = await startTestServer();
afterAll(server.close);
const user = await server.newUser({vip: true, profile: RATED_STUDENT});
const get = (query = {}, path = '/rankings') => user.get(`${path}?${new URLSearchParams(query)}`);
const table = async query => (await get(query)).body;
const column = ({items}, name) => items.map(item => item[name]);

const starter = {
    table: await table(),
    prestige: await loadPrestigeOrder(server.context, 'bachelor'),
    cities: await loadCityOrder(server.context),
};
const ids = await writeRatings(server);

describe('the built-in lists', () => {
    it('say that they are partial, and still order prestige and cities', () => {
        expect(starter.table.edition.partial).toBe(true);
        expect(starter.table.items[0].institutionName).toBe('清华大学');
        expect(starter.prestige.ranks.get(starter.table.items[0].institutionId).rank).toBe(1);
        expect(starter.cities.ranks.get('上海')).toEqual({rank: 1, tier: '一线'});
    });
});

describe('GET /rankings', () => {
    it('opens the newest main list, with changes where both ranks are exact', async () => {
        const body = await table();
        expect(body.edition).toMatchObject({
            year: 2026,
            list: '主榜',
            years: [2026, 2025, 2024],
            comparedWith: 2025,
            partial: false,
        });
        expect(column(body, 'rank')).toEqual(['1', '2', '10', '500+']);
        expect(column(body, 'change')).toEqual([0, 3, -2, null]);
    });

    it('shows no change across a split of the list, or a missing edition', async () => {
        const split = await table({year: 2025});
        expect(column(split, 'previousRank')).toEqual([null, null, null, null]);
        expect(split.edition.notes.join()).toContain('分到了新榜单');
        const gap = await table({ranking: 'QS'});
        expect(column(gap, 'rank')).toEqual(['=47', '201-250']);
        expect(gap.edition.comparedWith).toBeNull();
    });

    it('places 财1 at its reference rank', async () => {
        const body = await table({scope: '总榜'});
        expect(column(body, 'rank')).toEqual(['5', '财1', '8']);
        expect(column(body, 'overallRank')).toEqual([null, 6, null]);
    });

    it('filters and pages without renumbering', async () => {
        const body = await table({regions: 'yangtzeDelta', pageSize: 1, page: 2});
        expect(body).toMatchObject({total: 2, items: [{institutionName: '丙大学', rank: '10'}]});
        expect((await table({keyword: '丁'})).total).toBe(1);
        expect((await table({keyword: '%'})).total).toBe(0);
    });

    it('finds a subject by name or code', async () => {
        expect(column(await table({subject: '法学'}), 'institutionName')).toEqual(['甲大学']);
        expect(column(await table({subject: '0301'}), 'institutionName')).toEqual(['丙大学']);
        expect(
            (await get({ranking: '软科中国大学专业排名'}, '/rankings/lists')).body.items,
        ).toEqual([
            {name: '法学', field: '法学', size: 1},
            {name: '计算机科学与技术', field: '工学', size: 1},
        ]);
    });

    it('names a list that it does not hold', async () => {
        expect(await get({ranking: 'QS', year: 2026})).toMatchObject({
            status: 404,
            body: {message: '没有收录这份榜单：QS 2026'},
        });
        expect((await get({year: 'last'})).status).toBe(422);
    });

    it('offers a publisher that it has never heard of, last and neutrally', async () => {
        const {items} = (await get({}, '/rankings/sources')).body;
        expect(items.at(-1).shortName).toBe('某某排名');
        expect(items.at(-1).about[0]).toContain('以发布方的说明为准');
    });

    it("adds each institution's own chance, and hides the unlikely before paging", async () => {
        const shown = await table({reach: 'show'});
        expect(shown.items.map(({reach}) => [reach.basis, reach.chance.tier])).toEqual([
            ['institution', 'unlikely'],
            ['institution', 'safety'],
            ['institution', 'safety'],
            ['institution', 'safety'],
        ]);
        expect(await table({reach: 'likely', pageSize: 1})).toMatchObject({
            total: 3,
            items: [{institutionName: '乙大学'}],
            reach: {hidden: 1, standing: {rank: 12_000}},
        });
    });

    it("uses the program's own line on a program ranking", async () => {
        const {items} = await table({subject: '080901', reach: 'show'});
        expect(items[0].reach.chance).toMatchObject({
            programName: '计算机科学与技术',
            tier: 'unlikely',
        });
    });
});

describe("an institution's rankings", () => {
    it('hold one rank an edition, and never pass 财1 off as first', async () => {
        const {rankings} = await institutionRatings(server.context, ids['己财经大学']);
        expect(rankings).toMatchObject([
            {year: 2025, rank: '财1', nationalRank: 6},
            {year: 2024, rank: '6', nationalRank: null},
        ]);
        expect(rankings[0].scale).not.toBe(rankings[1].scale);
    });

    it('order prestige by the edition that places every kind', async () => {
        const {year, ranks} = await loadPrestigeOrder(server.context, 'bachelor');
        expect([year, ranks.get(ids['己财经大学']).rank]).toEqual([2025, 6]);
        expect(await loadPrestigeOrder(server.context, 'junior')).toBeNull();
    });
});
