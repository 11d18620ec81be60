import {useMemo, useState} from 'react';
import {useBuyCodeBatchMutation} from '../../api/referrers';
import {useVerifyReceiptMutation, vipApi} from '../../api/vip';
import {useAppDispatch} from '../../app/hooks';
import {createLocalBilling, type Purchase, type PurchaseResult} from '../../platform/billing';
import {showToast} from '../shared/toast';

const PAYMENT_FAILED = {code: 'billingUnavailable', message: '支付没有成功，未扣款，请重试'};

/** Pays through the billing service, then has the server deliver what the receipt is for. */
export const useCheckout = () => {
    const dispatch = useAppDispatch();
    const [verifyReceipt] = useVerifyReceiptMutation();
    const [buyCodeBatch] = useBuyCodeBatchMutation();
    const [testOutcome, setTestOutcome] = useState<PurchaseResult['status']>('success');
    const [{busy, error}, setProgress] = useState<{busy?: boolean; error?: unknown}>({});

    const billing = useMemo(() => {
        const fetchProducts = vipApi.endpoints.products.initiate(undefined, {
            forceRefetch: true,
            subscribe: false,
        });
        return createLocalBilling(
            async () => (await dispatch(fetchProducts).unwrap()).items,
            testOutcome,
        );
    }, [dispatch, testOutcome]);

    const deliver = ({kind, receipt, referrerCode}: Purchase) =>
        kind === 'codes'
            ? buyCodeBatch({receipt}).unwrap()
            : verifyReceipt({receipt, referrerCode}).unwrap();

    const track = async (work: () => Promise<void>) => {
        setProgress({busy: true});
        await work().then(
            () => setProgress({}),
            (failure: unknown) => setProgress({error: failure}),
        );
    };

    const buy = (productId: string, onDelivered: () => void, referrerCode?: string) =>
        track(async () => {
            const result = await billing.purchase(productId, referrerCode);
            if (result.status === 'success') {
                await deliver(result.purchase);
                return onDelivered();
            }
            return result.status === 'cancelled'
                ? showToast('已取消支付')
                : Promise.reject(PAYMENT_FAILED);
        });

    /** The server counts each receipt once, so sending them all again is safe. */
    const restore = () =>
        track(async () => {
            const purchases = await billing.restore();
            const results = await Promise.allSettled(purchases.map(deliver));
            const failed = results.find(result => result.status === 'rejected');
            if (failed) {
                throw failed.reason;
            }
            showToast(purchases.length > 0 ? '购买已恢复' : '没有可以恢复的购买');
        });

    return {billing, buy, restore, busy, error, testOutcome, setTestOutcome};
};
