import {useState} from 'react';
import {useDeleteAccountMutation} from '../../api/account-deletion';
import {useAccount, useAppDispatch} from '../../app/hooks';
import {eraseDevice} from '../../app/store';
import {Button} from '../shared/Button';
import {Card} from '../shared/Card';
import {Dialog} from '../shared/Dialog';
import {ErrorNotice} from '../shared/Notice';
import {Screen} from '../shared/Screen';
import {Text} from '../shared/Text';

const SECTIONS = {
    我们保存什么:
        '你填写的称呼、省份、科类、选科、分数和位次，你的收藏、评估记录和测评作答，以及会员和家庭共享的记录。称呼不必是真名。只有申请成为推荐人时，才会保存姓名和手机号。',
    我们不收集什么:
        '不收集身份证号、准考证号、位置和通讯录，没有广告和第三方统计。相机只用来扫描家庭共享二维码，画面不会上传。',
    谁能看到:
        '家庭成员只共用 VIP，看不到彼此的信息。测评报告只有在你把分享码交给别人之后，对方才能看到。',
    账号跟着这部手机:
        '账号不用注册，凭这部手机上的密钥识别。卸载应用或清除应用数据之后，账号和 VIP 无法找回。',
};

export const PrivacyScreen = () => {
    const dispatch = useAppDispatch();
    const {vipSource} = useAccount();
    const [asking, setAsking] = useState(false);
    const [deleteAccount, {error, isLoading}] = useDeleteAccountMutation();

    const confirm = async () => {
        if (!(await deleteAccount()).error) {
            await dispatch(eraseDevice());
        }
    };

    return (
        <Screen title="隐私与注销账号">
            {Object.entries(SECTIONS).map(([title, text]) => (
                <Card key={title} title={title}>
                    <Text>{text}</Text>
                </Card>
            ))}
            <Button
                variant="danger"
                icon="trash"
                label="注销账号"
                onPress={() => setAsking(true)}
            />
            <Dialog
                visible={asking}
                title="确定注销账号？"
                message={`考生信息、收藏、评估记录和测评报告会从服务器和这部手机上删除，分享码和家庭共享随之失效${vipSource === 'own' ? '，剩余的 VIP 也会作废' : ''}。注销后无法恢复。`}
                confirm={{
                    label: '确定注销',
                    destructive: true,
                    loading: isLoading,
                    onPress: confirm,
                }}
                onClose={() => setAsking(false)}>
                <ErrorNotice error={error} />
            </Dialog>
        </Screen>
    );
};
