import {describe, expect, it} from 'vitest';
import {disciplineFinder} from './program-disciplines';

const find = disciplineFinder([
    {code: '030101K', name: '法学', level: 'bachelor', category: '法学类'},
    {code: '130405T', name: '书法学', level: 'bachelor', category: '美术学类'},
    {code: '080902', name: '软件工程', level: 'bachelor', category: '计算机类'},
    {code: '080717T', name: '人工智能', level: 'bachelor', category: '电子信息类'},
    {code: '100201K', name: '临床医学', level: 'bachelor', category: '临床医学类'},
    {code: '520101K', name: '临床医学', level: 'junior', category: '临床医学类'},
]);

describe('disciplineFinder', () => {
    it.each([
        [{code: '030101K'}, ['0301']],
        [{name: '法学（涉外法治）'}, ['0301']],
        [{name: '书法学'}, ['1304']],
        [{code: 'not-in-the-catalogue', name: '计算机类(含软件工程)'}, ['0812']],
        [{code: '080902'}, ['0835']],
        [{code: '080717T'}, []],
        [{code: '520101K', name: '临床医学'}, []],
        [{name: '法学实验班'}, []],
        [{name: '工科试验班（计算机类）'}, []],
        [{name: 'constructor'}, []],
        [{}, []],
    ])('finds for %j', (program, codes) => {
        expect(find(program)).toEqual(codes);
    });
});
