import {formatProbability} from '@college-advisor/contract/probability-text';
import {afterAll, describe, expect, it} from 'vitest';
import {evenTable, writeFigures} from '../testing/figures';
import {codesOf, namesIn, predictFor, rowsOf} from '../testing/predictions';
import {startTestServer} from '../testing/test-server';

const server = await startTestServer();
afterAll(server.close);

const student = profile => server.newUser({vip: true, profile});
const ranked = (rank, profile = {}) => student({scoreMode: 'real', rank, ...profile});
const analyse = async (user, id, lineKey = '') =>
    (await user.get(`/analysis?institutionId=${id}${lineKey && `&lineKey=${lineKey}`}`)).body;

const ids = await writeFigures(server, {
    tables: {2026: evenTable({top: 710, first: 12})},
    batchLines: {2026: {本科批: 427}},
    lines: [
        {institution: '顶尖大学', minRank: 94},
        {institution: '名牌大学', minRank: 347},
        {institution: '稳定大学', minRank: 15_000},
        ...[500, 510, 520, 530, 3000].map(minRank => ({
            institution: '名牌大学',
            programName: `专业${minRank}`,
            minRank,
        })),
        {institution: '海滨大学', minRank: 1500},
        {institution: '海滨大学', admissionType: '马来西亚分校', minRank: 6000},
        {institution: '药科大学', programName: '药学', electives: '物理+化学', minRank: 30_000},
        {institution: '药科大学', programName: '营销', electives: '不限', minRank: 29_000},
        {institution: '药科大学', programName: '临床医学', minRank: 28_000},
        {institution: '海滨大学', admissionType: '护理类', minRank: 30_000},
        {institution: '分组大学', groupCode: '1', electives: '不限', minRank: 12_000},
        {institution: '分组大学', groupCode: '2', electives: '物理+化学', minRank: 40_000},
        {institution: '分组大学', groupCode: '3', electives: '物理+化学', minRank: 41_000},
    ],
});

describe('a score outside the table', () => {
    it('reads "top 12" above it, with the most selective first', async () => {
        const {body} = await predictFor(await student({estScore: 720}));
        expect(body.standing).toMatchObject({rank: 12, rankSource: 'topBand'});
        expect(namesIn(body, 'safety').slice(0, 2)).toEqual(['顶尖大学', '名牌大学']);
    });

    it('asks for the exact rank where a line cuts inside a wide top band', async () => {
        const zhejiang = {province: '33', track: 'comprehensive'} as const;
        await writeFigures(server, {
            ...zhejiang,
            tables: {2026: evenTable({top: 692, first: 447})},
            lines: [{institution: '北京大学', minRank: 90}],
        });
        const {body} = await predictFor(await student({...zhejiang, estScore: 720}));
        expect(codesOf(body)).toContain('exactRankNeeded');
        expect(body.tiers.at(-1).total).toBe(0);
        expect(body.unrated.items).toMatchObject([
            {institutionName: '北京大学', probability: null, flags: ['needsExactRank']},
        ]);
    });

    it('asks for the rank below it', async () => {
        await writeFigures(server, {
            province: '32',
            tables: {2026: evenTable({bottom: 456})},
            lines: [{institution: '稳定大学', minRank: 15_000}],
        });
        const {status, body} = await predictFor(await student({province: '32', estScore: 250}));
        expect([status, body.code]).toEqual([422, 'rankRequired']);
        expect(body.fields.rank).toContain('456 分');
    });
});

describe('the working behind a figure', () => {
    it('gives 92% for rank 12,000 against 15,000, with years, ranks and weights', async () => {
        const {line, spread} = await analyse(await ranked(12_000), ids.稳定大学);
        expect(formatProbability(line.probability)).toBe('92%');
        expect(spread).toBe(0.08);
        expect(line.years.map(({year, minRank, weight}) => [year, minRank, weight])).toEqual([
            [2025, 15_000, 0.4],
            [2024, 15_000, 0.3],
            [2023, 15_000, 0.2],
            [2022, 15_000, 0.1],
        ]);
        const sum = line.years.reduce((total, year) => total + year.weight * year.probability, 0);
        expect(sum).toBeCloseTo(line.probability, 12);
    });

    it('calls rank 500 against 347 unlikely, and 0.9496 fairly safe at 94%', async () => {
        expect((await analyse(await ranked(500), ids.名牌大学)).line.tier).toBe('unlikely');
        const {line} = await analyse(await ranked(11_477), ids.稳定大学);
        expect(line.probability).toBeCloseTo(0.9496, 4);
        expect([line.tier, formatProbability(line.probability)]).toEqual(['fairlySafe', '94%']);
    });

    it('keeps an overseas campus apart from the main one', async () => {
        const user = await ranked(2300);
        const {body} = await predictFor(user, {filters: {keyword: '海滨'}});
        expect(rowsOf(body)).toMatchObject([{label: '境外校区', tier: 'safety'}]);
        expect((await analyse(user, ids.海滨大学)).lines).toMatchObject([
            {label: null, tier: 'unlikely'},
            {label: '境外校区'},
            {label: '护理类'},
        ]);
    });
});

it("flags a program that cuts far below its institution's others", async () => {
    const {programs} = await analyse(await ranked(2300), ids.名牌大学);
    const flagged = programs.filter(({flags}) => flags.includes('farBelow'));
    expect(flagged.map(line => line.programName)).toEqual(['专业3000']);
});

describe('a student without chemistry', async () => {
    const user = await ranked(12_000, {electives: ['physics', 'biology', 'geography']});

    it('is not offered a program that needs it, and one that usually does comes last', async () => {
        const {body} = await predictFor(user, {view: 'programs'});
        expect(rowsOf(body)).toMatchObject([
            {programName: '营销', eligibility: 'eligible'},
            {programName: '临床医学', eligibility: 'likelyMismatch'},
        ]);
        expect((await analyse(user, ids.药科大学)).programs.at(-1).eligibility).toBe('ineligible');
    });

    it("is measured against the group that would take them, not the institution's easiest", async () => {
        const {body} = await predictFor(user, {filters: {keyword: '分组'}});
        expect(rowsOf(body)).toMatchObject([{groupCode: '1', tier: 'reach'}]);
    });
});

describe('notices', () => {
    it('says that 2026 is missing, and which years were used', async () => {
        const {body} = await predictFor(await ranked(12_000));
        expect(body.yearsUsed).toEqual([2025, 2024, 2023, 2022]);
        expect(body.notices.find(({code}) => code === 'missingYears').message).toBe(
            '缺少 2026 年的录取记录，预测依据的是 2022–2025 年。',
        );
    });

    it('warns when the score and the rank do not belong together', async () => {
        const {body} = await predictFor(await student({estScore: 600, rank: 1000}));
        expect(body.rank).toBe(1000);
        expect(codesOf(body)).toContain('rankDisagreesWithScore');
    });
});
