import type {InstitutionType} from '@college-advisor/contract/institution-traits';
import {STARTER_INSTITUTIONS, type StarterInstitution} from '../../../../starter/institutions/all';
import {STARTER_PROGRAMS, type StarterProgram} from '../../../../starter/programs/all';
import {words} from '../../../../starter/words';
import {institutionIdFor} from '../../institution-id';
import {diceFor} from './dice';

type Mix = [count: number, fields: string][];

const BUSINESS = '经济学 工商管理类';
const COMPUTING = '计算机类 电子信息类 自动化类';

/** How many programs each type draws from which disciplines, categories or program names. */
const BACHELOR_MIX: Record<InstitutionType, Mix> = {
    综合: [
        [1, '计算机科学与技术'],
        [1, '法学类'],
        [2, '工学'],
        [1, '理学'],
        [1, '经济学 管理学'],
        [2, '文学 历史学 哲学'],
    ],
    理工: [
        [1, '计算机科学与技术'],
        [2, COMPUTING],
        [3, '工学'],
        [2, '经济学 管理学 英语'],
    ],
    师范: [
        [1, '汉语言文学'],
        [1, '数学与应用数学'],
        [2, '教育学类 思想政治教育 历史学类'],
        [3, '理学'],
        [1, '书法学 体育教育'],
    ],
    医药: [
        [1, '临床医学'],
        [4, '医学'],
        [1, '应用心理学 英语'],
    ],
    财经: [
        [1, '会计学'],
        [1, '金融学'],
        [3, BUSINESS],
        [1, '统计学 信息管理与信息系统'],
    ],
    政法: [
        [2, '法学类'],
        [3, '政治学类 社会学类 行政管理 新闻学'],
    ],
    农林: [
        [4, '农学'],
        [2, '生物科学类 食品科学与工程类 环境工程'],
        [2, '管理学'],
    ],
    语言: [
        [4, '外国语言文学类'],
        [2, '新闻传播学类 汉语国际教育 国际经济与贸易'],
    ],
    艺术: [],
    体育: [[1, '体育教育']],
    民族: [
        [3, '法学 历史学'],
        [2, '文学'],
        [2, '计算机类 生物科学类'],
    ],
    军事: [],
};

/** Schools whose name says more than their type does. */
const MIX_BY_NAME: [RegExp, Mix][] = [
    [/中医药/u, [[4, '中医学类 中药学类 护理学类']]],
    [/药科/u, [[4, '药学类 中药学类 制药工程 生物技术']]],
    [
        /邮电|电子科技/u,
        [
            [1, '计算机科学与技术'],
            [5, COMPUTING],
            [1, '电子商务 英语'],
        ],
    ],
    [/师范大学/u, BACHELOR_MIX.师范],
    [/农业大学/u, BACHELOR_MIX.农林],
    [/理工|工业|工程|石油|矿业/u, BACHELOR_MIX.理工],
    [
        /传媒/u,
        [
            [4, '新闻传播学类 汉语言文学'],
            [1, '电子信息类'],
        ],
    ],
    [/音乐/u, [[1, '音乐表演']]],
    [/戏剧/u, [[1, '表演']]],
    [/美术/u, [[3, '美术学类 设计学类']]],
];

const JUNIOR_GENERAL: Mix = [
    [3, '装备制造大类 电子与信息大类'],
    [3, '财经商贸大类 旅游大类'],
];
const JUNIOR_MIX: Partial<Record<InstitutionType, Mix>> = {
    理工: [
        [5, '装备制造大类 电子与信息大类 土木建筑大类 交通运输大类 能源动力与材料大类'],
        [2, '财经商贸大类'],
    ],
    医药: [[5, '医药卫生大类']],
    财经: [
        [5, '财经商贸大类'],
        [1, '电子与信息大类'],
    ],
    农林: [
        [2, '农林牧渔大类'],
        [2, '财经商贸大类'],
    ],
    师范: [[2, '教育与体育大类']],
};

const mixOf = ({name, type, level}: StarterInstitution): Mix =>
    level === 'junior'
        ? (JUNIOR_MIX[type] ?? JUNIOR_GENERAL)
        : (MIX_BY_NAME.find(([pattern]) => pattern.test(name))?.[1] ?? BACHELOR_MIX[type]);

const drawPrograms = (institution: StarterInstitution): StarterProgram[] => {
    const dice = diceFor(institution.name);
    return mixOf(institution).reduce<StarterProgram[]>((chosen, [count, fields]) => {
        const wanted = new Set(words(fields));
        const candidates = STARTER_PROGRAMS.filter(
            program =>
                program.level === institution.level &&
                [program.discipline, program.category, program.name].some(field =>
                    wanted.has(field),
                ) &&
                !chosen.includes(program),
        );
        return [...chosen, ...dice.pick(candidates, count)];
    }, []);
};

const drawOfferings = () =>
    STARTER_INSTITUTIONS.map(school => ({
        school,
        institutionId: institutionIdFor(school.name),
        programs: drawPrograms(school),
    }));
let offerings: ReturnType<typeof drawOfferings> | undefined;

/** Made-up programs that suit each institution. They are the same in every province. */
export const sampleOfferings = () => (offerings ??= drawOfferings());
