import {toApiError} from '../../api/errors';
import {usePredictionQuery} from '../../api/prediction';
import {useProfile} from '../../app/hooks';
import {scoreOf} from '../shared/analysis/wording';
import {usePlanner} from './use-planner';

/** The prediction for the saved settings, never one that was made for an earlier score. */
export const usePrediction = () => {
    const profile = useProfile();
    const blank = (scoreOf(profile) ?? profile.rank ?? profile.juniorRank) === null;
    const query = usePredictionQuery(usePlanner().request, {skip: blank});
    const failure = query.error ? toApiError(query.error) : undefined;
    // The same settings are asked for again when the profile or the membership has changed.
    const outdated = query.isFetching && query.currentData !== undefined;
    const usable = !blank && !failure && !outdated;
    return {
        query: {...query, currentData: usable ? query.currentData : undefined},
        /** Kept while other settings load, so that the controls do not jump. */
        latest: usable ? query.data : undefined,
        blank,
        rankRequest: failure?.code === 'rankRequired' ? failure.message : undefined,
    };
};
