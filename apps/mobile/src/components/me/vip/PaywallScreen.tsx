import {
    redeemRequestSchema,
    referrerCodeRequestSchema,
    VOUCHER_LENGTH,
} from '@college-advisor/contract/vip';
import {useState} from 'react';
import {
    useCheckReferrerCodeMutation,
    useProductsQuery,
    useRedeemVoucherMutation,
} from '../../../api/vip';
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

export const PaywallScreen = ({route, navigation}: ScreenProps<'Paywall'>) => {
    const account = useAccount();
    const canBuy = useProductsQuery().data?.billing === 'test';
    const [redeem] = useRedeemVoucherMutation();
    const [checkReferrerCode] = useCheckReferrerCodeMutation();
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
                    onDelivered={finish}
                />
                {referrerCode ? (
                    <Notice kind="success" message={`已使用推荐码 ${referrerCode}，上面是优惠价`} />
                ) : null}
                {canBuy && !referrerCode && (
                    <CodeForm
                        name="referrerCode"
                        schema={referrerCodeRequestSchema}
                        label="推荐码（选填）"
                        placeholder="有推荐码可享优惠"
                        action="使用推荐码"
                        onSubmit={input =>
                            checkReferrerCode(input)
                                .unwrap()
                                .then(() => setReferrerCode(input.referrerCode))
                        }
                    />
                )}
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
