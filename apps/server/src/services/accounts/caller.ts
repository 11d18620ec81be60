import type {Entitlement} from '@college-advisor/contract/account';
import {Refusal} from '../refusal';

/** The signed-in user behind a request. */
export interface Caller extends Entitlement {
    userId: string;
    /** The network address, used for rate limits and never stored. */
    address: string;
}

/** Every VIP gate goes through here. `feature` completes "…是 VIP 功能". */
export const requireVip = (caller: Caller, feature: string): void => {
    if (!caller.vip) {
        throw new Refusal('vipRequired', `${feature}是 VIP 功能`);
    }
};
