import {
    BILLING_NOT_SET_UP,
    productIdInTestReceipt,
    type Product,
    type ProductList,
} from '@college-advisor/contract/vip';
import {productsFor} from '@college-advisor/core/products';
import type {Database} from '../../repositories/database';
import type {ReceiptTable} from '../../repositories/tables/accounts';
import {claimReceipt, findReceipt} from '../../repositories/vouchers';
import type {Context} from '../context';
import {invalidFields, Refusal} from '../refusal';
import {hashSecret} from '../secrets';

export const listProducts = ({settings}: Context): ProductList => {
    const items = productsFor(settings.plans, settings.referrerDiscount);
    return {items, total: items.length, billing: settings.demo ? 'test' : 'none'};
};

/** What a receipt paid for. A store's own check belongs here; until then only `--demo` sells. */
export const readReceipt = (
    context: Context,
    receipt: string,
    kinds: readonly Product['kind'][],
) => {
    const {items, billing} = listProducts(context);
    if (billing === 'none') {
        throw new Refusal('billingUnavailable', BILLING_NOT_SET_UP);
    }
    const productId = productIdInTestReceipt(receipt);
    const product = items.find(({id, kind}) => id === productId && kinds.includes(kind));
    if (!product) {
        throw invalidFields({receipt: '购买凭证无效'});
    }
    return {product, hash: hashSecret(receipt)};
};

/** True on a receipt's first use; false when its buyer sends it again, as a restore does. */
export const spendReceipt = async (trx: Database, receipt: ReceiptTable): Promise<boolean> => {
    if (await claimReceipt(trx, receipt)) {
        return true;
    }
    if ((await findReceipt(trx, receipt.hash))?.userId !== receipt.userId) {
        throw new Refusal('alreadyUsed', '这笔购买已用于其他账号');
    }
    return false;
};
