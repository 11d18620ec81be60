import {redeemRequestSchema, VOUCHER_LENGTH} from '@college-advisor/contract/vip';
import {useState} from 'react';
import {useRedeemVoucherMutation} from '../../../api/vip';
import {useAccount} from '../../../app/hooks';
import type {ScreenProps} from '../../../config/routes/root';
import {Card} from '../../shared/Card';
import {Notice} from '../../shared/Notice';
import {Screen} from '../../shared/Screen';
import {showToast} from '../../shared/toast';
import {Checkout} from '../Checkout';
import {CodeForm} from '../CodeForm';
import {describeVip} from '../wording';
import {Benefits} from './Benefits';
import {ReferrerCodeEntry} from './ReferrerCodeEntry';

export const PaywallScreen = ({route, navigation}: ScreenProps<'Paywall'>) => {
    const account = useAccount();
    const [redeem] = useRedeemVoucherMutation();
    const [referrerCode, setReferrerCode] = useState<string>();
    const reason = route.params?.reason;

    const finish = () => {
        showToast('VIP 已到账');
        if (navigation.isFocused()) {
            navigation.goBack();
        }
    };

    return (
        <Screen title="开通 VIP">
            {reason && !account.vip ? <Notice icon="lock" message={reason} /> : null}
            {account.vipExpiresAt && (
                <Notice kind={account.vip ? 'success' : 'warning'} message={describeVip(account)} />
            )}
            <Benefits />
            <Card title="购买">
                <Checkout
                    kind={referrerCode ? 'referral' : 'vip'}
                    referrerCode={referrerCode}
                    onDelivered={finish}>
                    <ReferrerCodeEntry code={referrerCode} onAccepted={setReferrerCode} />
                </Checkout>
            </Card>
            <Card title="用兑换码开通">
                <CodeForm
                    name="code"
                    schema={redeemRequestSchema}
                    label="兑换码"
                    placeholder={`${VOUCHER_LENGTH} 位字母和数字，不分大小写`}
                    action="兑换"
                    onSubmit={input => redeem(input).unwrap().then(finish)}
                />
            </Card>
        </Screen>
    );
};
