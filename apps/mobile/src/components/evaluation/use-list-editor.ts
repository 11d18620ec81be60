import type {Batch} from '@college-advisor/contract/enums';
import {listProblems} from '@college-advisor/contract/evaluation';
import {toSlotInput} from '@college-advisor/contract/evaluation-report';
import {useState} from 'react';
import {toApiError, type ApiError} from '../../api/errors';
import {useProposeListMutation} from '../../api/evaluations';
import {useAppDispatch, useAppNavigation, useAppSelector, useProfile} from '../../app/hooks';
import {ruleOf} from '../../app/place-choice';
import {draftSaved, selectDraft, type Draft} from '../../app/slices/listDraft';
import {selectPlannerSettings} from '../../app/slices/planner';
import {showToast} from '../shared/toast';
import {useEvaluate} from './use-evaluate';

const proposalText = (added: number, wanted: number): string => {
    if (added === 0) {
        return '按智能填报当前的筛选条件，没有找到可推荐的志愿';
    }
    return added < wanted
        ? `按当前筛选条件只找到 ${added} 个志愿，可在智能填报里放宽条件`
        : `已按智能填报的策略和筛选补上 ${added} 个志愿，请逐个核对`;
};

/** The draft of one batch, with the two requests that the editor makes of it. */
export const useListEditor = (batch: Batch) => {
    const profile = useProfile();
    const {province} = profile;
    const dispatch = useAppDispatch();
    const navigation = useAppNavigation();
    const draft = useAppSelector(state => selectDraft(state, province, batch));
    const {strategy, filters} = useAppSelector(selectPlannerSettings);
    const [sendList, evaluation] = useEvaluate();
    const [sendProposal, proposal] = useProposeListMutation();

    // A refusal is shown only while the list and the student are the ones that it was about.
    const [refusal, setRefusal] = useState<{error: ApiError; about: unknown[]}>();
    const about = [draft, profile];
    const error = refusal?.about.every((part, at) => part === about[at])
        ? refusal.error
        : undefined;
    const refuse = (failure: unknown) => setRefusal({error: toApiError(failure), about});

    const slots = draft.slots.map(toSlotInput);
    const problems = Object.entries({...error?.fields, ...listProblems(slots, ruleOf(draft))});

    /** Reads the draft when called, so that rows need not be drawn again when another changes. */
    const save = (changesTo: (current: Draft) => Partial<Draft>) =>
        dispatch((_dispatch, getState) => {
            const current = selectDraft(getState(), province, batch);
            dispatch(draftSaved({...current, ...changesTo(current)}));
        });

    const evaluate = async () => {
        setRefusal(undefined);
        const result = await sendList({batch, province, slots});
        return result.data
            ? navigation.navigate('EvaluationReport', {id: result.data.id})
            : refuse(result.error);
    };

    const propose = async () => {
        setRefusal(undefined);
        const result = await sendProposal({batch, count: draft.count, slots, strategy, filters});
        if (!result.data) {
            return refuse(result.error);
        }
        const proposed = result.data.slots;
        dispatch((_dispatch, getState) => {
            // An edit made while waiting wins over the proposal.
            if (selectDraft(getState(), province, batch) === draft) {
                save(() => ({slots: proposed}));
                const added = proposed.length - slots.length;
                showToast(proposalText(added, draft.count - slots.length));
            }
        });
    };

    return {
        draft,
        save,
        error,
        problemAt: (index: number) =>
            problems.find(([path]) => path.startsWith(`slots.${index}.`))?.[1],
        evaluate,
        evaluating: evaluation.isLoading,
        propose,
        proposing: proposal.isLoading,
    };
};
export type ListEditor = ReturnType<typeof useListEditor>;
