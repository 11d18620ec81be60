import {PROVINCES, tracksFor} from '@college-advisor/contract/provinces';
import {afterAll, describe, expect, it} from 'vitest';
import {startRealServer} from './real-server';

const server = await startRealServer();
afterAll(server.close);

const studentIn = (province, rank, extras = {}) =>
    server.newUser({
        vip: true,
        profile: {
            province,
            track: tracksFor(province, 2027)[0],
            scoreMode: 'real',
            rank,
            ...extras,
        },
    });
const evaluate = (user, slots) => user.post('/evaluations', {batch: 'bachelor', slots});
const asInput = slot => ({...slot, programCodes: slot.programs.map(({code}) => code)});

const predictedRows = async (user, view, tier) => {
    const request = {batch: 'bachelor', strategy: 'balanced', view, tier, pageSize: 9};
    const {body} = await user.post('/predict', request);
    return body.tiers.find(group => group.tier === tier).items;
};
const slotOf = ({institutionId, programCode}) => ({
    institutionId,
    programCodes: programCode ? [programCode] : [],
});

describe.each([
    ['河南', '41', 'institutions'],
    ['山东', '37', 'programs'],
])('lists in %s', (_, province, view) => {
    it('gives each slot the probability that the prediction gave', async () => {
        const user = await studentIn(province, 30_000);
        const rows = (await predictedRows(user, view, 'reach')).filter(({label}) => !label);
        const {body} = await evaluate(user, rows.map(slotOf));
        expect(body.slots.map(s => s.probability)).toEqual(rows.map(row => row.probability));
        expect(body.sample).toBe(false);
    });

    it('leads nine hopeful slots with the risk of missing, and one fix secures them', async () => {
        const user = await studentIn(province, 50_000);
        const {body} = await evaluate(
            user,
            (await predictedRows(user, view, 'hopeful')).map(slotOf),
        );
        expect(body.overall - body.backtestedOverall).toBeGreaterThan(0.02);
        expect(body.summary).toMatch(/^滑档风险/);

        const {body: fixed} = await evaluate(user, body.advice[0].fix.slots);
        expect(fixed.slots.at(-1).realSafety).toBe(true);
        expect(fixed.backtestedOverall).toBeGreaterThan(0.95);
    });
});

describe('"fill for me"', () => {
    // One of each way of filing: by group with and without group lines, by program, by institution.
    const provinces = ['41', '42', '37', '65'].map(code => PROVINCES[code]);

    it.each(provinces)(
        'proposes nine slots that evaluate without danger in $name',
        async ({code}) => {
            const user = await studentIn(code, 8_000);
            const proposal = await user.post('/evaluations/proposal', {
                batch: 'bachelor',
                count: 9,
            });
            const {status, body} = await evaluate(user, proposal.body.slots.map(asInput));
            expect([status, body.slotCount]).toEqual([200, 9]);
            expect(body.slots.some(({realSafety}) => realSafety)).toBe(true);
            expect(body.advice.filter(({severity}) => severity === 'danger')).toEqual([]);
            const total = body.slots.reduce(
                (sum, slot) => sum + slot.landingChance,
                body.missChance,
            );
            expect(total).toBeCloseTo(1, 6);
        },
    );

    it('proposes no program that usually needs chemistry to a student without it', async () => {
        const user = await studentIn('37', 30_000, {
            electives: ['physics', 'biology', 'geography'],
        });
        const proposal = await user.post('/evaluations/proposal', {batch: 'bachelor', count: 9});
        const {body} = await evaluate(user, proposal.body.slots.map(asInput));
        const fits = body.slots.flatMap(({programs}) => programs.map(p => p.eligibility));
        expect(fits.filter(fit => fit === 'ineligible' || fit === 'likelyMismatch')).toEqual([]);
        expect(fits).toHaveLength(9);
        const names = body.slots.map(({programs}) => programs[0].name);
        expect(names.filter(name => /化工|化学|医学|材料/.test(name))).toEqual([]);
    });
});
