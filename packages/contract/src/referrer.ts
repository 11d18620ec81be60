import {z} from 'zod';
import {lineOfText} from './inputs';

export const applicationSchema = z.object({
    name: lineOfText(20).min(1, '请输入姓名'),
    phone: z
        .string({error: '请输入手机号'})
        .max(30, '请输入 11 位手机号')
        .overwrite(text => text.normalize('NFKC').replace(/^\s*\+86|[\s-]/g, ''))
        .regex(/^1[3-9]\d{9}$/, '请输入 11 位手机号'),
});
export type Application = z.infer<typeof applicationSchema>;

export const REFERRER_STATUSES = ['pending', 'approved', 'rejected'] as const;
export type ReferrerStatus = (typeof REFERRER_STATUSES)[number];

export const referrerSchema = z.object({
    /** Null for someone who has not applied. */
    status: z.enum(REFERRER_STATUSES).nullable(),
    /** Gives buyers the discount; set while approved. */
    code: z.string().nullable(),
});
export type Referrer = z.infer<typeof referrerSchema>;

export const codeBatchSchema = z.object({
    id: z.string(),
    count: z.number().int(),
    days: z.number().int(),
    createdAt: z.iso.datetime(),
});
export type CodeBatch = z.infer<typeof codeBatchSchema>;

export const referrerVoucherSchema = z.object({
    code: z.string(),
    days: z.number().int(),
    createdAt: z.iso.datetime(),
    redeemedAt: z.iso.datetime().nullable(),
});

export const shareRecordSchema = z.object({code: z.string(), sharedAt: z.iso.datetime()});
export type ShareRecord = z.infer<typeof shareRecordSchema>;

/** A use of a voucher, or of the discount (`code` is null). It never says who used it. */
export const usageRecordSchema = z.object({code: z.string().nullable(), usedAt: z.iso.datetime()});
