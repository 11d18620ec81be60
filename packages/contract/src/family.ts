import {z} from 'zod';
import {typedCodeSchema} from './inputs';

export const MAX_FAMILY_MEMBERS = 3;
export const INVITE_MINUTES = 10;
export const INVITE_CODE_LENGTH = 8;

export const inviteSchema = z.object({code: z.string(), expiresAt: z.iso.datetime()});
export type Invite = z.infer<typeof inviteSchema>;

export const joinRequestSchema = z.object({
    code: typedCodeSchema.length(INVITE_CODE_LENGTH, `邀请码为 ${INVITE_CODE_LENGTH} 位字母和数字`),
});

export const familySchema = z.object({
    /** Those who share this user's VIP. */
    members: z.array(z.object({userId: z.string(), joinedAt: z.iso.datetime()})),
    /** When this user joined someone else's share. It says nothing else of the owner. */
    joinedAt: z.iso.datetime().nullable(),
});
export type Family = z.infer<typeof familySchema>;
