import {median} from 'simple-statistics';
import {groupBy} from '@college-advisor/contract/collections';
import type {Cut} from './cut';

/** Something measured on one line. */
export interface Observation {
    head: Cut;
    value: number;
}

/** Medians by a field. One of n values counts for n / (n + doubt), so a few lines move little. */
export const shrunkMedians = (observed: readonly Observation[], field: keyof Cut, doubt: number) =>
    new Map(
        [...groupBy(observed, ({head}) => head[field])].map(([key, group]) => [
            key,
            (median(group.map(({value}) => value)) * group.length) / (group.length + doubt),
        ]),
    );

/** What is left of each value once the shrunk median of its like is taken out. */
export const beyond = (observed: readonly Observation[], field: keyof Cut, doubt: number) => {
    const medians = shrunkMedians(observed, field, doubt);
    return observed.map(({head, value}) => ({head, value: value - medians.get(head[field])!}));
};
