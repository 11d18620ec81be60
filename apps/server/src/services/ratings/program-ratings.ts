import type {ProgramRatings} from '@college-advisor/contract/ratings';
import {loadCatalogue, type CatalogueInstitution} from '../catalogue';
import type {Context} from '../context';
import {loadDisciplines, type GradedDiscipline} from './discipline-index';
import {loadGrades} from './grades';
import {loadRankingIndex, ranksDisciplines} from './ranking-index';
import {loadRankedList} from './ranking-rows';

const LEADERS = 5;

const named = ({row}: CatalogueInstitution) => ({institutionId: row.id, institutionName: row.name});

/** A grade has no order inside it, so the last grade shown is shown whole. */
const leadingGrades = ({discipline: {code, name, round, partial}, entries}: GradedDiscipline) => {
    const grades = new Set(entries.slice(0, LEADERS).map(({graded}) => graded.grade));
    const leaders = entries
        .filter(({graded}) => grades.has(graded.grade))
        .map(({institution, graded}) => ({...named(institution), grade: graded.grade}));
    return {code, name, round, partial, leaders};
};

const programRanking = async (context: Context, subject: string) => {
    for (const ranking of await loadRankingIndex(context)) {
        const {source, lists} = ranking;
        const entry = source.kind === 'subjects' && lists.find(({list}) => list === subject);
        if (entry && !ranksDisciplines(ranking)) {
            const {rows} = await loadRankedList(context, source.name, entry.year, subject);
            const leaders = rows
                .slice(0, LEADERS)
                .map(({institution, cells}) => ({...named(institution), rank: cells.rank}));
            return {name: source.name, year: entry.year, subject, leaders};
        }
    }
    return null;
};

/** Grades and program rankings cover bachelor programs only. */
export const programRatings = async (context: Context, code: string): Promise<ProgramRatings> => {
    const program = (await loadCatalogue(context)).programs.get(code);
    if (program?.level !== 'bachelor') {
        return {disciplines: [], ranking: null};
    }
    const all = await loadDisciplines(context);
    const disciplines = (await loadGrades(context))
        .disciplinesOf(program)
        .flatMap(wanted => all.find(({discipline}) => discipline.code === wanted) ?? [])
        .map(leadingGrades);
    return {disciplines, ranking: await programRanking(context, program.name)};
};
