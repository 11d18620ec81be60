import {expect, it} from 'vitest';
import {checkElectives} from './electives';

const subjects = ['physics', 'biology', 'geography'] as const;

it.each([
    ['不限', 'eligible'],
    ['不提科目要求', 'eligible'],
    ['首选物理，再选不限', 'eligible'],
    ['物理类（再选不限）', 'eligible'],
    ['化或生', 'eligible'],
    ['物理／化学／生物(中外合办)', 'eligible'],
    ['首选物理，再选化学或生物', 'eligible'],
    ['物理,化学(2门科目考生选考其中1门即可报考)', 'eligible'],
    ['生物、物理（均须选考）', 'eligible'],
    ['物理＋化学', 'ineligible'],
    ['物化', 'ineligible'],
    ['化和生', 'ineligible'],
    ['化学)(中外合作办学', 'ineligible'],
    ['首选历史，再选不限', 'ineligible'],
    ['首选物理，再选化学、生物(2科必选)', 'ineligible'],
    ['物理+化学或思想政治', 'ineligible'],
    ['首选物理', 'unchecked'],
    ['第102组(普通组)', 'unchecked'],
])('physics, biology and geography against %s: %s', (published, result) => {
    expect(checkElectives(published, null, subjects)).toBe(result);
});

it("only warns by a program's usual requirement, and lets the line's own override it", () => {
    expect(checkElectives(null, '物理+化学', subjects)).toBe('likelyMismatch');
    expect(checkElectives('首选物理', '物理+化学', subjects)).toBe('likelyMismatch');
    expect(checkElectives(null, '物理', subjects)).toBe('unchecked');
    expect(checkElectives('不限', '物理+化学', subjects)).toBe('eligible');
});

it('checks nothing for a student who gave no subjects', () => {
    expect(checkElectives('化学', null, [])).toBe('unchecked');
});
