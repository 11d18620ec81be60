import type {SlotInput} from '@college-advisor/contract/evaluation';
import {
    namedSlotSchema,
    toSlotInput,
    type Evaluation,
    type Fix,
    type NamedSlot,
} from '@college-advisor/contract/evaluation-report';
import {useState} from 'react';
import {useAppDispatch, useAppNavigation, useAppSelector} from '../../app/hooks';
import {draftSaved, selectDraft} from '../../app/slices/listDraft';
import {showToast} from '../shared/toast';
import {useEvaluate} from './use-evaluate';

const sameList = (a: NamedSlot[], b: NamedSlot[]): boolean =>
    JSON.stringify(a.map(toSlotInput)) === JSON.stringify(b.map(toSlotInput));

/** What can be done from a report. None of it changes the report itself. */
export const useReportActions = (report: Evaluation) => {
    const {id, batch, student} = report;
    const dispatch = useAppDispatch();
    const navigation = useAppNavigation();
    const draft = useAppSelector(state => selectDraft(state, student.province, batch));
    const [evaluate, {isLoading, error}] = useEvaluate();
    const [lastFix, setLastFix] = useState<Fix>();
    const isTheDraft = sameList(draft.slots, report.slots);

    const makeDraft = ({slots}: Evaluation) =>
        dispatch(draftSaved({...draft, slots: slots.map(slot => namedSlotSchema.parse(slot))}));

    const evaluateAgain = async (fix?: Fix) => {
        setLastFix(fix);
        const slots: SlotInput[] = fix?.slots ?? report.slots.map(toSlotInput);
        const {data} = await evaluate({batch, province: student.province, slots, basedOn: id});
        if (!data) {
            return;
        }
        // A draft that has moved on since this report is the user's newer work.
        if (fix && isTheDraft) {
            makeDraft(data);
        }
        showToast(
            fix && isTheDraft ? '志愿表已修改，这是新的评估' : '这是新的评估，原报告仍在评估记录里',
        );
        navigation.replace('EvaluationReport', {id: data.id});
    };

    return {
        error,
        busy: isLoading,
        lastFix,
        evaluateAgain,
        wouldReplaceDraft: draft.slots.length > 0 && !isTheDraft,
        openAsDraft: () => {
            makeDraft(report);
            navigation.navigate('EvaluationEditor', {batch}, {pop: true});
        },
    };
};
