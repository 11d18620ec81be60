import {Children, useDeferredValue, type PropsWithChildren} from 'react';

/**
 * Draws the first `count` children at once and the others straight afterwards, so that what is out
 * of view does not hold up what is in it. `count` children must reach the foot of a tall phone.
 */
export const TopFirst = ({count, children}: PropsWithChildren<{count: number}>) =>
    Children.toArray(children).slice(0, useDeferredValue(Infinity, count));
