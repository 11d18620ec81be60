import {formatOverall} from '@college-advisor/contract/probability-text';
import {afterAll, describe, expect, it} from 'vitest';
import {evenTable} from '../testing/figures';
import {cutOffFor, linesWithChances, listWorkbench} from '../testing/lists';
import {startTestServer, TEST_PROFILE} from '../testing/test-server';

const server = await startTestServer({demo: false});
afterAll(server.close);

const {ids, user, slot, numbered, evaluate} = await listWorkbench(
    server,
    {
        lines: [
            ...linesWithChances('半', Array(4).fill(0.5)),
            ...linesWithChances('七', Array(6).fill(0.7)),
            ...linesWithChances('三', Array(9).fill(0.3)),
            {institution: '保底大学', minRank: 40_000},
            {institution: '保底大学', programName: '法学', minRank: 38_000},
            {institution: '备用大学', minRank: 30_000},
            {institution: '备用大学', programName: '法学', minRank: 29_000},
            {institution: '分组大学', groupCode: '101', minRank: 16_000},
            {institution: '分组大学', groupCode: '101', programName: '金融学', minRank: 8_000},
            {
                institution: '分组大学',
                groupCode: '101',
                programName: '园艺',
                minRank: 16_000,
                notes: '不招色盲',
                tuition: 5_000,
            },
            {institution: '分组大学', groupCode: '102', minRank: 9_000},
            {institution: '分组大学', groupCode: '102', programName: '会计学', minRank: 9_000},
            {institution: '混合大学', minRank: 30_000},
            {institution: '混合大学', programName: '金融学', minRank: 8_000},
            {institution: '混合大学', programName: '英语', minRank: 30_000},
            {institution: '混合大学', programName: '药学', minRank: 30_000, electives: '物理+化学'},
            {institution: '混合大学', programName: '会计学(中外合作办学)', minRank: 60_000},
            {institution: '新设大学', minRank: cutOffFor(0.5), years: [2025]},
            {institution: '起伏大学', minRank: 8_000, years: [2025, 2023]},
            {institution: '起伏大学', minRank: 20_000, years: [2024, 2022]},
        ],
        institutions: {无记录大学: {}},
        tables: {2026: evenTable(), 2027: evenTable({step: 1000})},
        batchLines: {2027: {本科批: 450}},
    },
    {electives: ['physics', 'biology', 'geography']},
);

const codesOf = report => report.advice.map(({code}) => code);
const adviceOf = (report, code) => report.advice.find(advice => advice.code === code);
const applyFix = async (report, code) =>
    (await evaluate(adviceOf(report, code).fix.slots, {basedOn: report.id})).body;

