import {StyleSheet, View} from 'react-native';
import type {z} from 'zod';
import {spacing} from '../../config/theme';
import {Button} from '../shared/Button';
import {ErrorNotice} from '../shared/Notice';
import {TextField} from '../shared/TextField';
import {useForm} from '../shared/use-form';

interface Props<Name extends string> {
    /** The request's one field. */
    name: Name;
    schema: z.ZodType<Record<Name, string>>;
    label: string;
    placeholder: string;
    action: string;
    onSubmit: (input: Record<Name, string>) => Promise<unknown>;
}

/** One typed code and its button: a voucher, an invitation or a referrer's code. */
export const CodeForm = <Name extends string>({
    name,
    schema,
    label,
    placeholder,
    action,
    onSubmit,
}: Props<Name>) => {
    const form = useForm({initialValues: {[name]: ''} as Record<string, string>, schema, onSubmit});
    const {onBlur, ...field} = form.field(name);
    return (
        <View style={styles.form}>
            <TextField
                {...field}
                label={label}
                placeholder={placeholder}
                autoCapitalize="characters"
                autoComplete="off"
                onSubmitEditing={form.submitForm}
            />
            <ErrorNotice error={form.failure} />
            <Button
                variant="secondary"
                label={action}
                loading={form.isSubmitting}
                onPress={form.submitForm}
            />
        </View>
    );
};

const styles = StyleSheet.create({form: {gap: spacing.md}});
