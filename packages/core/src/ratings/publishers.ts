import type {RankingSource} from '@college-advisor/contract/rankings';

type Profile = Pick<RankingSource, 'shortName' | 'about'>;

/** In the order that they are offered. */
const PROFILES = new Map<string, Profile>(
    Object.entries({
        软科中国大学排名: {
            shortName: '软科大学',
            about: [
                '软科发布，从办学资源、师资、人才培养、科研和社会服务等方面给国内本科院校打分。',
                '医药、财经、语言等院校和民办院校各有分榜，不同榜单的名次不能直接比。',
            ],
        },
        软科中国大学专业排名: {
            shortName: '软科专业',
            about: [
                '软科发布，按本科专业排名，看学校条件、学科支撑、生源、就业和专业条件。',
                '只公布每个专业靠前的院校。榜单里的评级是软科自己的，不是教育部学科评估。',
            ],
        },
        软科中国最好学科排名: {
            shortName: '软科学科',
            about: [
                '软科发布，按一级学科排名，看人才培养、科研项目、成果和学术人才。',
                '反映研究实力，不等于本科教学质量。只公布每个学科靠前的院校。',
            ],
        },
        软科中国高职院校排名: {
            shortName: '软科高职',
            about: [
                '软科发布，从办学条件、师资、专业建设和人才培养等方面给高职院校打分。',
                '公办、民办和职业技术大学分开排名，名次不能与本科榜单比。',
            ],
        },
        QS: {
            shortName: 'QS',
            about: [
                '英国 QS 公司发布，学者和雇主的声誉调查占比很大，也看论文引用和国际化程度。',
                '年份是版次，榜单在前一年发布。常用于留学参考，与高考录取难度不是一回事。',
            ],
        },
        THE: {
            shortName: '泰晤士',
            about: [
                '英国《泰晤士高等教育》发布，看教学、研究、论文影响、产业合作和国际化。',
                '年份是版次，榜单在前一年发布。学校自愿提交数据，没上榜不代表不好。',
            ],
        },
        ARWU: {
            shortName: '软科世界',
            about: [
                '软科世界大学学术排名，看顶级奖项、高被引学者和论文数量。',
                '几乎只衡量科研，规模大、理工医强的学校占优，文科院校吃亏。',
            ],
        },
        'US News': {
            shortName: 'US News',
            about: [
                '美国《美国新闻与世界报道》发布，看研究声誉、论文和引用。',
                '不衡量本科教学和就业。年份是版次，2023 即 2022–2023 年版。',
            ],
        },
    }),
);

const UNKNOWN = [
    '这份榜单由第三方发布，评价方法以发布方的说明为准。',
    '不同榜单看重的方面不同，名次仅供参考。',
];

export const publisherProfile = (name: string): Profile =>
    PROFILES.get(name) ?? {shortName: name, about: UNKNOWN};

/** Known names keep the given order; the rest follow. */
const inOrder = (known: readonly string[]) => {
    const place = (name: string) => (known.includes(name) ? known.indexOf(name) : known.length);
    return (a: string, b: string): number => place(a) - place(b) || a.localeCompare(b, 'zh');
};

export const compareRankings = inOrder([...PROFILES.keys()]);

/** The main list first, then the lists of one kind, then the private colleges'. */
export const compareScopes = inOrder([
    '主榜',
    '总榜',
    '世界',
    '综合类',
    '理工类',
    '师范类',
    '农林类',
    '医药类',
    '中医药',
    '财经类',
    '政法类',
    '语言类',
    '民族类',
    '文艺类',
    '体育类',
    '合作办学',
    '职业技术大学',
    '民办（主榜）',
    '民办（总榜）',
    '民办',
]);
