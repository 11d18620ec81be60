import {describe, expect, it} from 'vitest';
import {batchOf, readBatch, readBatchLine} from './batch';

describe('published batch names', () => {
    it.each([
        ['本科批', 'bachelor', 'bachelor'],
        ['本科批次A阶段', 'bachelor', 'bachelor'],
        ['普通类常规批第1次志愿', 'bachelor', 'bachelor'],
        ['国家专项计划批', 'bachelor', 'bachelor'],
        ['高职（专科）批首轮投档', 'junior', 'junior'],
        ['普通类一段', 'bachelor', 'junior'],
        ['普通类二段', null, 'junior'],
        ['普通类常规批第2次志愿', null, 'junior'],
        ['普通类常规批第3次志愿', null, null],
        ['本科提前批B段', null, null],
        ['高职专科提前批', null, null],
        ['艺术类本科批', null, null],
        ['本科批征集志愿', null, null],
    ])('%s puts bachelor places in %s and junior places in %s', (name, bachelor, junior) => {
        expect(batchOf(readBatch(name), 'bachelor')).toBe(bachelor);
        expect(batchOf(readBatch(name), 'junior')).toBe(junior);
    });

    it.each([
        ['本科一批', 'first'],
        ['第一批本科', 'first'],
        ['本科第二批', 'second'],
        ['本科二段', 'second'],
        ['本科批B段', null],
    ])('%s is of stage %s', (name, stage) => {
        expect(readBatch(name)).toMatchObject({level: 'bachelor', stage});
    });
});

describe('control lines', () => {
    it.each([
        ['普通类一段', 'bachelor', null, null],
        ['普通类二段', 'junior', null, null],
        ['本科二批（A类考生）', 'bachelor', 'second', 'A'],
        ['专科批（B类考生）', 'junior', null, 'B'],
        ['特殊类型招生控制线', null, null, null],
    ])('%s', (name, batch, stage, candidateClass) => {
        expect(readBatchLine(name)).toEqual({batch, stage, candidateClass});
    });
});
