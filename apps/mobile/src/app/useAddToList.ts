import type {Batch} from '@college-advisor/contract/enums';
import {useAppDispatch, useAppSelector, useProfile} from './hooks';
import {indexOfChoice, placeChoice} from './place-choice';
import {draftSaved, selectDraft, type ListChoice} from './slices/listDraft';

export const useListCount = (batch: Batch): number => {
    const {province} = useProfile();
    return useAppSelector(state => selectDraft(state, province, batch).slots.length);
};

/** `add` returns what to tell the user. A row redraws only when its own `listed` changes. */
export const useAddToList = (choice: ListChoice) => {
    const {province} = useProfile();
    const dispatch = useAppDispatch();
    const listed = useAppSelector(
        state => indexOfChoice(selectDraft(state, province, choice.batch), choice) >= 0,
    );
    const add = (): string =>
        dispatch((_dispatch, getState) => {
            const draft = selectDraft(getState(), province, choice.batch);
            const {slots, message} = placeChoice(draft, choice);
            if (slots) {
                dispatch(draftSaved({...draft, slots}));
            }
            return message;
        });
    return {add, listed};
};
