import {EmptyState} from '../shared/EmptyState';
import {usePlanner} from './use-planner';

/** Stands where rows would be: either the filters left none, or there is `otherwise` to say. */
export const NoResults = ({otherwise}: {otherwise: {title: string; message: string}}) => {
    const {request, change} = usePlanner();
    return Object.values(request.filters).some(filter => filter.length > 0) ? (
        <EmptyState
            title="没有符合条件的志愿"
            action={{label: '清除筛选', onPress: () => change({filters: {}})}}
        />
    ) : (
        <EmptyState icon="target" {...otherwise} />
    );
};
