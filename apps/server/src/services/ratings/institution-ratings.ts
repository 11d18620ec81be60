import type {InstitutionRatings} from '@college-advisor/contract/ratings';
import {explainDiscipline} from '@college-advisor/core/ratings/discipline-explanations';
import {ranksByEdition} from '@college-advisor/core/ratings/institution-ranks';
import {listRanksOfInstitution} from '../../repositories/ratings';
import type {Context} from '../context';
import {loadFirstClass, loadGrades} from './grades';
import {loadRankingIndex} from './ranking-index';

const SELF_DETERMINED = '学校自主确定建设学科，教育部公布的名单中没有逐一列出。';

const firstClassOf = async (context: Context, institutionId: string) => {
    const {codeByName} = await loadGrades(context);
    return ((await loadFirstClass(context)).get(institutionId) ?? [])
        .map(({discipline, department}) => ({
            discipline,
            department,
            disciplineCode: codeByName.get(discipline ?? '') ?? null,
            explanation: discipline ? explainDiscipline(discipline) : SELF_DETERMINED,
        }))
        .sort((a, b) =>
            (a.disciplineCode ?? `z${a.discipline}`).localeCompare(
                b.disciplineCode ?? `z${b.discipline}`,
            ),
        );
};

/** Only what was published for this very institution: a campus or namesake inherits nothing. */
export const institutionRatings = async (
    context: Context,
    institutionId: string,
): Promise<InstitutionRatings> => {
    const grades = await loadGrades(context);
    const index = await loadRankingIndex(context);
    return {
        rankings: ranksByEdition(await listRanksOfInstitution(context.db, institutionId)),
        disciplineEvaluations: grades.gradesOf(institutionId),
        firstClassDisciplines: await firstClassOf(context, institutionId),
        partialGrades: grades.partial,
        partialRankings: index.every(({lists}) => lists.every(list => list.builtIn)),
    };
};
