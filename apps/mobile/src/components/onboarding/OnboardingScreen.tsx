import {Screen} from '../shared/Screen';
import {Text} from '../shared/Text';
import {ScoreFields} from './ScoreFields';
import {StudentFields} from './StudentFields';
import {SubmitBar} from './SubmitBar';
import {useProfileForm} from './use-profile-form';

export const OnboardingScreen = () => {
    const form = useProfileForm();
    return (
        <Screen
            title="欢迎使用志愿参谋"
            summary={<StudentFields form={form} />}
            footer={<SubmitBar form={form} label="开始使用" />}>
            <ScoreFields form={form} />
            <Text variant="caption" color="secondary" align="center">
                不用注册。这些信息只用来估算录取机会，可以随时在“我的”里修改或删除。
            </Text>
        </Screen>
    );
};
