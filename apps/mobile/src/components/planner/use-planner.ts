import {PROVINCES} from '@college-advisor/contract/provinces';
import type {ResultQuery} from '../../api/prediction';
import {useAccount, useAppDispatch, useAppSelector, useProfile} from '../../app/hooks';
import {plannerChanged, selectPlannerSettings} from '../../app/slices/planner';

const NO_FILTERS = {};

/** The request that the saved settings stand for, and the way to change them. */
export const usePlanner = () => {
    const dispatch = useAppDispatch();
    const {vip} = useAccount();
    const {filing} = PROVINCES[useProfile().province];
    const {batch, strategy, view, filters} = useAppSelector(selectPlannerSettings);
    const request: Required<ResultQuery> = {
        batch,
        strategy,
        view: view ?? (filing[batch].unit === 'program' ? 'programs' : 'institutions'),
        // Filters left over from a VIP that has lapsed would shut the user out of the free result.
        filters: vip ? filters : NO_FILTERS,
    };
    return {request, change: (changes: Partial<ResultQuery>) => dispatch(plannerChanged(changes))};
};
