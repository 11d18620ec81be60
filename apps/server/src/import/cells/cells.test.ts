import {readInstitutionLabel} from '@college-advisor/core/names/institution-label';
import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {factsIn} from '../layout/title-facts';
import {BadCell} from '../problem';
import {
    asCount,
    asDecimal,
    asRank,
    asRatio,
    asScore,
    asScoreBand,
    asTuition,
    asYear,
} from './numbers';
import {asCity, asSubjectCode} from './terms';

const SEEDED = {seed: 20_270_607, numRuns: 1000};
const fullWidth = text => text.replace(/\d/g, digit => String.fromCharCode(0xff10 + Number(digit)));

describe('cell parsers', () => {
    it.each([
        [asScore, '588.9931', 588],
        [asScore, '588,113', 588],
        [asScore, '1,093', 1093],
        [asDecimal, '1.093,8', 1093.8],
        [asDecimal, '6.185E+02', 618.5],
        [asRank, '前50名', 50],
        [asScoreBand, '698分及以上', 698],
        [asScoreBand, '109→100', 100],
        [asScoreBand, '100分以下', null],
        [asTuition, '2.8万元/年', 28_000],
        [asTuition, '待定', null],
        [asRatio, '46', 0.46],
        [asYear, '2025年', 2025],
        [asSubjectCode, '80717T', '080717T'],
        [asCity, '黔东南苗族侗族自治州', '黔东南'],
        [asCity, '芒市', '芒市'],
    ])('%# reads %2$s', (parse, text, value) => expect(parse(text)).toBe(value));

    it.each(['1.23E+05', '12.345', '-5', '0x10', '2025-01-02', '12,34,5'])(
        'refuses %s as a rank',
        text => expect(() => asRank(text)).toThrow(BadCell),
    );

    it('read a count the same however it is written', () => {
        const spellings = [
            count => count.toLocaleString('en'),
            count => count.toLocaleString('fr'),
            count => fullWidth(`${count}`),
            count => `${count}.0`,
            count => `${count}人`,
        ];
        fc.assert(
            fc.property(fc.nat(2_000_000), fc.constantFrom(...spellings), (count, spell) => {
                expect(asCount(spell(count))).toBe(count);
            }),
            SEEDED,
        );
    });

    it('give a number that can be stored, or name the fault, for any text', () => {
        const text = fc.string({
            unit: fc.constantFrom(...'0123456789９.,-+~eE%万分以上前名() '),
            maxLength: 14,
        });
        const parsers = [
            asCount,
            asDecimal,
            asRank,
            asRatio,
            asScore,
            asScoreBand,
            asTuition,
            asYear,
        ];
        fc.assert(
            fc.property(text, fc.constantFrom(...parsers), (cell, parse) => {
                try {
                    const value = parse(cell) ?? 0;
                    return value >= 0 && value < 2 ** 31;
                } catch (error) {
                    return error instanceof BadCell;
                }
            }),
            {...SEEDED, numRuns: 10_000},
        );
    });

    it('find the name and group whatever a publisher puts around them', () => {
        const label = fc.tuple(
            fc.constantFrom('', 'A001', '0105 ', '*', '[1021]'),
            fc.constantFrom('北京大学', '第二师范学院', '三一职业技术学院'),
            fc.constantFrom('第04组', '04专业组', '(04)', '（第 04 组）', '专业组04'),
            fc.constantFrom('', '(不限)', '[公办]', '（化学或生物）'),
        );
        fc.assert(
            fc.property(label, parts => {
                expect(readInstitutionLabel(parts.join(''))).toMatchObject({
                    head: parts[1],
                    groupCode: '04',
                });
            }),
            SEEDED,
        );
    });
});

it.each([
    ['北京大学2024年在河南录取分数（理工类）', {province: '41', year: 2024, track: 'science'}],
    ['2003-2021年物理类、历史类一分一段表', {}],
    ['全国普通高等学校名单（截至2026年6月17日）', {}],
    [
        '湖南省2025年本科批第一次征集志愿投档线',
        {province: '43', year: 2025, batch: '本科批（征集）'},
    ],
    [
        '山东省2024年普通类常规批第2次志愿投档情况表',
        {province: '37', year: 2024, batch: '常规批第2次志愿'},
    ],
])('the title %s states %j', (title, facts) => expect(factsIn(title)).toEqual(facts));
