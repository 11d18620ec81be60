import type {TestAnswer, TestChoice} from '@college-advisor/contract/assessment';
import {useCallback, useEffect, useRef, useState} from 'react';
import {assessmentsApi, useFinishTestMutation, useOpenTestMutation} from '../../api/assessments';
import {useAccount, useAppDispatch, useAppSelector, useIsOnline} from '../../app/hooks';
import {
    answerChosen,
    draftOf,
    firstUnsavedAnswer,
    selectTestDrafts,
} from '../../app/slices/testDrafts';
import type {AppStore} from '../../app/store';

/** Sends the first answer that the server lacks, and resolves to whether there was one. */
const saveNextAnswer =
    (choice: TestChoice) =>
    async (dispatch: AppStore['dispatch'], getState: AppStore['getState']) => {
        const draft = draftOf(selectTestDrafts(getState()), choice);
        const unsaved = draft && firstUnsavedAnswer(draft);
        if (unsaved) {
            const request = assessmentsApi.endpoints.saveTestAnswer.initiate(
                {id: draft.id, ...unsaved},
                {track: false},
            );
            await dispatch(request).unwrap();
        }
        return Boolean(unsaved);
    };

/** Answers are kept on the phone at once and sent in the background, one at a time. */
export const useTestRun = (choice: TestChoice) => {
    const dispatch = useAppDispatch();
    const draft = useAppSelector(state => draftOf(selectTestDrafts(state), choice));
    const [openTest, opening] = useOpenTestMutation();
    const [finishTest, finishing] = useFinishTestMutation();
    const [saveError, setSaveError] = useState<unknown>();
    const saving = useRef<Promise<boolean>>(undefined);
    const opened = useRef(false);
    const {vip} = useAccount();
    const online = useIsOnline();

    /** Resolves to whether everything is saved. Calls made meanwhile share the same run. */
    const saveAnswers = useCallback(() => {
        const saveAll = async () => {
            try {
                while (await dispatch(saveNextAnswer(choice))) {
                    setSaveError(undefined);
                }
                return true;
            } catch (error) {
                setSaveError(error);
                return false;
            } finally {
                saving.current = undefined;
            }
        };
        return (saving.current ??= saveAll());
    }, [choice, dispatch]);

    const open = useCallback(async () => {
        // Never twice: if a report's arrival was missed, opening again would start a new attempt.
        if (!opened.current && (await openTest(choice)).data) {
            opened.current = true;
        }
        if (opened.current) {
            await saveAnswers();
        }
    }, [choice, openTest, saveAnswers]);

    // Tried again when the connection returns or the student has bought VIP.
    useEffect(() => {
        void open();
    }, [open, online, vip]);

    return {
        draft,
        open,
        openError: opening.error,
        saveError,
        finishError: finishing.error,
        answer: (id: string, answer: TestAnswer) => {
            dispatch(answerChosen({id, ...answer}));
            void saveAnswers();
        },
        finish: async (id: string) =>
            (await saveAnswers()) ? (await finishTest(id)).data : undefined,
    };
};
