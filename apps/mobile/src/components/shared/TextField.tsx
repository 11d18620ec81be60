import {StyleSheet, TextInput, type TextInputProps} from 'react-native';
import {colors} from '../../config/theme';
import {Field, fieldBox, type FieldProps} from './Field';

type Props = FieldProps & Omit<TextInputProps, 'style'>;

export const TextField = ({label, hideLabel, hint, error, style, ...input}: Props) => (
    <Field {...{label, hideLabel, hint, error, style}}>
        <TextInput
            aria-label={label}
            aria-invalid={Boolean(error)}
            autoCorrect={false}
            placeholderTextColor={colors.secondary}
            {...input}
            style={[fieldBox(error), styles.input]}
        />
    </Field>
);

/** Holds text, so that nothing typed is lost; `parseNumber` reads it. */
export const NumberField = (props: Props) => (
    <TextField inputMode="numeric" maxLength={12} {...props} />
);

const styles = StyleSheet.create({input: {color: colors.heading, fontSize: 16}});
