import {INVITE_MINUTES, MAX_FAMILY_MEMBERS, type Invite} from '@college-advisor/contract/family';
import {minutesToMilliseconds} from 'date-fns';
import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import {useCreateInviteMutation, useFamilyQuery} from '../../../api/family';
import {spacing} from '../../../config/theme';
import {Button} from '../../shared/Button';
import {Card} from '../../shared/Card';
import {ErrorNotice, Notice} from '../../shared/Notice';
import {Text} from '../../shared/Text';
import {formatCode} from '../../../utils/format-code';

const TICK_MS = 3000;

/** Times the code from its arrival, because the phone's clock may differ from the server's. */
const OpenInvite = ({code, receivedAt}: Pick<Invite, 'code'> & {receivedAt: number}) => {
    const [now, setNow] = useState(receivedAt);
    const minutesLeft = Math.ceil(INVITE_MINUTES - (now - receivedAt) / minutesToMilliseconds(1));
    // Shows a member who has just scanned the code.
    useFamilyQuery(undefined, {pollingInterval: minutesLeft > 0 ? TICK_MS : 0});
    useEffect(() => {
        const timer = setInterval(() => setNow(Date.now()), TICK_MS);
        return () => clearInterval(timer);
    }, []);

    return minutesLeft > 0 ? (
        <View style={styles.invite}>
            <View role="img" aria-label="家庭共享二维码">
                <QRCode value={code} size={180} quietZone={12} />
            </View>
            <Text selectable testID="invite-code" variant="title">
                {formatCode(code)}
            </Text>
            <Text color="secondary" align="center">
                {minutesLeft} 分钟内有效。请家人在“我的 → 家庭共享”里扫码，或输入这串邀请码。
            </Text>
        </View>
    ) : (
        <Notice kind="warning" message="二维码已过期，请重新生成" />
    );
};

export const InviteCard = () => {
    const [createInvite, {data, fulfilledTimeStamp, error, isLoading}] = useCreateInviteMutation();
    return (
        <Card title="把 VIP 共享给家人">
            {data && fulfilledTimeStamp ? (
                <OpenInvite key={data.code} code={data.code} receivedAt={fulfilledTimeStamp} />
            ) : (
                <Text color="secondary">
                    最多 {MAX_FAMILY_MEMBERS} 位家人。家人只共用 VIP，看不到你的信息；你的 VIP
                    到期，他们的也一起到期。
                </Text>
            )}
            <ErrorNotice error={error} />
            <Button
                icon="qrCode"
                label={data ? '重新生成' : '出示二维码'}
                loading={isLoading}
                onPress={createInvite}
            />
        </Card>
    );
};

const styles = StyleSheet.create({invite: {alignItems: 'center', gap: spacing.sm}});
