import {tracksFor} from '@college-advisor/contract/provinces';
import {afterAll, describe, expect, it} from 'vitest';
import {cutOffFor, linesWithChances, listWorkbench} from '../testing/lists';
import {startTestServer} from '../testing/test-server';

const server = await startTestServer({demo: false});
afterAll(server.close);

const shandong = await listWorkbench(server, {
    province: '37',
    track: 'comprehensive',
    lines: [
        {institution: '齐鲁大学', programName: '法学', minRank: cutOffFor(0.5)},
        {institution: '齐鲁大学', programName: '英语', minRank: 30_000},
    ],
});
const xinjiang = await listWorkbench(server, {
    province: '65',
    track: 'science',
    lines: [
        {institution: '一批大学', batchName: '本科一批', minRank: 12_000},
        {institution: '二批大学', batchName: '本科二批', minRank: 30_000},
        {institution: '两批大学', programName: '法学', batchName: '本科一批', minRank: 12_000},
        {institution: '两批大学', programName: '英语', batchName: '本科二批', minRank: 30_000},
    ],
});
const henan = await listWorkbench(server, {
    lines: linesWithChances('梯', [0.3, 0.3, 0.5, 0.5, 0.7, 0.7, 0.9, 0.9, 0.99, 0.99, 0.99]),
    institutions: {梯11大学: {city: '洛阳'}},
});

describe('where a choice is one program', () => {
    it('takes two programs at one university as two slots with no 调剂 switch', async () => {
        const {slot, evaluate} = shandong;
        const {body} = await evaluate([
            slot('齐鲁大学', ['法学'], {acceptsReassignment: false}),
            slot('齐鲁大学', ['英语']),
        ]);
        expect(body.slots).toMatchObject([
            {probability: 0.5, acceptsReassignment: null, reassignment: null},
            {tier: 'safety', acceptsReassignment: null, realSafety: true},
        ]);
        expect(body).toMatchObject({officialChoices: 96, verdict: 'sound'});
    });

    it('refuses two programs in one slot, and asks for one where there is none', async () => {
        const {slot, evaluate} = shandong;
        const {body} = await evaluate([slot('齐鲁大学', ['法学', '英语'])]);
        expect(body.fields).toEqual({'slots.0.programCodes': '本省一个志愿最多填 1 个专业'});
        const {body: bare} = await evaluate([slot('齐鲁大学')]);
        expect(bare.advice.map(({code}) => code)).toContain('programMissing');
        expect(bare.slots[0].realSafety).toBe(false);
    });
});

describe('where 一批 and 二批 are separate', () => {
    const {slot, evaluate} = xinjiang;

    it('refuses a list that mixes them', async () => {
        const {status, body} = await evaluate([slot('一批大学'), slot('二批大学')]);
        expect(status).toBe(422);
        expect(body.fields['slots.1.institutionId']).toContain('不能和本科一批填在同一张表里');
    });

    it("reads an institution that admits in both by the list's batch", async () => {
        const first = await evaluate([slot('两批大学'), slot('一批大学')]);
        const second = await evaluate([slot('两批大学'), slot('二批大学')]);
        expect([first.body.slots[0].tier, second.body.slots[0].tier]).toEqual(['reach', 'safety']);
    });
});

describe('POST /evaluations/proposal', () => {
    const propose = async request =>
        (await henan.user.post('/evaluations/proposal', {batch: 'bachelor', ...request})).body;
    const asInput = ({programs, ...slot}) => ({...slot, programCodes: programs.map(p => p.code)});

    it('spreads nine slots from reach to safety', async () => {
        const {body} = await henan.evaluate((await propose({count: 9})).slots.map(asInput));
        expect(body.slots.map(({tier}) => tier).join(' ')).toBe(
            'hopeful reach reach optional optional fairlySafe fairlySafe safety safety',
        );
        expect(body.verdict).toBe('sound');
    });

    it('proposes no program of unknown requirement to a student without chemistry', async () => {
        const lines = [
            {institution: '核工大学', programName: '核化工与核燃料工程', minRank: 20_000},
        ];
        const electives = ['physics', 'biology', 'geography'];
        const {user} = await listWorkbench(server, {province: '13', lines}, {electives});
        const request = {batch: 'bachelor', count: 1};
        expect((await user.post('/evaluations/proposal', request)).body.slots).toEqual([]);
        const chemist = await listWorkbench(
            server,
            {province: '13'},
            {electives: ['physics', 'chemistry', 'biology']},
        );
        expect((await chemist.user.post('/evaluations/proposal', request)).body.slots).toHaveLength(
            1,
        );
    });

    it('prefers a known institution to an unverified name', async () => {
        const lines = [
            {institution: '郑大', minRank: 20_000},
            {institution: '郑州大学', minRank: 21_000},
        ].flatMap(line => [line, {...line, programName: '法学'}]);
        const {user} = await listWorkbench(server, {province: '50', lines});
        const {body} = await user.post('/evaluations/proposal', {batch: 'bachelor', count: 1});
        expect(body.slots).toMatchObject([{institutionName: '郑州大学'}]);
    });

    it("keeps the student's own slots in their order, and obeys the filters", async () => {
        const slots = [await henan.slot('梯5大学'), await henan.slot('梯1大学')];
        const proposal = await propose({count: 4, slots, filters: {cities: ['洛阳']}});
        expect(proposal.slots.map(s => s.institutionName)).toEqual([
            '梯5大学',
            '梯1大学',
            '梯11大学',
        ]);
    });
});

describe('on sample figures', () => {
    it.each(['41', '37', '65', '11'])(
        'proposes and evaluates a list in province %s, marked as a sample',
        async province => {
            const demo = await startTestServer();
            const profile = {province, track: tracksFor(province, 2027)[0], estScore: 560};
            const user = await demo.newUser({vip: true, profile});
            const {body} = await user.post('/evaluations/proposal', {batch: 'bachelor', count: 5});
            const slots = body.slots.map(s => ({...s, programCodes: s.programs.map(p => p.code)}));
            const report = await user.post('/evaluations', {batch: 'bachelor', slots});
            expect(report.body).toMatchObject({sample: true, slotCount: 5});
            expect((await user.get('/evaluations')).body.items[0].sample).toBe(true);
            await demo.close();
        },
    );
});
