import type {Batch} from '@college-advisor/contract/enums';
import type {Stage} from '@college-advisor/contract/line-traits';
import {memoise} from './memoise';

export interface BatchReading {
    /** `mixed` holds both levels. Null is not predicted: early, art, sport and leftover rounds. */
    level: Batch | 'mixed' | null;
    stage: Stage | null;
    /** A second round is the first for junior places, and only leftovers for bachelor ones. */
    round: 1 | 2;
}

const NOT_PREDICTED =
    /提前|零志愿|艺术|艺考|体育|美术|音乐|对口|单招|春季|征集|征求|补录|特殊类型|强基|综合评价|飞行|公费师范|第[3-9三四]次|三段/u;
const SECOND_ROUND = /第[2二]次|二段/u;
const BACHELOR = /本科|[一二三]本|[一二三]批|专项|预科|常规批.*第[1一]次/u;

const stageIn = (name: string): Stage | null => {
    if (/一批|一本|本科一段/u.test(name)) {
        return 'first';
    }
    return /[二三][批本]|本科二段/u.test(name) ? 'second' : null;
};

/** What a published batch name means: 本科一批, 高职(专科)批, 普通类常规批第2次志愿… */
export const readBatch = memoise((published): BatchReading => {
    const name = published.normalize('NFKC').replace(/\s/gu, '');
    if (NOT_PREDICTED.test(name)) {
        return {level: null, stage: null, round: 1};
    }
    if (/专科|高职|高专|^junior$/u.test(name) && !name.includes('本科')) {
        return {level: 'junior', stage: null, round: 1};
    }
    // Qinghai's 本科二段 is a stage; Zhejiang's 普通类二段 is a round.
    if (SECOND_ROUND.test(name) && !name.includes('本科')) {
        return {level: 'mixed', stage: null, round: 2};
    }
    if (/第[2二]次/u.test(name)) {
        return {level: null, stage: null, round: 2};
    }
    return BACHELOR.test(name) || name === 'bachelor'
        ? {level: 'bachelor', stage: stageIn(name), round: 1}
        : {level: 'mixed', stage: null, round: 1};
});

/** The batch whose history a line belongs to, given the level of what it admits to. */
export const batchOf = ({level, round}: BatchReading, offered: Batch): Batch | null => {
    if (level !== 'mixed') {
        return level;
    }
    return round === 2 && offered === 'bachelor' ? null : offered;
};

export interface BatchLineReading {
    /** Null for lines that open no predicted batch, such as 特殊类型招生控制线. */
    batch: Batch | null;
    stage: Stage | null;
    /** Tibet sets one line for its ethnic-minority residents (A) and one for everyone else (B). */
    candidateClass: 'A' | 'B' | null;
}

/** What a provincial control line opens. Where segments mix levels, 一段 is the bachelor line. */
export const readBatchLine = (name: string): BatchLineReading => {
    const {level, stage, round} = readBatch(name);
    const segment = round === 2 ? 'junior' : name.includes('一段') ? 'bachelor' : null;
    const letter = /([AB])类/u.exec(name.normalize('NFKC'))?.[1];
    return {
        batch: /专项|预科/u.test(name) ? null : level === 'mixed' ? segment : level,
        stage,
        candidateClass: letter === 'A' || letter === 'B' ? letter : null,
    };
};
