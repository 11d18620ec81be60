import type {DisciplineGrade} from '@college-advisor/contract/grades';

export const PARTIAL_GRADES = '目前只收录了部分领先院校，不是完整结果。';

/** Why a grade was published under another name, or is shared. */
export const evaluatedAsText = ({
    evaluatedAs,
    joint,
}: Pick<DisciplineGrade, 'evaluatedAs' | 'joint'>): string | null => {
    if (joint) {
        return '多地校区合并参评';
    }
    return evaluatedAs && `以“${evaluatedAs}”参评`;
};
