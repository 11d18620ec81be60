import {
    productListSchema,
    redeemRequestSchema,
    referrerCodeRequestSchema,
    verifyRequestSchema,
    vipExpirySchema,
} from '@college-advisor/contract/vip';
import {requireReferral, verifyPurchase} from '../services/accounts/purchases';
import {listProducts} from '../services/accounts/receipts';
import {redeemVoucher} from '../services/accounts/vouchers';
import type {Routes} from './api';

export const vipRoutes: Routes = (api, context) => {
    api.get('/vip/products', {schema: {response: {200: productListSchema}}}, async () =>
        listProducts(context),
    );
    api.post(
        '/vip/referral',
        {schema: {body: referrerCodeRequestSchema, response: {200: referrerCodeRequestSchema}}},
        async ({caller, body}) => {
            await requireReferral(context, caller, body.referrerCode);
            return body;
        },
    );
    api.post(
        '/vip/verify',
        {schema: {body: verifyRequestSchema, response: {200: vipExpirySchema}}},
        ({caller, body}) => verifyPurchase(context, caller, body),
    );
    api.post(
        '/vouchers/redeem',
        {schema: {body: redeemRequestSchema, response: {200: vipExpirySchema}}},
        ({caller, body}) => redeemVoucher(context, caller, body.code),
    );
};
