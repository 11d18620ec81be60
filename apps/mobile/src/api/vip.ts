import {
    productListSchema,
    vipExpirySchema,
    type ProductList,
    type VerifyRequest,
    type VipExpiry,
} from '@college-advisor/contract/vip';
import {api} from './base-api';

export const vipApi = api.injectEndpoints({
    endpoints: build => ({
        products: build.query<ProductList, void>({
            query: () => ({url: '/vip/products', schema: productListSchema}),
        }),
        checkReferrerCode: build.mutation<null, {referrerCode: string}>({
            query: body => ({url: '/vip/referral', method: 'POST', body}),
        }),
        verifyReceipt: build.mutation<VipExpiry, VerifyRequest>({
            query: body => ({url: '/vip/verify', method: 'POST', body, schema: vipExpirySchema}),
            invalidatesTags: ['Account'],
        }),
        redeemVoucher: build.mutation<VipExpiry, {code: string}>({
            query: body => ({
                url: '/vouchers/redeem',
                method: 'POST',
                body,
                schema: vipExpirySchema,
            }),
            invalidatesTags: ['Account'],
        }),
    }),
});

export const {
    useProductsQuery,
    useCheckReferrerCodeMutation,
    useVerifyReceiptMutation,
    useRedeemVoucherMutation,
} = vipApi;
