import {describe, expect, it} from 'vitest';
import {usualElectivesByName} from './usual-electives';

const usual = usualElectivesByName([
    {name: '软件工程', category: '计算机类', electives: '物理+化学'},
    {name: '区块链工程', category: '计算机类', electives: null},
    {name: '机械工程', discipline: '工学', category: '机械类', electives: '物理+化学'},
    {name: '核物理工程', discipline: '工学', category: '核工程类', electives: null},
    {name: '金融学', category: '金融学类', electives: '不限'},
    {name: '金融数学', category: '金融学类', electives: '物理'},
    {name: '金融审计', category: '金融学类', electives: null},
]);

describe('usualElectivesByName', () => {
    it.each([
        ['区块链工程', '物理+化学'],
        ['计算机类', '物理+化学'],
        ['核物理工程', '物理+化学'],
        ['工科试验班', '物理+化学'],
        ['医学试验班', null],
        ['金融数学', '物理'],
        ['金融审计', null],
        ['金融学类', null],
    ])('gives %s the requirement %s', (name, electives) => {
        expect(usual.get(name)).toBe(electives);
    });
});
