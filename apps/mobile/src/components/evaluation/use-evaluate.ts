import type {EvaluationRequest} from '@college-advisor/contract/evaluation';
import {nanoid} from '@reduxjs/toolkit';
import {useRef} from 'react';
import {useEvaluateListMutation} from '../../api/evaluations';
import {useProfile} from '../../app/hooks';

/** Trying the same list again after a failure reuses its key, so a lost answer saves nothing twice. */
export const useEvaluate = () => {
    const profile = useProfile();
    const [send, state] = useEvaluateListMutation();
    const unanswered = useRef<{content: string; requestId: string}>(null);

    const evaluate = async (request: EvaluationRequest) => {
        const content = JSON.stringify([request, profile]);
        if (unanswered.current?.content !== content) {
            unanswered.current = {content, requestId: nanoid()};
        }
        const result = await send({...request, requestId: unanswered.current.requestId});
        if (result.data) {
            unanswered.current = null;
        }
        return result;
    };
    return [evaluate, state] as const;
};
