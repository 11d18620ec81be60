import type {Track} from '@college-advisor/contract/enums';
import {PROVINCES} from '@college-advisor/contract/provinces';
import {asRound} from '../cells/terms';
import type {Facts} from '../options';

export const WORLD_SCOPE = '世界';

/** Each ranking under the name that the product knows it by. The first that fits wins. */
const RANKINGS: readonly (readonly [RegExp, name: string, isWorld?: true])[] = [
    [/(?<![a-z])QS(?![a-z])(?!.*(亚洲|asia|学科|subject))/iu, 'QS', true],
    [/(?<![A-Za-z])THE(?![A-Za-z])|泰晤士|[Tt]imes ?[Hh]igher/u, 'THE', true],
    [/u\.?s\.?[ _-]?news/iu, 'US News', true],
    [/ARWU|世界大学学术排名/iu, 'ARWU', true],
    [/最好学科排名/u, '软科中国最好学科排名'],
    [/软科.*专业排名/u, '软科中国大学专业排名'],
    [/软科.*高职/u, '软科中国高职院校排名'],
    [/软科|shanghai[ _-]?ranking/iu, '软科中国大学排名'],
    [/第一财经|城市商业魅力/u, '第一财经城市商业魅力排行榜'],
];

export const rankingNamedIn = (text: string): string | undefined =>
    RANKINGS.find(([pattern]) => pattern.test(text))?.[1];

export const isWorldRanking = (ranking: string): boolean =>
    RANKINGS.some(([, name, isWorld]) => isWorld && name === ranking);

const TRACK_WORDS: readonly (readonly [RegExp, Track])[] = [
    [/物理/u, 'physics'],
    [/历史(?!数据|分数|录取|记录)/u, 'history'],
    [/(?<![物地])理科|理工(?![大学])/u, 'science'],
    [/(?<!语)文科|文史/u, 'arts'],
];

/** A year that is no part of a date. */
const YEAR = /(?<![\d./])(?:19|20)\d\d(?!\d|年\d{1,2}月|[-./]\d{1,2}(?!\d))/gu;
const BATCH =
    /(?:[国地高][家方校]专项(?:计划)?|提前|艺术类|体育类)?(?:(?:本科|专科|高职|高专|\((?:专科|高职)\))+(?:普通|提前|第?[一二三])?批次?(?:[A-C]段|[A-C]类?(?![A-Za-z]))?|常规批第.次志愿|普通类(?:平行)?第?[一二三]段)/gu;
/** Words that make a batch something other than the ordinary first round. */
const BATCH_QUALIFIER = /征集|征求|补录|提前|专项|艺术|体育|对口|预科/gu;
const INSTITUTION = /\p{Script=Han}{2,8}?(?:大学|学院)/gu;

const theOnly = <Value>(values: Iterable<Value>): Value | undefined => {
    const distinct = [...new Set(values)];
    return distinct.length === 1 ? distinct[0] : undefined;
};

const batchIn = (text: string): string | undefined => {
    const batch = theOnly(text.match(BATCH) ?? []);
    const qualifiers = (text.match(BATCH_QUALIFIER) ?? []).filter(word => !batch?.includes(word));
    return batch && batch + [...new Set(qualifiers)].map(word => `（${word}）`).join('');
};

export const withoutUnknowns = (facts: Facts): Facts =>
    Object.fromEntries(Object.entries(facts).filter(([, value]) => value !== undefined));

/** What a title states. Anything that it names twice over, such as two years, is left unknown. */
export const factsIn = (title: string): Facts => {
    const text = title.normalize('NFKC').replace(/\s+(?![A-Za-z\d])/gu, '');
    const subject = text.replace(INSTITUTION, ' ');
    const provinces = Object.values(PROVINCES).filter(({name}) => subject.includes(name));
    const round = theOnly(text.match(/第.轮(?=学科评估)/gu) ?? []);
    return withoutUnknowns({
        province: theOnly(provinces.map(({code}) => code)),
        year: theOnly((text.match(YEAR) ?? []).map(Number)),
        track: theOnly(
            TRACK_WORDS.filter(([word]) => word.test(subject)).map(([, track]) => track),
        ),
        batch: batchIn(text),
        ranking: rankingNamedIn(text),
        scope: theOnly(text.match(/[主总]榜/gu) ?? []),
        round: round && /[1-9一二三四五六七八九]/u.test(round) ? asRound(round) : undefined,
    });
};

/** A footnote or a remark, which may speak of other years and tracks than the table's. */
export const isRemark = (text: string): boolean =>
    /^\s*([#*※]|\d+[、.]\D|(注|注意|备注|附注|说明|来源|数据来源|制表|导出|notes?|source|exported|generated)(?!\p{L}{4}))/iu.test(
        text,
    );
