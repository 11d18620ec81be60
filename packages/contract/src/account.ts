import {z} from 'zod';
import {lineOfText} from './inputs';
import {profileSchema} from './profile';

export const signInRequestSchema = z.object({
    /** Random and kept on the phone; the same secret always opens the same account. */
    deviceSecret: lineOfText(256).min(16, '设备密钥至少需要 16 个字符').optional(),
});
export const sessionSchema = z.object({userId: z.string(), token: z.string()});
export type Session = z.infer<typeof sessionSchema>;

export const entitlementSchema = z.object({
    vip: z.boolean(),
    /** The latest expiry that applies, past or future; null for someone who never had VIP. */
    vipExpiresAt: z.iso.datetime().nullable(),
    /** Whose membership gives VIP now. */
    vipSource: z.enum(['own', 'family']).nullable(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const accountSchema = entitlementSchema.extend({
    userId: z.string(),
    level: z.enum(['free', 'vip', 'referrer']),
    profile: profileSchema.nullable(),
    examYear: z.number().int(),
});
export type Account = z.infer<typeof accountSchema>;
