import {afterAll, describe, expect, it} from 'vitest';
import {evenTable, writeFigures} from '../testing/figures';
import {startTestServer} from '../testing/test-server';

const server = await startTestServer();
afterAll(server.close);

const free = await server.newUser();
const vip = await server.newUser({vip: true});
const HENAN = 'province=41&track=physics';

describe('before any real admission line', () => {
    it('serves an imported score table in place of the sample one', async () => {
        const read = async () => (await free.get(`/score-rank?${HENAN}&year=2025`)).body;
        expect((await read()).sample).toBe(true);
        await writeFigures(server, {tables: {2025: evenTable()}});
        const table = await read();
        expect(table).toMatchObject({sample: false, total: 301});
        expect(table.items[0]).toEqual({score: 700, cumulativeRank: 100});
    });
});

describe('with real figures', () => {
    let id;

    it('lists batch lines by year, back into the earlier track', async () => {
        await writeFigures(server, {
            batchLines: {2025: {专科批: 185, 本科批: 427}},
            lines: [
                {institution: '甲大学', programName: '法学', minScore: 610, years: [2025]},
                {institution: '甲大学', minScore: 600, years: [2025]},
            ],
        });
        ({甲大学: id} = await writeFigures(server, {
            track: 'science',
            batchLines: {2024: {本科二批: 396}},
            lines: [{institution: '甲大学', minScore: 590, minRank: 11_000, years: [2024]}],
        }));
        expect((await free.get(`/batch-lines?${HENAN}`)).body.items).toEqual([
            {year: 2025, track: 'physics', batchName: '本科批', score: 427, rank: 27_400},
            {year: 2025, track: 'physics', batchName: '专科批', score: 185, rank: null},
            {year: 2024, track: 'science', batchName: '本科二批', score: 396, rank: null},
        ]);
    });

    it("keeps programs' records for VIPs, and says so", async () => {
        const url = `/admission-records?${HENAN}&year=2025`;
        expect((await free.get(url)).body).toMatchObject({
            total: 1,
            programsNeedVip: true,
            items: [{institutionName: '甲大学', minScore: 600}],
        });
        const {body} = await vip.get(url);
        expect(body).toMatchObject({total: 2, programsNeedVip: false});
        expect(body.items.map(row => row.programName)).toEqual([undefined, '法学']);
    });

    it("pages through all of an institution's years", async () => {
        const url = `/admission-records?${HENAN}&institutionId=${id}&page=2&pageSize=2`;
        expect((await vip.get(url)).body).toMatchObject({total: 3, items: [{year: 2024}]});
        expect((await vip.get(`/admission-records?${HENAN}`)).status).toBe(422);
    });

    it("charts an institution's line against the batch line, free of charge", async () => {
        const {body} = await free.get(`/score-trend?${HENAN}&institutionId=${id}`);
        expect(body.years).toEqual([
            {year: 2024, minScore: 590, minRank: 11_000, batchLine: 396, margin: 194},
            {year: 2025, minScore: 600, minRank: 10_100, batchLine: 427, margin: 173},
        ]);
    });
});
