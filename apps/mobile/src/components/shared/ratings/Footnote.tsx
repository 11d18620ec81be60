import type {PropsWithChildren} from 'react';
import {Text} from '../Text';

export const Footnote = ({children}: PropsWithChildren) => (
    <Text variant="caption" color="secondary">
        {children}
    </Text>
);
