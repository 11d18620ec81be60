import {applicationSchema, type ReferrerStatus} from '@college-advisor/contract/referrer';
import {useApplyAsReferrerMutation} from '../../../api/referrers';
import {Button} from '../../shared/Button';
import {Card} from '../../shared/Card';
import {ErrorNotice, Notice} from '../../shared/Notice';
import {Text} from '../../shared/Text';
import {TextField} from '../../shared/TextField';
import {showToast} from '../../shared/toast';
import {useForm} from '../../shared/use-form';

export const ApplicationForm = ({status}: {status: ReferrerStatus | null}) => {
    const [apply] = useApplyAsReferrerMutation();
    const form = useForm({
        initialValues: {name: '', phone: ''},
        schema: applicationSchema,
        onSubmit: input =>
            apply(input)
                .unwrap()
                .then(() => showToast('申请已提交')),
    });

    return (
        <>
            {status === 'pending' && (
                <Notice
                    title="正在审核"
                    message="通过后，这里会变成推荐人专区。如果填错了，可以重新提交。"
                />
            )}
            {status === 'rejected' && (
                <Notice
                    kind="warning"
                    title="申请未通过"
                    message="你填写的姓名和手机号已删除，可以重新申请。"
                />
            )}
            <Card title="申请成为推荐人">
                <Text color="secondary">
                    推荐人可以成批购买兑换码，别人用你的推荐码购买 VIP
                    可享优惠。姓名和手机号只用于审核和联系。
                </Text>
                <TextField label="姓名" autoComplete="name" {...form.field('name')} />
                <TextField
                    label="手机号"
                    inputMode="tel"
                    autoComplete="tel"
                    {...form.field('phone')}
                />
                <ErrorNotice error={form.failure} />
                <Button
                    label={status ? '重新提交' : '提交申请'}
                    loading={form.isSubmitting}
                    onPress={form.submitForm}
                />
            </Card>
        </>
    );
};
