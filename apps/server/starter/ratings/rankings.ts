import {pairs, words} from '../words';

interface Edition {
    ranking: string;
    year: number;
    scope: string;
    /** Pairs of the published rank and the university. */
    rows: [string, string][];
    /** Whether the published rank is also the national reference rank. */
    national?: true;
}

const inOrder = (names: string) =>
    words(names).map((name, index): [string, string] => [String(index + 1), name]);

export const RANKING_EDITIONS: Edition[] = [
    {
        ranking: '软科中国大学排名',
        year: 2025,
        scope: '主榜',
        national: true,
        rows: inOrder(`
            清华大学 北京大学 浙江大学 上海交通大学 复旦大学 南京大学 中国科学技术大学 武汉大学
            华中科技大学 西安交通大学 北京航空航天大学 中山大学 北京理工大学 哈尔滨工业大学 四川大学
            东南大学 中国人民大学 同济大学 北京师范大学 天津大学 南开大学 山东大学 西北工业大学
            中国农业大学 厦门大学 吉林大学 中南大学 大连理工大学 华东师范大学 南方科技大学
        `),
    },
    {
        ranking: '软科中国大学排名',
        year: 2024,
        scope: '主榜',
        national: true,
        rows: inOrder(`
            清华大学 北京大学 浙江大学 上海交通大学 复旦大学 南京大学 中国科学技术大学 华中科技大学
            武汉大学 西安交通大学 中山大学 北京航空航天大学 东南大学 北京理工大学 四川大学
            哈尔滨工业大学 同济大学 中国人民大学 北京师范大学 天津大学
        `),
    },
    {
        ranking: 'QS',
        year: 2025,
        scope: '世界',
        rows: pairs(`14 北京大学 20 清华大学 39 复旦大学 45 上海交通大学 47 浙江大学
            133 中国科学技术大学 145 南京大学 192 同济大学 194 武汉大学`),
    },
    {
        ranking: 'QS',
        year: 2026,
        scope: '世界',
        rows: pairs(`14 北京大学 =17 清华大学 30 复旦大学 =47 上海交通大学 49 浙江大学
            =103 南京大学 =132 中国科学技术大学 =177 同济大学 186 武汉大学`),
    },
    {
        ranking: 'THE',
        year: 2025,
        scope: '世界',
        rows: pairs(`12 清华大学 13 北京大学 =36 复旦大学 =47 浙江大学 52 上海交通大学
            =53 中国科学技术大学 65 南京大学`),
    },
];

export const CITY_RANKING = {
    ranking: '第一财经城市商业魅力排行榜',
    year: 2025,
    /** From the first city down. */
    tiers: {
        一线: words('上海 北京 深圳 广州'),
        新一线: words('成都 杭州 重庆 武汉 苏州 西安 南京 长沙 郑州 天津 合肥 青岛 东莞 宁波 佛山'),
    },
};
