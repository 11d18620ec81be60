import {gradeOrder, type DisciplineGrade} from '@college-advisor/contract/grades';
import {groupBy} from '@college-advisor/contract/collections';
import {foldForSearch} from '@college-advisor/core/institution-filter';
import {
    disciplineFinder,
    type ProgramReference,
} from '@college-advisor/core/ratings/program-disciplines';
import {listFirstClassDisciplines, listGrades} from '../../repositories/ratings';
import {STARTER_IMPORT_ID} from '../../repositories/tables/imports';
import type {DisciplineEvaluationTable} from '../../repositories/tables/ratings';
import {loadCatalogue, type Catalogue, type CatalogueInstitution} from '../catalogue';
import {cachedWithCatalogue} from '../data-cache';

export interface GradeEntry {
    institution: CatalogueInstitution;
    /** The school as it was evaluated; campuses that share a grade share this. */
    publishedName: string;
    builtIn: boolean;
    graded: DisciplineGrade;
}

/** The published name, unless it differs from today's only in the width of its brackets. */
export const otherName = (published: string | null | undefined, {row}: CatalogueInstitution) =>
    published && foldForSearch(published) !== foldForSearch(row.name) ? published : null;

const toEntries = (rows: DisciplineEvaluationTable[], {institutions}: Catalogue): GradeEntry[] => {
    const awards = groupBy(rows, row => `${row.round}|${row.disciplineCode}|${row.publishedName}`);
    return [...awards.values()].flatMap(campuses =>
        campuses.flatMap(row => {
            const {round, disciplineCode, discipline, grade, publishedName, importId} = row;
            const institution = institutions.get(row.institutionId);
            if (!institution) {
                return [];
            }
            const evaluatedAs = otherName(publishedName, institution);
            const joint = campuses.length > 1;
            const graded = {round, disciplineCode, discipline, grade, evaluatedAs, joint};
            return {institution, publishedName, builtIn: importId === STARTER_IMPORT_ID, graded};
        }),
    );
};

/** The Ministry lists a grade's schools by the last five digits of their codes. */
const schoolCode = ({institution: {row}}: GradeEntry) =>
    `${row.moeCode?.slice(-5) ?? 'z'}${row.id}`;

const bestFirst = (a: GradeEntry, b: GradeEntry) =>
    b.graded.round - a.graded.round ||
    gradeOrder(a.graded.grade) - gradeOrder(b.graded.grade) ||
    Number(a.graded.disciplineCode) - Number(b.graded.disciplineCode) ||
    (schoolCode(a) < schoolCode(b) ? -1 : 1);

/** One grade a discipline: the latest round's, and after a merger the better one. */
const byDiscipline = (entries: GradeEntry[]): Map<string, DisciplineGrade> => {
    const grades = new Map<string, DisciplineGrade>();
    for (const {graded} of entries) {
        grades.set(graded.disciplineCode, grades.get(graded.disciplineCode) ?? graded);
    }
    return grades;
};

/** Every discipline grade, held in memory: a round has about five thousand. */
export const loadGrades = cachedWithCatalogue(async context => {
    const catalogue = await loadCatalogue(context);
    const entries = toEntries(await listGrades(context.db), catalogue).sort(bestFirst);
    const ofInstitution = new Map(
        [...groupBy(entries, entry => entry.institution.row.id)].map(([id, held]) => [
            id,
            byDiscipline(held),
        ]),
    );
    const disciplinesOf = disciplineFinder(catalogue.programs.values());
    return {
        /** Latest round first, then best grade first. */
        entries,
        partial: entries.every(entry => entry.builtIn),
        codeByName: new Map(entries.map(({graded}) => [graded.discipline, graded.disciplineCode])),
        disciplinesOf,
        gradesOf: (institutionId: string) => [
            ...(ofInstitution.get(institutionId)?.values() ?? []),
        ],
        /** The grade of the discipline that stands behind a bachelor program at an institution. */
        gradeFor: (institutionId: string, program: ProgramReference): DisciplineGrade | null => {
            const held = ofInstitution.get(institutionId);
            return (
                (held &&
                    disciplinesOf(program)
                        .map(code => held.get(code))
                        .find(Boolean)) ??
                null
            );
        },
    };
});
export type Grades = Awaited<ReturnType<typeof loadGrades>>;

export const loadFirstClass = cachedWithCatalogue(async ({db}) =>
    groupBy(await listFirstClassDisciplines(db), row => row.institutionId),
);
