import {TIERS} from '@college-advisor/contract/enums';
import {afterAll, describe, expect, it} from 'vitest';
import {evenTable, writeFigures} from '../testing/figures';
import {codesOf, namesIn, predictFor, rowsOf} from '../testing/predictions';
import {startTestServer} from '../testing/test-server';

const server = await startTestServer();
afterAll(server.close);

const SAFE = ['甲', '乙', '丙', '丁', '戊'].map(name => `${name}大学`);
const ids = await writeFigures(server, {
    tables: {2026: evenTable()},
    batchLines: {2026: {本科批: 427, 专科批: 185}},
    institutions: {
        甲大学: {province: '41', city: '郑州', ownership: 'public'},
        乙大学: {province: '31', city: '上海', ownership: 'public', badges: '["211"]'},
        丙大学: {province: '32', city: '南京', ownership: 'private'},
    },
    lines: [
        ...SAFE.map((institution, at) => ({institution, minRank: 20_000 + at * 1000})),
        {institution: '难考大学', minRank: 3000},
        {institution: '甲大学', programName: '法学', minRank: 12_000},
        {institution: '甲大学', programName: '法学(中外合作办学)', minRank: 30_000},
        {institution: '乙大学', programName: '工科试验班', minRank: 12_100, years: [2025]},
        {institution: '乙大学', programName: '护理学', minRank: 12_200, years: [2023, 2022]},
    ],
});
const vip = await server.newUser({vip: true, profile: {scoreMode: 'real', rank: 12_000}});
const free = await server.newUser({profile: {estScore: 581}});

describe('POST /predict', () => {
    it('gives every total, and first pages of all tiers but the unlikely one', async () => {
        const {body} = await predictFor(vip, {pageSize: 2});
        expect(body).toMatchObject({rank: 12_000, sample: false, limited: false});
        expect(body.tiers.map(({tier}) => tier)).toEqual(TIERS);
        expect(body.tiers[0].total).toBe(5);
        expect(namesIn(body, 'safety')).toEqual(['甲大学', '乙大学']);
        expect(body.tiers.at(-1)).toMatchObject({total: 1, items: []});
    });

    it('pages through one tier', async () => {
        const {body} = await predictFor(vip, {tier: 'safety', page: 3, pageSize: 2});
        expect(body.tiers).toMatchObject([{total: 5, items: [{institutionName: '戊大学'}]}]);
        const unlikely = await predictFor(vip, {tier: 'unlikely'});
        expect(namesIn(unlikely.body, 'unlikely')).toEqual(['难考大学']);
    });

    it('marks a single year and a program that the latest year lacks', async () => {
        const rows = rowsOf((await predictFor(vip, {view: 'programs'})).body);
        expect(rows.filter(row => row.institutionName === '乙大学')).toMatchObject([
            {programName: '工科试验班', tier: 'reach', insufficientData: true, flags: []},
            {programName: '护理学', insufficientData: false, flags: ['absentLatestYear']},
        ]);
    });

    it('lists special admission types only on request', async () => {
        const plain = await predictFor(vip, {view: 'programs'});
        expect(plain.body.tiers[0].total).toBe(0);
        const filters = {admissionTypes: ['jointVenture']};
        const {body} = await predictFor(vip, {view: 'programs', filters});
        expect(body.tiers[0].items).toMatchObject([{label: '中外合作', institutionName: '甲大学'}]);
    });

    it('gives each line a code of its own, which a later import keeps', async () => {
        const request = {view: 'programs', filters: {admissionTypes: ['jointVenture']}};
        const codes = async () =>
            Object.fromEntries(
                rowsOf((await predictFor(vip, request)).body).map(row => [
                    row.programName,
                    row.programCode,
                ]),
            );
        const before = await codes();
        expect(before.法学).toMatch(/^030101/);
        expect(new Set(Object.values(before)).size).toBe(4);
        await writeFigures(server, {
            lines: [{institution: '乙大学', programName: '哲学', minRank: 12_300}],
        });
        expect(await codes()).toEqual({...before, 哲学: expect.any(String)});
    });

    it.each([
        [{regions: ['yangtzeDelta']}, ['乙大学', '丙大学']],
        [{cities: ['郑州市']}, ['甲大学']],
        [{badges: ['211']}, ['乙大学']],
        [{ownerships: ['private']}, ['丙大学']],
        [{keyword: '丁'}, ['丁大学']],
        [{program: '试验'}, ['乙大学']],
        [{program: '试验', provinces: ['41']}, []],
    ])('filters by %j', async (filters, names) => {
        const {body} = await predictFor(vip, {filters});
        expect(namesIn(body, 'safety')).toEqual(names);
        expect(body.tiers[0].total).toBe(names.length);
    });

    it('shows what ten points either way would change in an estimate', async () => {
        const {body} = await predictFor(free);
        expect(body.standing).toMatchObject({score: 581, rank: 12_000, rankYear: 2026});
        expect(body.whatIf).toEqual([
            {points: -10, rank: 13_000, totals: [4, 1, 0, 0, 0, 0, 1]},
            {points: 10, rank: 11_000, totals: [5, 0, 0, 0, 0, 0, 1]},
        ]);
        expect((await predictFor(vip)).body.whatIf).toEqual([]);
    });

    it('says so when a batch has no records', async () => {
        const {body} = await predictFor(vip, {batch: 'junior'});
        expect(codesOf(body)).toContain('noData');
        expect(rowsOf(body)).toEqual([]);
    });

    it('asks for a profile, then for a score', async () => {
        expect((await predictFor(await server.newUser())).body.code).toBe('profileRequired');
        const {status, body} = await predictFor(await server.newUser({profile: {}}));
        expect([status, body.code]).toEqual([422, 'rankRequired']);
    });
});

describe('a free prediction', () => {
    it('holds the true count and the first three rows', async () => {
        const {body} = await predictFor(free, {pageSize: 200});
        expect(body.limited).toBe(true);
        expect(body.tiers[0].total).toBe(5);
        expect(namesIn(body, 'safety')).toEqual(SAFE.slice(0, 3));
    });

    it('shows no further row through paging', async () => {
        const pages = [1, 2, 3, 4, 5].map(page =>
            predictFor(free, {tier: 'safety', page, pageSize: 1}),
        );
        const names = (await Promise.all(pages)).flatMap(({body}) => namesIn(body, 'safety'));
        expect(names).toEqual(SAFE.slice(0, 3));
    });

    it('keeps filters, real scores and the analysis for VIPs', async () => {
        const real = await server.newUser({profile: {scoreMode: 'real', rank: 12_000}});
        expect((await predictFor(free, {filters: {keyword: '戊'}})).status).toBe(402);
        expect((await predictFor(free, {filters: {keyword: '', badges: []}})).status).toBe(200);
        expect((await predictFor(real)).status).toBe(402);
        expect((await free.get(`/analysis?institutionId=${ids.甲大学}`)).status).toBe(402);
    });
});

describe('GET /analysis', () => {
    it("opens on the institution's line, with its programs of every type", async () => {
        const {body} = await vip.get(`/analysis?institutionId=${ids.甲大学}`);
        expect(body.line).toMatchObject({tier: 'safety', latest: {year: 2025, minRank: 20_000}});
        expect(body.programs).toMatchObject([
            {programName: '法学', probability: 0.5},
            {admissionType: 'jointVenture', tier: 'safety'},
        ]);
    });

    it('refuses a line that the institution does not have', async () => {
        const {status} = await vip.get(`/analysis?institutionId=${ids.丙大学}&lineKey=030101K`);
        expect(status).toBe(404);
    });
});