describe('the figures of a list', () => {
    it('gives 0.94 for four slots at one half, from the smallest request', async () => {
        const slots = [1, 2, 3, 4].map(n => ({institutionId: ids[`半${n}大学`], programCodes: []}));
        const {status, body} = await user.post('/evaluations', {batch: 'bachelor', slots});
        expect(status).toBe(200);
        expect(body.slots.map(({probability}) => probability)).toEqual([0.5, 0.5, 0.5, 0.5]);
        expect(body.overall).toBe(0.9375);
        expect(body.backtestedOverall).toBeLessThan(body.overall);
        const landed = body.slots.reduce((sum, {landingChance}) => sum + landingChance, 0);
        expect(landed + body.missChance).toBeCloseTo(1, 9);
    });

    it('reads >99% for six slots at 0.70, and still warns of no safety', async () => {
        const {body} = await evaluate(numbered('七', 6));
        expect(formatOverall(body.overall)).toBe('>99%');
        expect(codesOf(body)).toEqual(expect.arrayContaining(['noSafety', 'bunched']));
        expect(body.verdict).not.toBe('sound');
    });

    it('leads with the risk of missing the batch for nine slots at 0.30', async () => {
        const {body} = await evaluate(numbered('三', 9));
        expect(body.overall).toBeCloseTo(0.96, 2);
        expect(body.verdict).toBe('danger');
        expect(body.summary).toMatch(/^滑档风险约 \d+%/);
    });

    it('leaves a slot with no history out, and has no figure when nothing is known', async () => {
        const {body} = await evaluate([slot('无记录大学'), slot('半1大学')]);
        expect(body.slots[0]).toMatchObject({
            status: 'unknown',
            probability: null,
            landingChance: null,
        });
        expect(body.overall).toBe(0.5);
        expect(adviceOf(body, 'noHistory').positions).toEqual([1]);

        const {body: blank} = await evaluate([slot('无记录大学')]);
        expect(blank).toMatchObject({overall: null, backtestedOverall: null, verdict: 'unknown'});
    });

    it("uses the institution's line with 调剂 and the best program without", async () => {
        const {body: on} = await evaluate([slot('混合大学', ['金融学'])]);
        expect(on.slots[0]).toMatchObject({
            basis: 'institution',
            tier: 'safety',
            realSafety: false,
        });
        expect(codesOf(on)).toEqual(expect.arrayContaining(['groupUnknown', 'noSafety']));

        const {body: off} = await evaluate([
            slot('混合大学', ['金融学'], {acceptsReassignment: false}),
        ]);
        expect(off.slots[0]).toMatchObject({basis: 'program', tier: 'unlikely'});
        expect(codesOf(off)).toContain('rejectionRisk');
    });

    it('counts two slots that borrow one line as one try', async () => {
        const {body} = await evaluate([
            slot('半1大学', [], {groupCode: '201'}),
            slot('半1大学', [], {groupCode: '202'}),
        ]);
        expect(body.backtestedOverall).toBeCloseTo(0.5, 6);
    });
});

describe('advice', () => {
    it('puts 退档 first when the chosen program is out of reach and 调剂 is off', async () => {
        const {body} = await evaluate([
            slot('分组大学', ['金融学'], {groupCode: '101', acceptsReassignment: false}),
            slot('保底大学', ['法学']),
        ]);
        expect(body.slots[0].basis).toBe('group');
        expect(body.advice[0]).toMatchObject({
            code: 'rejectionRisk',
            severity: 'danger',
            positions: [1],
        });
        expect(body.summary).toMatch(/^第 1 志愿有退档风险.*第 2 志愿（保底大学）也救不回来/);
        expect(codesOf(await applyFix(body, 'rejectionRisk'))).not.toContain('rejectionRisk');
    });

    it('shows the restriction and tuition of a program that 调剂 could assign', async () => {
        const {body} = await evaluate([slot('分组大学', ['金融学'], {acceptsReassignment: true})]);
        expect(adviceOf(body, 'reassignmentScope').message).toContain(
            '园艺（不招色盲，学费每年 5000 元）',
        );
        expect(body.slots[0].reassignment).toMatchObject({total: 1, programs: [{name: '园艺'}]});
    });

    it('keeps a program that the electives rule out from the overall figure', async () => {
        const {body} = await evaluate([slot('半1大学'), slot('混合大学', ['药学'])]);
        expect(body.slots[1]).toMatchObject({status: 'ineligible', probability: null});
        expect(body.overall).toBe(0.5);
        expect(adviceOf(body, 'ineligibleElectives').message).toContain('药学要求选考物理+化学');
        expect((await applyFix(body, 'ineligibleElectives')).slotCount).toBe(1);
    });

    it('removes only the ruled-out program when the slot has another', async () => {
        const {body} = await evaluate([slot('混合大学', ['药学', '英语'])]);
        const fixed = await applyFix(body, 'ineligibleElectives');
        expect(fixed.slots[0].programs.map(({name}) => name)).toEqual(['英语']);
    });

    it('adds a safety in one step, making room on a full list, and shows the change', async () => {
        const {body} = await evaluate(numbered('三', 9));
        const fixed = await applyFix(body, 'noSafety');
        expect(fixed.slots).toHaveLength(9);
        expect(fixed.slots[8]).toMatchObject({realSafety: true, previous: null});
        expect(codesOf(fixed)).not.toContain('noSafety');
        expect(fixed.previous.backtestedOverall).toBe(body.backtestedOverall);
    });

    it('moves a harder choice above an easier one, leaving an unknown slot in place', async () => {
        const {body} = await evaluate([slot('保底大学'), slot('无记录大学'), slot('三1大学')]);
        expect(adviceOf(body, 'outOfOrder').positions).toEqual([3]);
        const fixed = await applyFix(body, 'outOfOrder');
        expect(fixed.slots.map(s => s.institutionName)).toEqual([
            '三1大学',
            '无记录大学',
            '保底大学',
        ]);
    });

    it('scores a special admission type on its own line, and never as a safety', async () => {
        const {body} = await evaluate([slot('混合大学', ['会计学(中外合作办学)'])]);
        expect(body.slots[0]).toMatchObject({
            basis: 'program',
            label: '中外合作',
            realSafety: false,
        });
        expect(codesOf(body)).toContain('specialAdmission');
    });

    it('names thin and swinging histories', async () => {
        const {body} = await evaluate([slot('起伏大学'), slot('新设大学')]);
        expect(adviceOf(body, 'volatileHistory').positions).toEqual([1]);
        expect(adviceOf(body, 'thinHistory').positions).toEqual([2]);
    });

    it('calls a spread list with a real safety sound', async () => {
        const {body} = await evaluate([
            slot('三1大学'),
            slot('七1大学'),
            slot('保底大学', ['法学']),
        ]);
        expect(body).toMatchObject({
            verdict: 'sound',
            summary: expect.stringMatching(/^第 3 志愿/),
        });
    });

    it('gives no chance to a real score below the batch line', async () => {
        const low = await server.newUser({vip: true, profile: {scoreMode: 'real', realScore: 420}});
        const slots = [await slot('保底大学')];
        const {body} = await low.post('/evaluations', {batch: 'bachelor', slots});
        expect(body).toMatchObject({overall: null, verdict: 'danger'});
        expect(body.advice[0].message).toContain('420 分低于 2027 年本批次控制线 450 分');
    });
});

