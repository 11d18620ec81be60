import {afterAll, describe, expect, it} from 'vitest';
import {openListCases} from '../testing/list-cases';
import {startTestServer} from '../testing/test-server';

const server = await startTestServer({demo: false});
afterAll(server.close);

const {slot, numbered, evaluate} = await openListCases(server);
const codesOf = report => report.advice.map(({code}) => code);
const adviceOf = (report, code) => report.advice.find(advice => advice.code === code);
const applyFix = async (report, code) =>
    (await evaluate(adviceOf(report, code).fix.slots, {basedOn: report.id})).body;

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

    it('does not lean on a program that cuts far below the rest of its institution', async () => {
        const {body} = await evaluate([slot('反常大学', ['专业4'], {acceptsReassignment: false})]);
        expect(body.slots[0]).toMatchObject({tier: 'safety', realSafety: false});
        expect(codesOf(body)).toContain('suspectLine');
    });

    it('does not lean on such a line when it is a group or sets the whole institution', async () => {
        const {body} = await evaluate([slot('反常大学', [], {groupCode: '09'})]);
        expect(body.slots[0]).toMatchObject({basis: 'group', tier: 'safety', realSafety: false});
        expect(codesOf(body)).toContain('suspectLine');
        expect(codesOf((await evaluate([slot('反常大学')])).body)).toContain('suspectLine');
    });

    it.each([
        ['保底大学', '哲学', false],
        ['停招大学', '法学', false],
        ['缺年大学', '法学', true],
    ])('weighs whether %s still offers %s before leaning on it', async (name, program, safe) => {
        const {body} = await evaluate([slot(name, [program], {acceptsReassignment: false})]);
        expect(body.slots[0]).toMatchObject({tier: 'safety', realSafety: safe});
        expect(body.summary.includes('可能已经停招')).toBe(!safe);
    });

    it('warns when the chosen programs are far harder than the line standing in', async () => {
        const {body} = await evaluate([slot('混合大学', ['金融学']), slot('保底大学', ['法学'])]);
        expect(body.advice[0]).toMatchObject({code: 'groupUnknown', severity: 'warning'});
        expect(body.summary).toContain('所选专业里最有把握的只有 <1%');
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

    it.each([
        [{realScore: 420}, '420 分'],
        [{rank: 290_000}, '你的位次'],
    ])('gives no chance to the real result %o, below the batch line', async (result, named) => {
        const low = await server.newUser({vip: true, profile: {scoreMode: 'real', ...result}});
        const slots = [await slot('保底大学')];
        const {body} = await low.post('/evaluations', {batch: 'bachelor', slots});
        expect(body).toMatchObject({overall: null, verdict: 'danger'});
        expect(body.advice[0].message).toContain(`${named}低于 2027 年的批次线 450 分`);
    });
});
