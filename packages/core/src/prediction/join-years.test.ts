import {describe, expect, it} from 'vitest';
import {historiesOf, linesOf, marketOf} from '../testing/made-up-figures';

/** Each history's key with its published ranks, newest first. */
const ranksByKey = (kind, ...lines) =>
    Object.fromEntries(
        historiesOf(marketOf({lines: lines.flat()}), kind).map(({key, years}) => [
            key,
            years.map(({rank}) => rank),
        ]),
    );
const program = (year, programName, minRank, more = {}) =>
    linesOf({programName, minRank, ...more}, [year]);
const group = (year, groupCode, minRank, more = {}) =>
    linesOf({groupCode, minRank, ...more}, [year]);

describe('programs across years', () => {
    it('keep special types apart, wherever they are marked', () => {
        const joined = ranksByKey(
            'programs',
            program(2025, '会计学', 10),
            program(2025, '会计学（中外合作办学）', 30),
            program(2024, '会计学', 31, {admissionType: '中外合作'}),
        );
        expect(joined).toEqual({会计学: [10], '会计学|中外合作': [30, 31]});
    });

    it('join a respelt name only when nothing else could be meant', () => {
        const respelt = [program(2025, '计算机类(含软件工程)', 10), program(2024, '计算机类', 11)];
        expect(Object.values(ranksByKey('programs', ...respelt))).toEqual([[10, 11]]);
        const split = ranksByKey('programs', ...respelt, program(2025, '计算机类(拔尖班)', 5));
        expect(Object.values(split)).toEqual([[11], [10], [5]]);
    });
});

describe('groups across years', () => {
    it('never join by number', () => {
        const lines = [2025, 2024].flatMap(year => [group(year, '01', 10), group(year, '02', 20)]);
        expect(ranksByKey('groups', ...lines)).toEqual({'01': [10], '02': [20]});
    });

    it('join by their requirement when it singles them out', () => {
        const joined = ranksByKey(
            'groups',
            group(2025, '01', 10, {electives: '化学'}),
            group(2025, '02', 20, {electives: '不限'}),
            group(2024, '01', 21, {electives: '不提科目要求'}),
            group(2024, '07', 11, {electives: '化'}),
        );
        expect(joined).toEqual({'01': [10, 11], '02': [20, 21]});
    });

    it('join by their programs', () => {
        const joined = ranksByKey(
            'groups',
            program(2025, '法学', 10, {groupCode: '01'}),
            program(2025, '农学', 20, {groupCode: '02'}),
            program(2024, '法学', 11, {groupCode: '02'}),
            program(2024, '农学', 21, {groupCode: '01'}),
        );
        expect(joined).toEqual({'01': [10, 11], '02': [20, 21]});
    });
});

describe("an institution's line", () => {
    const programs = [10_000, 10_500, 11_000, 60_000].map((rank, at) =>
        program(2025, `专业${at}`, rank),
    );

    it('is derived without the unmarked outlier, and says so', () => {
        const [history] = historiesOf(marketOf({lines: programs.flat()}), 'institutions');
        expect(history).toMatchObject({
            derived: true,
            averageRank: 22_875,
            years: [{rank: 11_000}],
        });
    });

    it('is the published one where there is one, else the easiest ordinary group', () => {
        const groups = [
            group(2025, '01', 9_000),
            group(2025, '02', 16_000),
            group(2025, '03', 40_000, {admissionType: '国家专项'}),
        ];
        expect(ranksByKey('institutions', ...programs, ...groups)).toEqual({
            '': [16_000],
            '|国家专项': [40_000],
        });
        const published = linesOf({minRank: 12_000}, [2025]);
        expect(ranksByKey('institutions', ...programs, ...groups, published)['']).toEqual([12_000]);
    });

    it('is the stricter where it admits in both stages', () => {
        const lines = [
            ...linesOf({batchName: '本科一批', minRank: 5_500}),
            ...linesOf({batchName: '本科二批', minRank: 30_000}),
        ];
        const histories = historiesOf(marketOf({province: '65', lines}), 'institutions');
        expect(histories.map(one => [one.stage, one.years[0].rank])).toEqual([['first', 5_500]]);
    });

    it('is not loosened by an overseas campus, which has a labelled row of its own', () => {
        const lines = [
            ...linesOf({minRank: 1_500}),
            ...linesOf({minRank: 6_000, admissionType: '马来西亚分校'}),
        ];
        const [main, overseas] = historiesOf(marketOf({lines}), 'institutions');
        expect(main.chanceAt(2_300)).toBeLessThan(0.08);
        expect(overseas).toMatchObject({type: 'ordinary', label: '境外校区'});
    });
});
