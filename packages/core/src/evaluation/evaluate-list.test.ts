import {PROVINCES} from '@college-advisor/contract/provinces';
import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {PUBLISHED_DRIFT} from '../prediction/shared-drift';
import {tierOf} from '../prediction/tiers';
import {evaluateList} from './evaluate-list';
import {restrictionOf} from './restriction';
import {scoreSlot} from './score-slot';

const rule = PROVINCES['37'].filing.bachelor;
const setting = {
    rule,
    drift: PUBLISHED_DRIFT.bachelor,
    student: {},
    barred: false,
    findSafety: () => null,
};

const slotAt = (probability, index) => {
    const tier = probability === null ? null : tierOf(probability);
    const program = {code: '1', name: '法学', label: null, flags: [], years: [], probability, tier};
    const offer = {institutionId: `${index}`, line: null, groups: [], programs: [program]};
    return scoreSlot({institutionId: offer.institutionId, programCodes: ['1']}, offer, rule);
};
const evaluate = chances => evaluateList(chances.map(slotAt), setting);

const chance = fc.integer({min: 0, max: 1000}).map(perMille => perMille / 1000);
const lists = fc.array(chance, {minLength: 1, maxLength: 9});
const holds = check => fc.assert(fc.property(lists, check), {seed: 4, numRuns: 150});

describe('any list', () => {
    it('has landing chances that sum to 1 with the chance of missing', () =>
        holds(chances => {
            const {slots, missChance} = evaluate(chances);
            const total = slots.reduce((sum, slot) => sum + slot.landingChance, missChance);
            expect(total).toBeCloseTo(1, 2);
        }));

    it('has a back-tested chance between its best slot and the formula', () =>
        holds(chances => {
            const {overall, backtestedOverall} = evaluate(chances);
            expect(backtestedOverall).toBeLessThanOrEqual(overall);
            expect(backtestedOverall).toBeGreaterThan(Math.max(...chances) - 0.001);
        }));

    it('keeps its figures when a slot with no history is added', () =>
        holds(chances => {
            const {overall, backtestedOverall} = evaluate(chances);
            expect(evaluate([null, ...chances])).toMatchObject({overall, backtestedOverall});
        }));

    it('is never called sound without a safety', () =>
        holds(chances => {
            const {verdict} = evaluate(chances.map(value => Math.min(value, 0.949)));
            expect(['danger', 'warning']).toContain(verdict);
        }));

    it('is in order once the reordering fix is applied', () =>
        holds(chances => {
            const orderAdvice = list => evaluate(list).advice.find(a => a.code === 'outOfOrder');
            const fixed = orderAdvice(chances)?.fix.slots.map(slot => chances[slot.institutionId]);
            expect(orderAdvice(fixed ?? chances)).toBeUndefined();
        }));
});

describe('restrictionOf', () => {
    it.each([
        ['护理学(只招女生)(五年)', null, '只招女生'],
        ['药学', '办学地点主校区；不招色盲、色弱考生。', '不招色盲、色弱考生'],
        ['英语（需口试）', '需口试', '需口试'],
        ['听力与言语康复学', '学制四年', null],
    ])('reads %s with notes %s', (name, notes, expected) => {
        expect(restrictionOf({name, notes})).toBe(expected);
    });
});
