import {markChanged, NATIONWIDE} from '../repositories/data-versions';
import {insertRows} from '../repositories/insert-rows';
import type {Context} from '../services/context';
import {evenTable, writeFigures} from './figures';

/** A student of this rank is safe at a cut-off of 30,000, even at 12,000 and unlikely at 3,000. */
export const RATED_STUDENT = {scoreMode: 'real', rank: 12_000} as const;

const FIGURES = {
    tables: {2026: evenTable()},
    institutions: {
        甲大学: {province: '11', city: '北京'},
        乙大学: {province: '32', city: '南京'},
        丙大学: {province: '31', city: '上海'},
        丁大学: {province: '41', city: '郑州'},
        '戊大学（北）': {province: '11'},
        '戊大学（南）': {province: '42'},
        己财经大学: {province: '31'},
    },
    lines: [
        {institution: '甲大学', minRank: 3000},
        {institution: '乙大学', minRank: 30_000},
        {institution: '乙大学', programName: '计算机科学与技术', minRank: 3000},
        {institution: '乙大学', programName: '物联网工程', minRank: 20_000},
        {institution: '乙大学', programName: '护理学', minRank: 30_000},
        {institution: '丙大学', minRank: 30_000},
        {institution: '丙大学', programName: '计算机类', minRank: 12_000},
        {institution: '丙大学', programName: '计算机科学与技术（中外合作办学）', minRank: 40_000},
        {institution: '丁大学', minRank: 30_000},
    ],
} satisfies Parameters<typeof writeFigures>[1];

type Name = keyof typeof FIGURES.institutions;

const GRADES: [Name, grade: string, publishedName?: string][] = [
    ['丁大学', 'C-'],
    ['戊大学（北）', 'B', '戊大学'],
    ['戊大学（南）', 'B', '戊大学'],
    ['丙大学', 'A-'],
    ['乙大学', 'A'],
    ['甲大学', 'A+'],
];

const RANKS: [
    ranking: string,
    year: number,
    scope: string,
    Name,
    rank: string,
    overall?: number,
][] = [
    ['软科中国大学排名', 2026, '主榜', '丁大学', '500+'],
    ['软科中国大学排名', 2026, '主榜', '丙大学', '10'],
    ['软科中国大学排名', 2026, '主榜', '乙大学', '2'],
    ['软科中国大学排名', 2026, '主榜', '甲大学', '1'],
    ['软科中国大学排名', 2025, '主榜', '丁大学', '500+'],
    ['软科中国大学排名', 2025, '主榜', '丙大学', '8', 8],
    ['软科中国大学排名', 2025, '主榜', '乙大学', '5', 5],
    ['软科中国大学排名', 2025, '主榜', '甲大学', '1', 1],
    ['软科中国大学排名', 2025, '财经类', '己财经大学', '1', 6],
    ['软科中国大学排名', 2025, '总榜', '己财经大学', '财1', 6],
    ['软科中国大学排名', 2025, '总榜', '丙大学', '8', 8],
    ['软科中国大学排名', 2025, '总榜', '乙大学', '5', 5],
    ['软科中国大学排名', 2024, '主榜', '己财经大学', '6'],
    ['软科中国大学排名', 2024, '主榜', '丙大学', '9'],
    ['QS', 2027, '世界', '乙大学', '201-250'],
    ['QS', 2027, '世界', '甲大学', '=47'],
    ['QS', 2025, '世界', '甲大学', '50'],
    ['某某排名', 2026, '总榜', '丙大学', '3'],
];

const SUBJECT_RANKS: [ranking: string, subjectCode: string, subject: string, Name][] = [
    ['软科中国大学专业排名', '080901', '计算机科学与技术', '乙大学'],
    ['软科中国大学专业排名', '030101K', '法学', '甲大学'],
    ['软科中国最好学科排名', '0301', '法学', '丙大学'],
];

/** Replaces the built-in grades and rankings with a few made-up ones. Returns ids by name. */
export const writeRatings = async (server: {context: Context}) => {
    const {db} = server.context;
    const ids = (await writeFigures(server, FIGURES)) as Record<Name, string>;
    const of = (name: Name) => ({importId: 1, institutionId: ids[name]});
    const discipline = '计算机科学与技术';
    await db.deleteFrom('disciplineEvaluations').execute();
    await db.deleteFrom('rankings').execute();
    await insertRows(
        db,
        'disciplineEvaluations',
        GRADES.map(([name, grade, publishedName = name]) => ({
            ...of(name),
            round: 4,
            disciplineCode: '0812',
            discipline,
            grade,
            publishedName,
        })),
    );
    await insertRows(
        db,
        'rankings',
        RANKS.map(([ranking, year, scope, name, rank, overallRank = null]) => ({
            ...of(name),
            ranking,
            year,
            scope,
            rank,
            overallRank,
        })),
    );
    await insertRows(
        db,
        'subjectRankings',
        SUBJECT_RANKS.map(([ranking, subjectCode, subject, name]) => ({
            ...of(name),
            ranking,
            year: 2026,
            subjectCode,
            subject,
            rank: '1',
        })),
    );
    await insertRows(db, 'firstClassDisciplines', [
        {...of('甲大学'), discipline, department: '计算机学院'},
    ]);
    await markChanged(db, NATIONWIDE);
    return ids;
};
