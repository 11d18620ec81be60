import type {Notice, NoticeCode, Standing} from '@college-advisor/contract/chance';
import type {Profile} from '@college-advisor/contract/profile';
import type {Province} from '@college-advisor/contract/provinces';
import type {Histories} from '@college-advisor/core/prediction/market';
import type {OpenMarket} from './markets';

export interface Facts {
    open: OpenMarket;
    profile: Profile;
    province: Province;
    standing: Standing;
    histories: Histories;
}

/** The last part words the notice, or finds that it does not apply. */
export type Rule = [NoticeCode, Notice['level'], (facts: Facts) => string | false | null];

export const noticesFrom = (rules: readonly Rule[], facts: Facts): Notice[] =>
    rules.flatMap(([code, level, word]) => {
        const message = word(facts);
        return message ? {code, level, message} : [];
    });
