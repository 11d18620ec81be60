import {StyleSheet, TextInput, type TextInputProps} from 'react-native';
import {colors, radii, spacing, TOUCH_TARGET} from '../../config/theme';
import {Field, type FieldProps} from './Field';

type Props = FieldProps & Omit<TextInputProps, 'style'>;

export const TextField = ({label, hideLabel, hint, error, style, ...input}: Props) => (
    <Field {...{label, hideLabel, hint, error, style}}>
        <TextInput
            aria-label={label}
            aria-invalid={Boolean(error)}
            autoCorrect={false}
            placeholderTextColor={colors.secondary}
            {...input}
            style={[styles.input, Boolean(error) && styles.invalid]}
        />
    </Field>
);

/** Holds text, so that nothing typed is lost; `parseNumber` reads it. */
export const NumberField = (props: Props) => (
    <TextField inputMode="numeric" maxLength={12} {...props} />
);

const styles = StyleSheet.create({
    input: {
        minHeight: TOUCH_TARGET,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm,
        borderRadius: radii.cell,
        borderWidth: 1,
        borderColor: colors.outline,
        backgroundColor: colors.fieldTint,
        color: colors.heading,
        fontSize: 16,
    },
    invalid: {borderColor: colors.danger},
});
