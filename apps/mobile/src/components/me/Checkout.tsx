import {BILLING_NOT_SET_UP, type Product} from '@college-advisor/contract/vip';
import {useEffect, useState, type ReactNode} from 'react';
import {useProductsQuery} from '../../api/vip';
import {useAccount} from '../../app/hooks';
import {Button} from '../shared/Button';
import {ChipChoice} from '../shared/ChipGroup';
import {ErrorNotice, Notice} from '../shared/Notice';
import {optionsOf} from '../shared/options';
import {QueryState} from '../shared/QueryState';
import {ProductChoice} from './ProductChoice';
import {useCheckout} from './use-checkout';
import {formatPrice} from './wording';

const TEST_OUTCOMES = optionsOf({success: '成功', cancelled: '取消', failed: '失败'});

interface Props {
    kind: Product['kind'];
    referrerCode?: string;
    onDelivered: () => void;
    /** Shown in place of the products while the server cannot verify a store's receipts. */
    unavailable?: string;
    /** Goes between the products and the buy button. */
    children?: ReactNode;
}

/** The products of one kind, with their buy and restore buttons. */
export const Checkout = ({
    kind,
    referrerCode,
    onDelivered,
    unavailable = BILLING_NOT_SET_UP,
    children,
}: Props) => {
    const query = useProductsQuery();
    const {vip} = useAccount();
    const {billing, buy, restore, busy, error, testOutcome, setTestOutcome} = useCheckout();
    const [days, setDays] = useState<number>();
    const [paidForVip, setPaidForVip] = useState(false);

    useEffect(() => {
        if (!busy) {
            void billing.entitlement().then(paid => setPaidForVip(paid.vip));
        }
    }, [billing, busy]);

    return (
        <QueryState query={query} keepOnFailure>
            {products => {
                const offered = products.items.filter(product => product.kind === kind);
                const chosen = offered.find(product => product.days === days) ?? offered[0];
                if (products.billing === 'none' || !chosen) {
                    return <Notice message={unavailable} />;
                }
                return (
                    <>
                        <ProductChoice
                            products={offered}
                            chosen={chosen}
                            onChoose={product => setDays(product.days)}
                        />
                        {children}
                        <ChipChoice
                            label="测试支付的结果（不会扣款）"
                            options={TEST_OUTCOMES}
                            value={testOutcome}
                            onChange={setTestOutcome}
                        />
                        <ErrorNotice error={error} />
                        {paidForVip && !vip && !busy && (
                            <Notice
                                kind="warning"
                                message="有一笔购买还没有到账，请点“恢复购买”，不用重复付款。"
                            />
                        )}
                        <Button
                            label={`支付 ${formatPrice(chosen.priceFen)}`}
                            loading={busy}
                            onPress={() => buy(chosen.id, onDelivered, referrerCode)}
                        />
                        <Button
                            variant="text"
                            compact
                            label="恢复购买"
                            disabled={busy}
                            onPress={restore}
                        />
                    </>
                );
            }}
        </QueryState>
    );
};
