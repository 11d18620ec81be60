import {productSchema} from '@college-advisor/contract/vip';
import {z} from 'zod';
import {readDocument, writeDocument} from './documents';

const KEY = 'test-purchases';

const purchasesSchema = z.array(
    productSchema.pick({kind: true, days: true}).extend({
        receipt: z.string(),
        referrerCode: z.string().optional(),
        boughtAt: z.string(),
    }),
);

/** The local billing's record of purchases, which a real store would keep for itself. */
export const readTestPurchases = async () => (await readDocument(KEY, purchasesSchema)) ?? [];

export const saveTestPurchases = (purchases: z.infer<typeof purchasesSchema>) =>
    writeDocument(KEY, purchases);
