import type {PropsWithChildren} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {spacing} from '../../config/theme';
import {Text} from './Text';

export interface FieldProps {
    label: string;
    /** Keeps the label for screen readers only. */
    hideLabel?: boolean;
    hint?: string;
    error?: string;
    style?: StyleProp<ViewStyle>;
}

/** A control with its label above, and its error or hint below. */
export const Field = ({
    label,
    hideLabel,
    hint,
    error,
    role,
    style,
    children,
}: PropsWithChildren<FieldProps & {role?: 'group' | 'radiogroup'}>) => (
    <View role={role} aria-label={role && label} style={[styles.field, style]}>
        {!hideLabel && (
            <Text bold color="secondary">
                {label}
            </Text>
        )}
        {children}
        {error ? (
            <Text role="alert" aria-live="polite" variant="caption" color="danger" bold>
                {error}
            </Text>
        ) : null}
        {hint && !error ? (
            <Text variant="caption" color="secondary">
                {hint}
            </Text>
        ) : null}
    </View>
);

const styles = StyleSheet.create({field: {gap: spacing.xs}});
