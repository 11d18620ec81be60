import {z} from 'zod';

/** From the best grade down. Institutions below the top 70% are not published at all. */
const GRADES = ['A+', 'A', 'A-', 'B+', 'B', 'B-', 'C+', 'C', 'C-'] as const;

/** Where a grade sorts; one that the scale lacks goes last. */
export const gradeOrder = (grade: string): number => {
    const index = GRADES.findIndex(known => known === grade);
    return index < 0 ? GRADES.length : index;
};

const ROUND_YEARS: Partial<Record<number, number>> = {3: 2012, 4: 2017};

/** 第四轮学科评估（2017） */
export const roundName = (round: number): string => {
    const year = ROUND_YEARS[round];
    return `第${'一二三四五六七八九'[round - 1] ?? round}轮学科评估${year ? `（${year}）` : ''}`;
};

export const disciplineGradeSchema = z.object({
    disciplineCode: z.string(),
    discipline: z.string(),
    grade: z.string(),
    round: z.number().int(),
    /** The name that was evaluated, where it is not the institution's name today. */
    evaluatedAs: z.string().nullable(),
    /** Several campuses were evaluated as one school and share this grade. */
    joint: z.boolean(),
});
export type DisciplineGrade = z.infer<typeof disciplineGradeSchema>;

export const disciplineNameSchema = z.object({code: z.string(), name: z.string()});
export type DisciplineName = z.infer<typeof disciplineNameSchema>;

/** How many hold each grade of the scale, in its order. */
export const countGrades = (rows: readonly {grade: string}[]) =>
    GRADES.map(grade => ({grade, count: rows.filter(row => row.grade === grade).length}));
