import {expect, it} from 'vitest';
import {readProgramName} from './program';

it.each([
    ['汉语言文学（师范类）', '汉语言文学(师范)'],
    ['小学教育(数学方向)(师范)', '小学教育 [师范，数学]'],
    ['化学（色盲色弱不予录取）', '化学'],
    ['建筑学(学制五年)', '建筑学'],
    ['会计学(中外合作办学)', '会计学（中外合作）'],
])('gives %s and %s one key', (a, b) => {
    expect(readProgramName(a).key).toBe(readProgramName(b).key);
});

it.each([
    ['书法学', '法学'],
    ['临床医学(5+3一体化)', '临床医学'],
    ['能源与动力工程(常州校区)', '能源与动力工程'],
    ['软件工程(校企合作，与某公司合作)', '软件工程'],
    ['护理学(只招男生)', '护理学(只招女生)'],
])('never lets %s join %s', (a, b) => {
    expect(readProgramName(a).family).not.toBe(readProgramName(b).family);
});

it('keeps two streams of one class apart, under one base name', () => {
    const [a, b] = ['工科试验班(智能制造)', '工科试验班（土木）'].map(readProgramName);
    expect(a.key).not.toBe(b.key);
    expect([a.base, b.base]).toEqual(['工科试验班', '工科试验班']);
});
