import type {Discipline} from '@college-advisor/contract/disciplines';
import {countGrades} from '@college-advisor/contract/grades';
import {groupBy} from '@college-advisor/contract/collections';
import {explainDiscipline} from '@college-advisor/core/ratings/discipline-explanations';
import {fieldOf} from '@college-advisor/core/ratings/fields';
import {loadCatalogue} from '../catalogue';
import {cachedWithCatalogue} from '../data-cache';
import {loadGrades, type GradeEntry} from './grades';

export interface GradedDiscipline {
    discipline: Discipline;
    /** Best grade first. */
    entries: GradeEntry[];
}

const summarise = (entries: GradeEntry[]) => {
    const schools = new Map(entries.map(entry => [entry.publishedName, entry.graded]));
    return {
        partial: entries.every(entry => entry.builtIn),
        graded: schools.size,
        distribution: countGrades([...schools.values()]),
    };
};

/** Every discipline of every round: the latest round first, then by code. */
export const loadDisciplines = cachedWithCatalogue(async (context): Promise<GradedDiscipline[]> => {
    const grades = await loadGrades(context);
    const links = [...(await loadCatalogue(context)).programs.values()].flatMap(program =>
        grades.disciplinesOf(program).map(code => ({code, name: program.name})),
    );
    const programsOf = groupBy(links, link => link.code);
    const tables = groupBy(
        grades.entries,
        ({graded}) => `${graded.round}|${graded.disciplineCode}`,
    );
    return [...tables.values()]
        .flatMap(entries =>
            entries
                .slice(0, 1)
                .map(({graded: {disciplineCode: code, discipline: name, round}}) => ({
                    entries,
                    discipline: {
                        code,
                        name,
                        round,
                        field: fieldOf(code),
                        explanation: explainDiscipline(name),
                        programs: (programsOf.get(code) ?? []).map(link => link.name),
                        ...summarise(entries),
                    },
                })),
        )
        .sort(
            ({discipline: a}, {discipline: b}) => b.round - a.round || (a.code < b.code ? -1 : 1),
        );
});
