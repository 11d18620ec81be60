import {usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import type {ScreenProps} from '../../config/routes/root';
import {Dialog} from '../shared/Dialog';
import {Screen} from '../shared/Screen';
import {showToast} from '../shared/toast';
import {ScoreFields} from './ScoreFields';
import {StudentFields} from './StudentFields';
import {SubmitBar} from './SubmitBar';
import {useProfileForm} from './use-profile-form';

export const ProfileEditScreen = ({navigation}: ScreenProps<'ProfileEdit'>) => {
    const [saved, setSaved] = useState(false);
    const [leaving, setLeaving] = useState<NavigationAction>();
    const form = useProfileForm(() => setSaved(true));

    usePreventRemove(form.dirty && !saved, ({data}) => setLeaving(data.action));
    useEffect(() => {
        if (saved) {
            showToast('已保存');
            navigation.goBack();
        }
    }, [saved, navigation]);

    return (
        <Screen
            title="考生信息"
            summary={<StudentFields form={form} />}
            footer={<SubmitBar form={form} label="保存" />}>
            <ScoreFields form={form} />
            <Dialog
                visible={leaving !== undefined}
                title="放弃修改？"
                message="刚才改的内容还没有保存。"
                cancelLabel="继续编辑"
                confirm={{
                    label: '放弃',
                    destructive: true,
                    onPress: () => leaving && navigation.dispatch(leaving),
                }}
                onClose={() => setLeaving(undefined)}
            />
        </Screen>
    );
};