describe('bad input', () => {
    it.each([
        ['no slots', () => [], 'slots'],
        ['ten slots', () => [...numbered('三', 9), slot('半1大学')], 'slots'],
        ['a duplicate', () => [slot('半1大学'), slot('半1大学')], 'slots.1.institutionId'],
        [
            'one group twice',
            () => [slot('分组大学', ['金融学']), slot('分组大学', ['园艺'])],
            'slots.1.institutionId',
        ],
        [
            'an unknown institution',
            () => [slot('半1大学'), {institutionId: 'nowhere'}],
            'slots.1.institutionId',
        ],
        ['a program not offered', () => [slot('半1大学', ['考古学'])], 'slots.0.programCodes'],
        ['a program twice', () => [slot('半1大学', ['法学', '法学'])], 'slots.0.programCodes'],
        [
            "another group's program",
            () => [slot('分组大学', ['会计学'], {groupCode: '101'})],
            'slots.0.programCodes',
        ],
        ['seven programs', () => [slot('半1大学', [...'1234567'])], 'slots.0.programCodes'],
    ])('refuses %s on the slot and saves nothing', async (_, slots, field) => {
        const before = (await user.get('/evaluations')).body.total;
        const {status, body} = await evaluate(slots());
        expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
        expect((await user.get('/evaluations')).body.total).toBe(before);
    });

    it('refuses a list made for another province', async () => {
        const {status, body} = await evaluate([slot('半1大学')], {province: '37'});
        expect([status, body.message]).toEqual([
            422,
            '这份志愿表是按山东填的，而考生信息现在是河南',
        ]);
    });

    it('asks a free user for VIP, and lists their options without chances', async () => {
        const free = await server.newUser({profile: {...TEST_PROFILE, rank: 12_000}});
        const slots = [await slot('半1大学')];
        expect((await free.post('/evaluations', {batch: 'bachelor', slots})).status).toBe(402);
        expect(
            (await free.post('/evaluations/proposal', {batch: 'bachelor', count: 3})).status,
        ).toBe(402);
        const {body} = await free.get(
            `/evaluations/options?batch=bachelor&institutionId=${ids.半1大学}`,
        );
        expect(body.programs).toMatchObject([{name: '法学', probability: null, tier: null}]);
    });
});
