import type {DisciplineName} from '@college-advisor/contract/grades';
import {memoise} from '@college-advisor/core/names/memoise';
import type {KinshipOf} from '@college-advisor/core/ratings/subject-line';
import {loadCatalogue} from '../catalogue';
import type {Context} from '../context';
import {loadGrades} from './grades';

/** 电气工程及其自动化 and 电气类 are 电气工程's own, and 电缆工程 is a sibling. */
export const disciplineKinship = async (
    context: Context,
    discipline: DisciplineName,
): Promise<KinshipOf> => {
    const {disciplinesOf} = await loadGrades(context);
    return memoise(name => {
        if (name !== discipline.name && !disciplinesOf({name}).includes(discipline.code)) {
            return null;
        }
        return name.endsWith('类') || name.startsWith(discipline.name) ? 'own' : 'sibling';
    });
};

/** A table of one program counts that program and its category, and no sibling. */
export const programKinship = async (context: Context, subject: string): Promise<KinshipOf> => {
    const programs = [...(await loadCatalogue(context)).programs.values()];
    const program = programs.find(({name, level}) => name === subject && level === 'bachelor');
    return name => (name === subject || name === program?.category ? 'own' : null);
};
