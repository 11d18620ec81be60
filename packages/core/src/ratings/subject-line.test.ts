import {describe, expect, it} from 'vitest';
import {subjectLine} from './subject-line';

const line = (programName, probability, {year = 2025, ...rest} = {}) => ({
    programName,
    probability,
    admissionType: 'ordinary',
    label: null,
    eligibility: 'unchecked',
    latest: {year, minScore: null},
    ...rest,
});
const KINSHIP = {计算机科学与技术: 'own', 计算机类: 'own', 物联网工程: 'sibling'};
const kinshipOf = name => KINSHIP[name] ?? null;

describe('subjectLine', () => {
    it.each([
        ['an unmarked easier line', line('计算机科学与技术', 0.99)],
        ['an honours class', line('计算机科学与技术(拔尖班)', 0.01)],
        ['a sibling program', line('物联网工程', 0.1)],
        ['a line that has closed', line('计算机科学与技术', 0.1, {year: 2023})],
        ['a campus abroad', line('计算机科学与技术', 0.1, {label: '境外校区'})],
        ['a line that the electives rule out', line('计算机类', 0.1, {eligibility: 'ineligible'})],
    ])('passes over %s', (_case, other) => {
        const usual = line('计算机类(含软件工程)', 0.3);
        expect(subjectLine([other, usual], kinshipOf)).toBe(usual);
        expect(subjectLine([usual, other], kinshipOf)).toBe(usual);
    });

    it('takes a sibling for want of the subject, but never a special line or another subject', () => {
        const others = [
            line('护理学', 0.9),
            line('计算机类', 0.9, {admissionType: 'jointVenture'}),
        ];
        const sibling = line('物联网工程', 0.5);
        expect(subjectLine(others, kinshipOf)).toBeNull();
        expect(subjectLine([...others, sibling], kinshipOf)).toBe(sibling);
    });
});
