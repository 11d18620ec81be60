import type {PropsWithChildren} from 'react';
import {Text} from './Text';

/** Small grey print. */
export const Footnote = ({children}: PropsWithChildren) => (
    <Text variant="caption" color="secondary">
        {children}
    </Text>
);
