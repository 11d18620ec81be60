import {tracksFor} from '@college-advisor/contract/provinces';
import {afterAll, describe, expect, it} from 'vitest';
import {evenTable, writeFigures} from '../testing/figures';
import {codesOf, namesIn, predictFor, rowsOf} from '../testing/predictions';
import {startTestServer} from '../testing/test-server';

const server = await startTestServer();
afterAll(server.close);

const student = profile => server.newUser({vip: true, profile});

describe('sample figures', () => {
    it.each(['11', '37', '41', '65'] as const)(
        'are labelled, and carry no hit rate, in province %s',
        async province => {
            const [track] = tracksFor(province, 2027);
            const {body} = await predictFor(await student({province, track, estScore: 560}));
            expect(body.sample).toBe(true);
            expect(codesOf(body)[0]).toBe('sampleFigures');
            expect(rowsOf(body).length).toBeGreaterThan(0);
            expect(body.tiers.filter(({hitRate}) => hitRate)).toEqual([]);
        },
    );

    it("are retired by another province's real lines", async () => {
        await writeFigures(server, {province: '13', lines: [{institution: '甲大学', minRank: 9}]});
        const {body} = await predictFor(await student({estScore: 560}));
        expect(body.sample).toBe(false);
        expect(codesOf(body)).toContain('noData');
    });
});

describe('provincial rules', () => {
    it('carries Xinjiang science into physics, with its banners and two batches', async () => {
        await writeFigures(server, {
            province: '65',
            track: 'science',
            lines: [
                {institution: '甲大学', batchName: '本科一批', minRank: 9000},
                {institution: '乙大学', batchName: '本科二批', minRank: 30_000},
            ],
        });
        const user = await student({province: '65', rank: 5000});
        const {body} = await predictFor(user);
        expect(namesIn(body, 'safety')).toEqual(['甲大学', '乙大学']);
        expect(body.stages).toEqual(['first', 'second']);
        expect(codesOf(body)).toEqual(
            expect.arrayContaining(['lessReliable', 'trackContinued', 'separateStages']),
        );
        const second = await predictFor(user, {filters: {stage: 'second'}});
        expect(namesIn(second.body, 'safety')).toEqual(['乙大学']);
    });

    it("gives Tibet margins over the line, both classes' lines and no probability", async () => {
        const tibet = {province: '54', track: 'science'} as const;
        await writeFigures(server, {
            ...tibet,
            batchLines: {2025: {'本科二批（A类考生）': 300, '本科二批（B类考生）': 400}},
            lines: [
                {institution: '乙大学', admissionType: 'B类', minScore: 450},
                {institution: '甲大学', admissionType: 'B类', minScore: 520},
            ],
        });
        const {body} = await predictFor(await student({...tibet, estScore: 480}));
        expect([body.rank, rowsOf(body)]).toEqual([null, []]);
        expect(codesOf(body)).toEqual(expect.arrayContaining(['lessReliable', 'noRankHistory']));
        expect(body.standing.controlLines.map(({score}) => score)).toEqual([400, 300]);
        expect(body.unrated.items).toMatchObject([
            {institutionName: '甲大学', probability: null, latest: {year: 2025, margin: 120}},
            {institutionName: '乙大学', probability: null, latest: {year: 2025, margin: 50}},
        ]);
        const ranked = await predictFor(await student({...tibet, rank: 900}));
        expect(codesOf(ranked.body)).toContain('noRankHistory');
    });

    it('points to the institution view where no program has a line', async () => {
        await writeFigures(server, {province: '50', lines: [{institution: '甲大学', minRank: 9}]});
        const {body} = await predictFor(await student({province: '50', rank: 9}), {
            view: 'programs',
        });
        expect(body.notices[0]).toMatchObject({
            code: 'noData',
            message: expect.stringContaining('请按院校查看'),
        });
    });

    it("asks for Beijing's junior rank, and never uses the main one there", async () => {
        const beijing = {province: '11', track: 'comprehensive'} as const;
        const lines = [{institution: '甲大学', batchName: '专科批', minRank: 3000}];
        await writeFigures(server, {...beijing, lines});
        const without = await student({...beijing, rank: 50_000});
        const asked = await predictFor(without, {batch: 'junior'});
        expect(asked.body.fields).toHaveProperty('juniorRank');
        const user = await student({...beijing, rank: 50_000, juniorRank: 3000});
        const {body} = await predictFor(user, {batch: 'junior'});
        expect(rowsOf(body)).toMatchObject([{probability: 0.5}]);
    });

    it("needs a real score's rank until the exam year's table is in, and bars a score under its line", async () => {
        const lines = [{institution: '甲大学', minRank: 90_000}];
        await writeFigures(server, {province: '42', lines, tables: {2026: evenTable()}});
        const user = await student({province: '42', scoreMode: 'real', realScore: 420});
        expect((await predictFor(user)).body.message).toContain('2027 年的一分一段表');

        const season = {tables: {2027: evenTable()}, batchLines: {2027: {本科批: 430}}};
        await writeFigures(server, {province: '42', ...season});
        const {body} = await predictFor(user);
        expect(body.standing).toMatchObject({rank: 28_100, belowBatchLine: true});
        expect(codesOf(body)).toContain('belowBatchLine');
        expect(rowsOf(body)).toEqual([]);

        for (const [rank, barred] of [
            [27_100, false],
            [27_101, true],
        ]) {
            const byRank = await student({province: '42', scoreMode: 'real', rank});
            expect((await predictFor(byRank)).body.standing.belowBatchLine).toBe(barred);
        }
    });
});
