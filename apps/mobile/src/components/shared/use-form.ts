import {fieldErrors} from '@college-advisor/contract/errors';
import {useFormik, type FormikErrors, type FormikValues} from 'formik';
import type {z} from 'zod';
import {toApiError, type ApiError} from '../../api/errors';

interface Options<Values, Input> {
    initialValues: Values;
    /** The contract's own schema, so that the form and the server refuse the same things. */
    schema: z.ZodType<Input>;
    /** Turns the fields' text into what the schema takes. */
    toInput?: (values: Values) => unknown;
    /** Await a mutation's `unwrap()`: its refusal then lands on the fields, or in `failure`. */
    onSubmit: (input: Input) => unknown;
    /** Follow `initialValues` when they change. */
    enableReinitialize?: boolean;
}

export const useForm = <Values extends FormikValues, Input>({
    schema,
    toInput = values => values,
    onSubmit,
    ...config
}: Options<Values, Input>) => {
    const formik = useFormik<Values>({
        ...config,
        validate: values => {
            const {error} = schema.safeParse(toInput(values));
            return error ? fieldErrors(error) : {};
        },
        onSubmit: async (values, {setErrors, setStatus}) => {
            setStatus(undefined);
            try {
                await onSubmit(schema.parse(toInput(values)));
            } catch (failure) {
                const error = toApiError(failure);
                if (Object.keys(error.fields ?? {}).some(name => name in values)) {
                    setErrors(error.fields as FormikErrors<Values>);
                } else {
                    setStatus(error);
                }
            }
        },
    });

    const errorOf = (name: keyof Values & string) =>
        formik.touched[name] || formik.submitCount > 0
            ? (formik.errors[name] as string | undefined)
            : undefined;

    return {
        ...formik,
        errorOf,
        /** A refusal that belongs to no field; show it with `ErrorNotice`. */
        failure: formik.status as ApiError | undefined,
        /** Props for a `TextField` or `NumberField`. */
        field: (name: keyof Values & string) => ({
            value: formik.values[name] as string,
            error: errorOf(name),
            onChangeText: (text: string) => formik.setFieldValue(name, text),
            onBlur: () => formik.setFieldTouched(name),
        }),
    };
};
