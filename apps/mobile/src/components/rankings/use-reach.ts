import type {ReachMode, TableReach} from '@college-advisor/contract/reach';
import {toApiError} from '../../api/errors';
import {useAccount, useAppSelector} from '../../app/hooks';
import {selectReach} from '../../app/slices/reach';
import type {QueryResult} from '../shared/QueryState';

export const useReachMode = (): ReachMode | undefined => {
    const {mode} = useAppSelector(selectReach);
    return useAccount().vip ? mode : undefined;
};

export interface ReachState {
    mode: ReachMode | undefined;
    /** What the chances on screen rest on. */
    basis: TableReach | null;
    /** Why there are none: the student has no usable score or rank yet. */
    needsScore: string | null;
}

/** Which of a table's two queries to show. Without a usable score the plain one stays up. */
export const chooseTable = <Query extends QueryResult<{pages: {reach: TableReach | null}[]}>>(
    mode: ReachMode | undefined,
    plain: Query,
    withChances: Query,
): {query: Query; reach: ReachState} => {
    const failure = mode && withChances.error ? toApiError(withChances.error) : undefined;
    const needsScore = failure?.code === 'rankRequired' ? failure.message : null;
    const query = mode && !needsScore ? withChances : plain;
    const basis = query.error ? null : (query.currentData?.pages[0]?.reach ?? null);
    return {query, reach: {mode, basis, needsScore}};
};
