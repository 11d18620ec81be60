import type {DisciplineName} from '@college-advisor/contract/grades';
import {memoise} from '@college-advisor/core/names/memoise';
import type {KinshipOf} from '@college-advisor/core/ratings/subject-line';
import {loadCatalogue} from '../catalogue';
import type {Context} from '../context';
import {loadGrades} from './grades';

/** 电气工程及其自动化 is 电气工程 itself, 电气类 its category, and 电缆工程 a sibling. */
export const disciplineKinship = async (
    context: Context,
    discipline: DisciplineName,
): Promise<KinshipOf> => {
    const {disciplinesOf} = await loadGrades(context);
    return memoise(name => {
        if (name !== discipline.name && !disciplinesOf({name}).includes(discipline.code)) {
            return null;
        }
        if (name.endsWith('类')) {
            return 'category';
        }
        return name.startsWith(discipline.name) ? 'same' : 'related';
    });
};

/** A table of one program counts that program and its category, and no sibling. */
export const programKinship = async (context: Context, subject: string): Promise<KinshipOf> => {
    const programs = [...(await loadCatalogue(context)).programs.values()];
    const program = programs.find(({name, level}) => name === subject && level === 'bachelor');
    return name => {
        if (name === subject) {
            return 'same';
        }
        return name === program?.category ? 'category' : null;
    };
};
