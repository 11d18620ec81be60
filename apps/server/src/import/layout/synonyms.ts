import {groupBy} from '@college-advisor/contract/collections';

/**
 * Every header that is understood, by the field that it names. A field's own name is understood
 * too. Words after the bar are vague: they count only where the table has none from before it.
 * Headers are compared without case, spaces, underscores or other punctuation.
 */
const SYNONYMS = {
    province:
        '生源地 生源省份 生源省市 招生省份 招生省市 高考省份 考生省份 | province 省份 省 省市 省区 地区',
    year: '年份 年度 招生年份 录取年份 高考年份 年 | edition 版本',
    track: '科类 科类名称 科目类 文理科 文理 首选科目 首选 选科类别 考生科类 stream | 科目 类别 科别',
    batch: '批次 批次名称 录取批次 招生批次 batchname | 批次段',

    institution:
        '院校 院校名称 学校 学校名称 高校 高校名称 院校名 学校名 校名 大学 大学名称 招生院校 ' +
        '院校代号及名称 院校代码及名称 学校代码及名称 单位名称 学位授予单位 建设高校 中文名 中文名称 ' +
        '现名 现校名 新校名 institutionname school schoolname university universityname college ' +
        'collegename | name 名称 schoolid 投档单位 院校专业组名称 院校专业组 院校及专业组',
    moeCode: '学校标识码 标识码 院校标识码 教育部代码',
    nameEn: '英文名 英文名称 英文校名 englishname',
    formerName: '曾用名 原名 原校名 原名称 原学校名称 旧名 oldname',
    alias: '别名 简称 别称',

    group: '专业组代码 专业组代号 专业组编号 专业组号 组号 组代码 专业组 groupcode',
    groupName: '专业组名称 | 院校专业组名称 院校专业组 投档单位',
    unitCode: '院校专业组代码 院校专业组代号',
    program:
        '专业 专业名称 专业类名称 招生专业 录取专业 专业或专业类 专业名 programname major majorname ' +
        'programme | 专业类',
    codedProgram: '专业代号及名称 专业代码及名称 专业代号名称 专业代码名称',
    admissionType:
        '招生类型 招考类型 招生类别 录取类型 录取类别 计划性质 计划类别 计划类型 投档类型 | 类型 type',
    electives:
        '选科 选科要求 选考科目 选考科目要求 选考要求 科目要求 再选科目 再选科目要求 次选科目 ' +
        'requirement subjectrequirement | req subjects',
    planCount:
        '计划数 计划人数 招生计划 招生计划数 招生人数 投档计划数 投档计划 计划 plan | 录取人数 录取数',
    tuition: '学费 学费标准 收费标准 fee',
    notes: '备注 | 说明 专业备注 其他要求 note remark remarks comment comments',
    minScore:
        '最低分 最低分数 最低成绩 投档最低分 最低投档分 投档最低分数 录取最低分 最低录取分 最低录取分数 ' +
        '投档线 投档分 投档分数 投档分数线 投档成绩 最低投档线 调档线 录取线 录取分数线 最低分数线 ' +
        'lowestscore minimumscore cutoff cutoffscore | 分数线 录取分 录取分数 分数 总分 成绩 score',
    avgScore: '平均分 平均分数 录取平均分 投档平均分 平均成绩 averagescore meanscore',
    minRank:
        '最低位次 最低排位 最低排名 最低名次 最低分位次 最低分排位 最低分排名 最低分名次 投档最低位次 ' +
        '投档最低排位 最低投档位次 最低投档排位 投档位次 投档排位 录取最低位次 最低录取位次 录取位次 位次 ' +
        '位次号 位次值 最低位次号 排位 lowestrank minimumrank cutoffrank | 最低分平均排位 排名 名次 rank',
    scoreAndRank: '最低分最低位次 最低分及位次 分数位次',

    score: '分数 分数段 分值 分段 成绩 总分 总成绩 文化总分 文化成绩 高考分数 高考成绩 分数档次 档分 scores | 投档分',
    count: '人数 本段人数 同分人数 分数段人数 分段人数 本分人数 本分段人数 小计 countatscore | num number',
    cumulativeRank:
        '累计 累计人数 累积人数 累计数 人数累计 累计位次 累计排名 最低位次 cumulative cumulativecount ' +
        'cumulativetotal | 位次 位次区间 位次范围 排名区间 排位 排名 名次 rank',
    lineScore:
        '分数线 控制线 省控线 批次线 控制分数线 录取控制分数线 最低控制分数线 录取最低控制分数线 | ' +
        '分数 总分 文化分 最低分 score',

    ranking: '榜单 榜单名称 排行榜 排名名称 排名机构 rankingname',
    scope: '范围 分榜 子榜 榜单类型 list',
    rank: '排名 名次 全国排名 世界排名 全球排名 综合排名 worldrank globalrank | position 位次',
    overallRank: '全国参考排名 参考排名 总榜排名',
    points: '总分 得分 综合得分 总得分 评分 overallscore totalscore overall | score 分数',
    country: '国家 国家地区 国家或地区 countryterritory countryregion | location',
    subject: '学科 学科名称 subjectname | 专业 专业名称',
    subjectCode: '学科代码 | 专业代码',
    tier: '档次 层级 评级 等级 梯队 城市等级 建设类型 建设档次 | 层次',
    round: '轮次 评估轮次',
    discipline:
        '学科 学科名称 一级学科 一级学科名称 一级学科代码及名称 建设学科 一流学科 disciplinename',
    disciplineCode: '学科代码 一级学科代码',
    grade: '评估结果 评估等级 评选结果 等级 结果 评级 result',
    programGroup: '专业群 专业群名称',
    department: '院系 所属院系 依托院系 依托学院 所属学院 开设院系',
    degreeLevel: '培养层次 学位层次 | 层次 学历层次 level',

    authority: '主管部门 隶属 隶属部门 隶属单位',
    homeProvince: '所在省份 所在省 所在省市 省份 省市 province',
    city: '城市 城市名称 所在地 所在城市',
    level: '办学层次 层次 学历层次 专业层次',
    ownership: '办学性质 性质 公办民办',
    type: '院校类型 学校类型 办学类型 类型',
    is985: '985 是否985 985工程',
    is211: '211 是否211 211工程',
    isDoubleFirstClass: '双一流 是否双一流 doublefirstclass',
    strongFoundation: '强基计划 强基',
    ministryRun: '教育部直属',
    centralMinistry: '中央部委 中央部属',
    graduateSchool: '研究生院',
    doubleHigh: '双高计划 双高 doublehightier',
    motto: '校训',
    foundedYear: '建校年份 建校时间 创办年份 创办时间 创建时间',
    intro: '简介 介绍 学校简介 院校简介 专业简介 introduction',
    faculty: '师资 师资力量',
    departments: '院系设置',
    environment: '校园环境 学校环境 食宿条件',
    scholarships: '奖助学金 奖学金 奖助政策',
    employment: '就业情况 毕业生就业',
    photos: '照片 校园照片 校园风光',
    alumni: '校友 知名校友',
    academicians: '院士 院士人数 院士数',
    bachelorPrograms: '本科专业数',
    masterPoints: '硕士点 学术硕士点 学硕点',
    professionalMasterPoints: '专业硕士点 专硕点',
    doctorPoints: '博士点 学术博士点',
    professionalDoctorPoints: '专业博士点',
    students: '在校生 在校生人数 学生人数 ftestudents',
    studentsPerStaff: '生师比',
    internationalRatio: '留学生比例 国际学生比例',
    femaleRatio: '女生比例',
    employmentRate: '就业率',
    abroadRate: '出国率 出国比例',
    metricsSource: '数据来源 来源 | source',

    programCode: '专业代码 | code 代码 学科代码',
    name: '专业名称 专业 programname | name 名称 学科名称 program',
    field: '门类 学科门类 专业大类 大类 discipline',
    category: '专业类 专业类别',
    degree: '学位 授予学位 学位授予门类',
    years: '修业年限 学制',
    addedYear: '增设年份 增设年度',
    isNew: '新增专业 是否新增 newsince',
    courses: '核心课程 主要课程 主干课程',
    careers: '就业方向',
    detail: '详细介绍 专业详解',
    kind: '学位类型 学科类型',
};

