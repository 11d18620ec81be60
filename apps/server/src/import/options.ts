import type {Track} from '@college-advisor/contract/enums';
import type {ProvinceCode} from '@college-advisor/contract/provinces';

/** What holds for a whole table, where it has no column to say so. */
export interface Facts {
    province?: ProvinceCode;
    year?: number;
    track?: Track;
    batch?: string;
    ranking?: string;
    scope?: string;
    round?: number;
}

export interface ImportOptions extends Facts {
    dryRun?: boolean;
    /** The kind of table, where its header fits two. */
    table?: string;
    sheet?: string[];
    /** Field → column letter or header; `none` leaves the field out. */
    column?: Record<string, string>;
    ignoreTitles?: boolean;
    /** An earlier import whose rows go, in the tables that this file covers. */
    replaces?: number;
    source?: string;
}
