import {pairs, words} from '../words';

type Row = [rank: string, university: string, nationalReferenceRank?: number];

const inOrder = (names: string) =>
    words(names).map((name, index): Row => [String(index + 1), name, index + 1]);

const MAIN_LIST_2025 = inOrder(`
    清华大学 北京大学 浙江大学 上海交通大学 复旦大学 南京大学 中国科学技术大学 武汉大学
    华中科技大学 西安交通大学 北京航空航天大学 中山大学 北京理工大学 哈尔滨工业大学 四川大学
    东南大学 中国人民大学 同济大学 北京师范大学 天津大学 西北工业大学 山东大学 南开大学
    厦门大学 中国农业大学 吉林大学 中南大学 大连理工大学 湖南大学 华东师范大学
`);

const MAIN_LIST_2024 = inOrder(`
    清华大学 北京大学 浙江大学 上海交通大学 复旦大学 南京大学 中国科学技术大学 华中科技大学
    武汉大学 西安交通大学 中山大学 北京航空航天大学 东南大学 北京理工大学 四川大学
    哈尔滨工业大学 同济大学 中国人民大学 北京师范大学 天津大学
`);

/** The top of each list, named as its publisher does, so that an import replaces it. */
export const RANKING_EDITIONS: [ranking: string, year: number, scope: string, rows: Row[]][] = [
    ['软科中国大学排名', 2025, '主榜', MAIN_LIST_2025],
    [
        '软科中国大学排名',
        2025,
        '总榜',
        [...MAIN_LIST_2025, ['医1', '北京协和医学院', 13], ['财1', '上海财经大学', 35]],
    ],
    ['软科中国大学排名', 2024, '主榜', MAIN_LIST_2024],
    [
        'QS',
        2026,
        '世界',
        pairs(`14 北京大学 17 清华大学 30 复旦大学 47 上海交通大学 49 浙江大学
            103 南京大学 132 中国科学技术大学 177 同济大学 186 武汉大学`),
    ],
    [
        'QS',
        2025,
        '世界',
        pairs(`14 北京大学 20 清华大学 39 复旦大学 45 上海交通大学 47 浙江大学
            133 中国科学技术大学 145 南京大学 192 同济大学 194 武汉大学`),
    ],
    [
        'THE',
        2025,
        '世界',
        pairs(`12 清华大学 13 北京大学 =36 复旦大学 =47 浙江大学 52 上海交通大学
            =53 中国科学技术大学 65 南京大学`),
    ],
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
