import {MAX_TITLE_LENGTH, renameRequestSchema} from '@college-advisor/contract/evaluation';
import type {EvaluationDigest} from '@college-advisor/contract/evaluation-report';
import {useDeleteEvaluationMutation, useRenameEvaluationMutation} from '../../api/evaluations';
import {Dialog} from '../shared/Dialog';
import {ErrorNotice} from '../shared/Notice';
import {TextField} from '../shared/TextField';
import {showToast} from '../shared/toast';
import {useForm} from '../shared/use-form';

interface Props {
    report: EvaluationDigest;
    onClose: () => void;
}

export const RenameDialog = ({report: {id, title}, onClose}: Props) => {
    const [rename] = useRenameEvaluationMutation();
    const form = useForm({
        initialValues: {title},
        schema: renameRequestSchema,
        onSubmit: input =>
            rename({id, ...input})
                .unwrap()
                .then(onClose),
    });
    const confirm = {label: '保存', onPress: form.submitForm, loading: form.isSubmitting};
    return (
        <Dialog visible title="重命名" confirm={confirm} onClose={onClose}>
            <TextField
                label="报告名称"
                autoFocus
                selectTextOnFocus
                maxLength={MAX_TITLE_LENGTH}
                onSubmitEditing={form.submitForm}
                {...form.field('title')}
            />
            <ErrorNotice error={form.failure} />
        </Dialog>
    );
};

export const DeleteDialog = ({
    report,
    onClose,
    onDeleted = onClose,
}: Props & {onDeleted?: () => void}) => {
    const [remove, {isLoading, error}] = useDeleteEvaluationMutation();
    const onPress = async () => {
        if (!(await remove(report.id)).error) {
            showToast('已删除');
            onDeleted();
        }
    };
    return (
        <Dialog
            visible
            title="删除这份评估？"
            message={`「${report.title}」删除后无法恢复。`}
            confirm={{label: '确认删除', destructive: true, loading: isLoading, onPress}}
            onClose={onClose}>
            <ErrorNotice error={error} />
        </Dialog>
    );
};