export type Field = keyof typeof SYNONYMS;

export const foldHeader = (header: string): string =>
    header
        .normalize('NFKC')
        .toLowerCase()
        .replace(/[^\p{L}\p{N}]/gu, '');

/** For figures under a heading that no synonym matches. These count as vague. */
const PATTERNS: readonly (readonly [Field, RegExp])[] = [
    ['institution', /^(招生|投档|录取|普通)?(高等)?(院校|学校|高校).*名称(?!.*代[码号])/u],
    ['program', /^(招生|录取)?专业(?!组|群).*名称$/u],
    [
        'minScore',
        /^(?!.*(最高|平均|同分|排序|控制|批次|位次|排位|名次|[语数]|科)).*(最低|投档).*(分|分数|线|成绩)$/u,
    ],
    ['minRank', /^(?!.*(最高|平均|同分)).*(最低|投档).*(位次|排位|排名|名次)号?$/u],
    ['cumulativeRank', /^(?!.*(比|率)).*累[计积]/u],
];

export const CLEAR = 2;
const VAGUE = 1;

export interface Meaning {
    field: Field;
    clarity: number;
}

const MEANINGS = groupBy(
    (Object.entries(SYNONYMS) as [Field, string][]).flatMap(([field, words]) => {
        const [clear = [], vague = []] = words.split('|').map(list => list.trim().split(' '));
        return [...new Set([foldHeader(field), ...clear, ...vague])].map(word => ({
            word,
            field,
            clarity: vague.includes(word) ? VAGUE : CLEAR,
        }));
    }),
    ({word}) => word,
);

/** The fields that a folded header can name, and how surely. */
export const meaningsOf = (header: string): Meaning[] => MEANINGS.get(header) ?? [];

export const likelyMeaningsOf = (header: string): Meaning[] =>
    PATTERNS.filter(([, pattern]) => pattern.test(header)).map(([field]) => ({
        field,
        clarity: VAGUE,
    }));
