import {SHARE_CODE_LENGTH, shareCodeSchema} from '@college-advisor/contract/assessment';
import {useReadSharedTestMutation} from '../../api/assessments';
import {Button} from '../shared/Button';
import {Card} from '../shared/Card';
import {ErrorNotice} from '../shared/Notice';
import {Screen} from '../shared/Screen';
import {TextField} from '../shared/TextField';
import {useForm} from '../shared/use-form';
import {ResultView} from './ResultView';

/** The whole shared message may be pasted in place of the code that it holds. */
const codeIn = (text: string) => /分享码[：:]([^。]+)/u.exec(text)?.[1] ?? text;

export const SharedReportScreen = () => {
    const [readShared, {data: result}] = useReadSharedTestMutation();
    const form = useForm({
        initialValues: {code: ''},
        schema: shareCodeSchema,
        toInput: ({code}) => ({code: codeIn(code)}),
        onSubmit: input => readShared(input).unwrap(),
    });

    return (
        <Screen title="别人分享的报告">
            {result ? (
                <ResultView result={result} />
            ) : (
                <Card>
                    <TextField
                        label="分享码"
                        hint={`${SHARE_CODE_LENGTH} 位字母和数字，也可以粘贴对方发来的整段话`}
                        autoCapitalize="characters"
                        onSubmitEditing={form.submitForm}
                        {...form.field('code')}
                    />
                    <ErrorNotice error={form.failure} />
                    <Button
                        label="查看报告"
                        loading={form.isSubmitting}
                        onPress={form.submitForm}
                    />
                </Card>
            )}
        </Screen>
    );
};
