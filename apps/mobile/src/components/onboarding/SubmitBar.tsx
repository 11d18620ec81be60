import {Button} from '../shared/Button';
import {ErrorNotice} from '../shared/Notice';
import {Text} from '../shared/Text';
import type {ProfileForm} from './use-profile-form';

/** The save button, with a pointer to errors that may have scrolled out of sight. */
export const SubmitBar = ({form, label}: {form: ProfileForm; label: string}) => (
    <>
        <ErrorNotice error={form.failure} />
        {form.submitCount > 0 && !form.isValid && (
            <Text variant="caption" color="danger" align="center">
                还有内容需要补充或修改，请看上方的红字
            </Text>
        )}
        <Button label={label} loading={form.isSubmitting} onPress={form.submitForm} />
    </>
);
