import {findingFor, type Rule} from './rule';

export const belowBatchLine: Rule = ({student, slots, missedBatchLine}) => {
    if (!missedBatchLine) {
        return [];
    }
    const result = student.score === null ? '你的位次' : `${student.score} 分`;
    const line = `${missedBatchLine.year} 年的批次线 ${missedBatchLine.score} 分`;
    const barred = slots.some(slot => slot.status === 'belowBatchLine');
    return findingFor(slots, names => ({
        code: 'belowBatchLine',
        severity: 'danger',
        risk: barred ? 2 : 0,
        title: barred ? '分数未到批次线，不能填报这一批' : '分数可能到不了批次线',
        message: barred
            ? `${result}低于 ${line}，${names}都不会被投档。请改填下一批次，并留意征集志愿是否降分。`
            : `${result}低于 ${line}。今年如果也不到线，${names}都不会被投档，请同时准备下一批次。`,
    }));
};
