import {z} from 'zod';
import {lineOfText, listOf, typedCodeSchema} from './inputs';

export const VOUCHER_LENGTH = 12;

export const redeemRequestSchema = z.object({
    code: typedCodeSchema.length(VOUCHER_LENGTH, `兑换码为 ${VOUCHER_LENGTH} 位字母和数字`),
});
export const vipExpirySchema = z.object({vipExpiresAt: z.iso.datetime().nullable()});
export type VipExpiry = z.infer<typeof vipExpirySchema>;

export const productSchema = z.object({
    id: z.string(),
    /** `referral` is VIP at the referrer discount; `codes` is a batch of vouchers. */
    kind: z.enum(['vip', 'referral', 'codes']),
    days: z.number().int(),
    quantity: z.number().int(),
    priceFen: z.number().int(),
    listPriceFen: z.number().int(),
});
export type Product = z.infer<typeof productSchema>;

export const productListSchema = listOf(productSchema).extend({
    /** `test` under `--demo`; `none` until a store's receipts can be verified. */
    billing: z.enum(['test', 'none']),
});
export type ProductList = z.infer<typeof productListSchema>;

export const BILLING_NOT_SET_UP = '应用商店支付尚未开通，请使用兑换码';

export const referrerCodeRequestSchema = z.object({referrerCode: typedCodeSchema});

export const receiptRequestSchema = z.object({receipt: lineOfText(16_000).min(1)});
export const verifyRequestSchema = receiptRequestSchema.extend({
    referrerCode: typedCodeSchema.optional(),
});
export type VerifyRequest = z.infer<typeof verifyRequestSchema>;

/** The receipts that the app's local billing issues and a `--demo` server accepts. */
export const testReceipt = (productId: string, transactionId: string): string =>
    `test:${productId}:${transactionId}`;
export const productIdInTestReceipt = (receipt: string): string | undefined =>
    /^test:([^:]+):[^:]+$/.exec(receipt)?.[1];
