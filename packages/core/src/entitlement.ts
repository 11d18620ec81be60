import type {Entitlement} from '@college-advisor/contract/account';

const DAY_MS = 86_400_000;

/** ISO expiry times of a user's own VIP and of the VIP of the family's owner. */
export interface Memberships {
    own: string | null;
    family: string | null;
}

/** The one VIP rule. Only an owner's own VIP reaches members, so a share cannot be passed on. */
export const entitlementAt = ({own, family}: Memberships, now: Date): Entitlement => {
    const active = (expiry: string | null) => expiry !== null && expiry > now.toISOString();
    const vipSource = active(own) ? 'own' : active(family) ? 'family' : null;
    return {
        vip: vipSource !== null,
        vipExpiresAt: (family ?? '') > (own ?? '') ? family : own,
        vipSource,
    };
};

/** Adds days to the later of now and the current expiry. */
export const extendedExpiry = (current: string | null, days: number, now: Date): string => {
    const start = Math.max(now.getTime(), current ? Date.parse(current) : 0);
    return new Date(start + days * DAY_MS).toISOString();
};
