import {gradeOrder, roundName} from '@college-advisor/contract/grades';
import type {Comparison} from '@college-advisor/contract/institution-detail';
import {
    BADGE_NAMES,
    BADGES,
    LEVEL_NAMES,
    OWNERSHIP_NAMES,
} from '@college-advisor/contract/institution-traits';
import {PROGRAM_LEVEL_NAMES} from '@college-advisor/contract/programs';
import {DASH, formatNumber} from '../../../utils/format';
import {groupBy} from '@college-advisor/contract/collections';
import type {Section} from '../../shared/catalogue/SectionedList';
import {latestRankings, PARTIAL_RANKINGS, rankText} from '../../shared/ratings/ranking-text';
import {lineCaption} from '../line-text';
import {METRICS} from '../metrics';

type Column = Comparison['items'][number];
export interface TableRow {
    label: string;
    /** One for each institution. */
    cells: string[];
}
type Table = Section<TableRow>[];
type CellReader = (column: Column) => string | false | null | undefined;

export const BY_CATEGORY = '大类';

const filled = ({cells}: TableRow) => cells.filter(cell => cell !== DASH).length;

/** A row that is unknown for every institution is left out. */
const rowsOf = (columns: Column[], readers: [label: string, read: CellReader][]): TableRow[] =>
    readers
        .map(([label, read]) => ({label, cells: columns.map(column => read(column) || DASH)}))
        .filter(row => filled(row) > 0);

const distinct = <Item>(items: Item[], keyOf: (item: Item) => string): Item[] =>
    [...groupBy(items, keyOf).values()].flatMap(group => group.slice(0, 1));

const rankingRows = (columns: Column[]) =>
    rowsOf(
        columns,
        distinct(
            columns.flatMap(column => column.rankings),
            ({name}) => name,
        ).map(({name}) => [
            name,
            ({rankings}) => {
                const latest = latestRankings(rankings).find(ranking => ranking.name === name);
                return latest && `${rankText(latest)}\n${latest.year} 年`;
            },
        ]),
    );

export const overviewTable = (columns: Column[], cohort: string): Table => [
    {
        title: '基本信息',
        items: rowsOf(columns, [
            ['城市', ({city}) => city],
            ['类型', ({type}) => type],
            ['层次', ({level}) => level && LEVEL_NAMES[level]],
            ['性质', ({ownership}) => ownership && OWNERSHIP_NAMES[ownership]],
            ['建校年份', ({foundedYear}) => foundedYear?.toString()],
        ]),
    },
    {
        title: `${cohort}分数线`,
        note: '各校最近一年的记录。年份不同时，分数不能直接比较。',
        items: rowsOf(columns, [
            ['最低分', ({line}) => line && `${formatNumber(line.minScore)}\n${lineCaption(line)}`],
            [
                '最低位次',
                ({line}) =>
                    line &&
                    line.minRank !== null &&
                    `${formatNumber(line.minRank)}\n${lineCaption(line)}`,
            ],
        ]),
    },
    {
        title: '院校标签',
        items: rowsOf(
            columns,
            BADGES.map(badge => [BADGE_NAMES[badge], ({badges}) => badges.includes(badge) && '是']),
        ),
    },
    {
        title: '大学排名',
        note: columns.some(column => column.partialRankings) ? PARTIAL_RANKINGS : undefined,
        items: rankingRows(columns),
    },
    {
        title: '办学指标',
        note: `${DASH} 表示暂未收录。`,
        items: rowsOf(columns, [
            ...METRICS.map(({label, textOf}): [string, CellReader] => [
                label,
                ({metrics}) => textOf(metrics),
            ]),
            ['指标来源', ({metricsSource}) => metricsSource],
        ]),
    },
];

/** The discipline with the best grade in any column comes first. */
export const gradesTable = (columns: Column[]): Table => {
    const grades = columns
        .flatMap(column => column.disciplineEvaluations)
        .sort((a, b) => gradeOrder(a.grade) - gradeOrder(b.grade));
    const partial = columns.some(column => column.partialGrades);
    return [...groupBy(grades, ({round}) => roundName(round))].map(([title, ofRound]) => ({
        title,
        note: `${DASH} 表示${partial ? '暂未收录' : '没有参评或没有上榜'}，不代表办得差。`,
        items: rowsOf(
            columns,
            distinct(ofRound, row => row.disciplineCode).map(
                ({discipline, disciplineCode, round}) => [
                    discipline,
                    ({disciplineEvaluations}) =>
                        disciplineEvaluations.find(
                            row => row.disciplineCode === disciplineCode && row.round === round,
                        )?.grade,
                ],
            ),
        ),
    }));
};

/** The programs that most of the institutions share come first. */
export const programsTable = (columns: Column[]): Table => {
    const programs = distinct(
        columns.flatMap(column => column.offered.programs),
        ({code}) => code,
    );
    return [...groupBy(programs, ({level}) => `${PROGRAM_LEVEL_NAMES[level]}专业`)].map(
        ([title, ofLevel]) => ({
            title,
            note: `“${BY_CATEGORY}”指按专业类招生，未必含这个专业；${DASH} 表示没有查到招生记录。`,
            items: rowsOf(
                columns,
                ofLevel.map(({code, name, category, level}) => [
                    name,
                    column =>
                        column.offered.programs.some(program => program.code === code)
                            ? '开设'
                            : column.level === level &&
                              column.offered.otherAdmissions.some(
                                  other => other.name === category,
                              ) &&
                              BY_CATEGORY,
                ]),
            ).sort((a, b) => filled(b) - filled(a)),
        }),
    );
};
