import type {LineFlag} from '@college-advisor/contract/chance';
import {findingFor, type PlacedSlot, type Rule} from './rule';

const flagged = ({line}: PlacedSlot, flag: LineFlag) => line?.flags.includes(flag) ?? false;

export const exactRankNeeded: Rule = ({slots}) =>
    findingFor(
        slots.filter(slot => slot.status === 'unknown' && flagged(slot, 'needsExactRank')),
        names => ({
            code: 'exactRankNeeded',
            severity: 'warning',
            title: '需要准确位次才能判断',
            message: `你的分数在不公布具体位次的最高分段，${names}的分数线也在其中，暂未计入整体概率。请在考生信息里填上准确位次。`,
        }),
    );

export const noHistory: Rule = ({slots}) =>
    findingFor(
        slots.filter(slot => slot.status === 'unknown' && !flagged(slot, 'needsExactRank')),
        names => ({
            code: 'noHistory',
            severity: 'warning',
            title: '有志愿算不出概率',
            message: `${names}在本省这一批次缺少可以比较的位次，概率未知，没有计入整体概率。请先确认今年是否在本省招生。`,
        }),
    );

export const thinHistory: Rule = ({slots}) =>
    findingFor(
        slots.filter(({status, line}) => status === 'scored' && line?.insufficientData),
        names => ({
            code: 'thinHistory',
            severity: 'info',
            title: '往年数据不足',
            message: `${names}只有一年的录取记录，看不出分数线是否稳定。`,
        }),
    );

export const staleHistory: Rule = ({slots}) =>
    findingFor(
        slots.filter(slot => slot.status === 'scored' && flagged(slot, 'absentLatestYear')),
        names => ({
            code: 'staleHistory',
            severity: 'info',
            title: '缺少最近一年的记录',
            message: `${names}没有最近一年的录取记录，可能是数据缺失，也可能已经停招。请对照今年的招生计划。`,
        }),
    );

export const volatileHistory: Rule = ({slots}) =>
    findingFor(
        slots.filter(slot => slot.status === 'scored' && flagged(slot, 'swings')),
        names => ({
            code: 'volatileHistory',
            severity: 'info',
            title: '分数线忽高忽低',
            message: `${names}往年的录取位次起伏很大（大小年），今年可能明显偏离估计。`,
        }),
    );

export const groupRenumbered: Rule = ({slots}) =>
    findingFor(
        slots.filter(({status, basis}) => status === 'scored' && basis === 'group'),
        names => ({
            code: 'groupRenumbered',
            severity: 'info',
            title: '请核对专业组号',
            message: `${names}按往年同号的专业组估算。组号每年重编，请确认今年这个组里还是同样的专业。`,
        }),
    );
