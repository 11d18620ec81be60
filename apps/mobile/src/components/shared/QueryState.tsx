import type {ReactNode} from 'react';
import {isTransient, toApiError} from '../../api/errors';
import {ErrorState} from './ErrorState';
import {Notice, OfflineCopyNotice} from './Notice';
import {Skeleton} from './Skeleton';

/** The part of a query hook's result that the shared states need. */
export interface QueryResult<Data> {
    currentData?: Data;
    error?: unknown;
    isFetching: boolean;
    refetch: () => unknown;
}

interface Props<Data> {
    query: QueryResult<Data>;
    children: (data: Data) => ReactNode;
    /** Keeps an answer on screen, with a warning, when a refresh cannot get through. */
    keepOnFailure?: boolean;
}

/**
 * Draws a query's answer, or its skeleton, failure or VIP gate. An earlier answer is dropped when
 * a refresh fails, because it may belong to an earlier score.
 */
export const QueryState = <Data,>({query, children, keepOnFailure}: Props<Data>) => {
    const {currentData: data, error, isFetching, refetch} = query;
    const kept = keepOnFailure && data !== undefined && isTransient(toApiError(error));
    if (error && !kept && !isFetching) {
        return <ErrorState error={error} onRetry={refetch} />;
    }
    if (data === undefined || (error && !kept)) {
        return <Skeleton />;
    }
    return (
        <>
            {error ? (
                <Notice kind="warning" message={`没能更新：${toApiError(error).message}`} />
            ) : null}
            <OfflineCopyNotice data={data} />
            {children(data)}
        </>
    );
};
