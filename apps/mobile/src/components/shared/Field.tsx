import type {PropsWithChildren} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {colors, radii, spacing, TOUCH_TARGET} from '../../config/theme';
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

/** The outlined box of an input, or of a button that stands in for one. */
export const fieldBox = (error: string | undefined) => [
    styles.box,
    Boolean(error) && styles.invalid,
];

const styles = StyleSheet.create({
    field: {gap: spacing.xs},
    box: {
        minHeight: TOUCH_TARGET,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm,
        borderRadius: radii.cell,
        borderWidth: 1,
        borderColor: colors.outline,
        backgroundColor: colors.fieldTint,
    },
    invalid: {borderColor: colors.danger},
});
