import {formatOverall} from '@college-advisor/contract/probability-text';
import {afterAll, describe, expect, it} from 'vitest';
import {openListCases} from '../testing/list-cases';
import {startTestServer, TEST_PROFILE} from '../testing/test-server';

const server = await startTestServer({demo: false});
afterAll(server.close);

const {ids, user, slot, numbered, evaluate} = await openListCases(server);
const codesOf = report => report.advice.map(({code}) => code);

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
        expect(body.advice).toContainEqual(
            expect.objectContaining({code: 'noHistory', positions: [1]}),
        );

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

    it.each(['102', '１０２', '第 0102 组'])('finds a group typed as %s', async groupCode => {
        const {body} = await evaluate([slot('分组大学', [], {groupCode})]);
        expect(body.slots[0]).toMatchObject({basis: 'group', groupCode: '102', tier: 'unlikely'});
    });

    it('counts two slots that borrow one line as one try', async () => {
        const {body} = await evaluate([
            slot('半1大学', [], {groupCode: '201'}),
            slot('半1大学', [], {groupCode: '202'}),
        ]);
        expect(body.backtestedOverall).toBeCloseTo(0.5, 6);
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
