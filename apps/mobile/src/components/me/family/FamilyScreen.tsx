import {MAX_FAMILY_MEMBERS} from '@college-advisor/contract/family';
import {useState} from 'react';
import {useFamilyQuery, useRemoveFamilyMemberMutation} from '../../../api/family';
import {useAccount} from '../../../app/hooks';
import type {ScreenProps} from '../../../config/routes/root';
import {formatDate} from '../../../utils/format';
import {Button} from '../../shared/Button';
import {Card} from '../../shared/Card';
import {Dialog} from '../../shared/Dialog';
import {ListRow} from '../../shared/ListRow';
import {QueryState} from '../../shared/QueryState';
import {Screen} from '../../shared/Screen';
import {Text} from '../../shared/Text';
import {toastError} from '../../shared/toast';
import {describeVip} from '../wording';
import {InviteCard} from './InviteCard';

export const FamilyScreen = ({navigation}: ScreenProps<'Family'>) => {
    const account = useAccount();
    const query = useFamilyQuery(undefined, {refetchOnMountOrArgChange: true});
    const [removeMember, {isLoading}] = useRemoveFamilyMemberMutation();
    const [removing, setRemoving] = useState<string>();
    // Removing a member ends the open invitation, so its card starts afresh.
    const [removals, setRemovals] = useState(0);
    const leaving = removing === account.userId;

    const remove = async (userId: string) => {
        await removeMember(userId)
            .unwrap()
            .then(() => setRemovals(removals + 1), toastError);
        setRemoving(undefined);
    };

    return (
        <Screen title="家庭共享" onRefresh={query.refetch}>
            <QueryState query={query} keepOnFailure>
                {({members, joinedAt}) => (
                    <>
                        {account.vipSource !== 'family' && <InviteCard key={removals} />}
                        {members.length > 0 && (
                            <Card flush title={`家庭成员 ${members.length}/${MAX_FAMILY_MEMBERS}`}>
                                {members.map(({userId, joinedAt: since}, index) => (
                                    <ListRow
                                        key={userId}
                                        title={`用户 ${userId}`}
                                        detail={`${formatDate(since)}加入`}
                                        last={index === members.length - 1}
                                        accessory={
                                            <Button
                                                compact
                                                variant="text"
                                                label="移除"
                                                accessibilityLabel={`移除用户 ${userId}`}
                                                onPress={() => setRemoving(userId)}
                                            />
                                        }
                                    />
                                ))}
                            </Card>
                        )}
                        {joinedAt ? (
                            <Card title="你已加入家人的共享">
                                <Text>{`${formatDate(joinedAt)}加入。${describeVip(account)}。`}</Text>
                                <Button
                                    variant="danger"
                                    label="退出共享"
                                    onPress={() => setRemoving(account.userId)}
                                />
                            </Card>
                        ) : (
                            <Card title="使用家人的 VIP">
                                <Text color="secondary">请已开通 VIP 的家人出示二维码。</Text>
                                <Button
                                    variant="secondary"
                                    icon="scan"
                                    label="扫码加入"
                                    onPress={() => navigation.navigate('FamilyJoin')}
                                />
                            </Card>
                        )}
                    </>
                )}
            </QueryState>
            {removing ? (
                <Dialog
                    visible
                    title={leaving ? '退出家庭共享？' : '移除这位成员？'}
                    message={`${leaving ? '你' : '对方'}将不能再使用共享的 VIP，已保存的记录不受影响。`}
                    confirm={{
                        label: leaving ? '退出' : '确定移除',
                        destructive: true,
                        loading: isLoading,
                        onPress: () => remove(removing),
                    }}
                    onClose={() => setRemoving(undefined)}
                />
            ) : null}
        </Screen>
    );
};
