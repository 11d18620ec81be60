import type {Evaluation, SlotReport} from '@college-advisor/contract/evaluation-report';

/** The same choice wherever it stands in the list, and whatever its 调剂 switch says. */
const choiceOf = ({institutionId, groupCode, programs, acceptsReassignment}: SlotReport): string =>
    JSON.stringify([institutionId, groupCode, acceptsReassignment === null && programs[0]?.code]);

/** Copies the earlier figures in, so that the differences outlive the earlier report. */
export const comparedWith = (report: Evaluation, earlier: Evaluation): Evaluation => {
    const {createdAt, student, overall, backtestedOverall, headline} = earlier;
    if (student.province !== report.student.province || earlier.batch !== report.batch) {
        return report;
    }
    const dataChanged =
        earlier.dataVersion !== report.dataVersion || earlier.sample !== report.sample;
    const unmatched = [...earlier.slots];
    return {
        ...report,
        previous: {createdAt, student, overall, backtestedOverall, headline, dataChanged},
        slots: report.slots.map(slot => {
            const index = unmatched.findIndex(other => choiceOf(other) === choiceOf(slot));
            const [before] = index < 0 ? [] : unmatched.splice(index, 1);
            return {...slot, previous: before ? {probability: before.probability} : null};
        }),
    };
};
