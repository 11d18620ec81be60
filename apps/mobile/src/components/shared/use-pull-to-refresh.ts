import {useState} from 'react';

/** Props for a refresh control that spins only for a pull, not for loading in the background. */
export const usePullToRefresh = (reload: (() => unknown) | undefined) => {
    const [refreshing, setRefreshing] = useState(false);
    return (
        reload && {
            refreshing,
            onRefresh: () => {
                setRefreshing(true);
                return Promise.resolve(reload()).finally(() => setRefreshing(false));
            },
        }
    );
};
