import type {Product} from '@college-advisor/contract/vip';

const CODES_PER_BATCH = 10;

interface Plan {
    days: number;
    priceFen: number;
}

/** Stores sell fixed prices, so the discounted plan and the batch are products of their own. */
export const productsFor = (plans: readonly Plan[], discountPercent: number): Product[] =>
    plans.flatMap(({days, priceFen}) => {
        const discounted = Math.round((priceFen * (100 - discountPercent)) / 100);
        const product = (kind: Product['kind'], quantity: number, each: number): Product => ({
            id: `${kind}.${days}`,
            kind,
            days,
            quantity,
            priceFen: each * quantity,
            listPriceFen: priceFen * quantity,
        });
        return [
            product('vip', 1, priceFen),
            product('referral', 1, discounted),
            product('codes', CODES_PER_BATCH, discounted),
        ];
    });
