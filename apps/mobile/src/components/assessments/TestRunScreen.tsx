import {TEST_NAMES} from '@college-advisor/contract/assessment';
import {useState} from 'react';
import {isTransient, toApiError} from '../../api/errors';
import type {ScreenProps} from '../../config/routes/root';
import {Button} from '../shared/Button';
import {Card} from '../shared/Card';
import {ErrorState} from '../shared/ErrorState';
import {ErrorNotice, Notice} from '../shared/Notice';
import {Screen} from '../shared/Screen';
import {Skeleton} from '../shared/Skeleton';
import {Text} from '../shared/Text';
import {TestSteps} from './TestSteps';
import {useTestRun} from './use-test-run';

export const TestRunScreen = ({route, navigation}: ScreenProps<'TestRun'>) => {
    const {draft, open, openError, saveError, finishError, answer, finish} = useTestRun(
        route.params,
    );
    const [submitting, setSubmitting] = useState(false);

    if (!draft || (openError && !isTransient(toApiError(openError)))) {
        return (
            <Screen title={TEST_NAMES[route.params.test]}>
                {openError ? <ErrorState error={openError} onRetry={open} /> : <Skeleton />}
            </Screen>
        );
    }

    const submit = async () => {
        setSubmitting(true);
        const report = await finish(draft.id);
        setSubmitting(false);
        if (report) {
            navigation.replace('TestReport', {id: report.id});
        }
    };
    const ending = (
        <Card title="都答完了">
            <Text>
                报告会自动保存到“我的报告”。生成之后答案就不能再改了，想改可以先点“上一题”。
            </Text>
            <Button label="生成报告" loading={submitting} onPress={submit} />
            <ErrorNotice error={finishError} />
        </Card>
    );
    const notice = saveError ? (
        <Notice
            live
            kind="warning"
            title={toApiError(saveError).message}
            message="答案都已存在手机上，可以继续作答；上传之后才能生成报告。"
        />
    ) : null;

    return (
        <TestSteps
            key={draft.id}
            draft={draft}
            onAnswer={chosen => answer(draft.id, chosen)}
            ending={ending}
            notice={notice}
        />
    );
};
