import type {ScoreMode, Track} from '@college-advisor/contract/enums';
import type {ProvinceCode} from '@college-advisor/contract/provinces';
import type {ReferrerStatus} from '@college-advisor/contract/referrer';

export interface UserTable {
    id: string;
    secretHash: string | null;
    vipExpiresAt: string | null;
    createdAt: string;
}

export interface TokenTable {
    hash: string;
    userId: string;
    expiresAt: string;
}

export interface ProfileTable {
    userId: string;
    name: string;
    province: ProvinceCode;
    track: Track;
    scoreMode: ScoreMode;
    estScore: number | null;
    realScore: number | null;
    rank: number | null;
    juniorRank: number | null;
    /** A JSON array of subjects. */
    electives: string;
    /** The last estimate that was entered. It outlives clearing the fields or changing mode. */
    lastEstimate: string | null;
    estEditsUsed: number;
}

export interface VoucherTable {
    code: string;
    days: number;
    batchId: string | null;
    createdAt: string;
    redeemedAt: string | null;
    redeemedBy: string | null;
}

export interface ReceiptTable {
    /** A hash, kept after its account is deleted so that the receipt still counts once. */
    hash: string;
    userId: string | null;
    productId: string;
    referrerId: string | null;
    createdAt: string;
}

export interface FamilyInviteTable {
    codeHash: string;
    ownerId: string;
    expiresAt: string;
}

export interface FamilyPlaceTable {
    ownerId: string;
    memberId: string;
    joinedAt: string;
}

export interface ReferrerTable {
    userId: string;
    name: string;
    phone: string;
    status: ReferrerStatus;
    code: string | null;
    createdAt: string;
}

export interface CodeBatchTable {
    id: string;
    referrerId: string | null;
    count: number;
    days: number;
    createdAt: string;
}

export interface ShareRecordTable {
    code: string;
    referrerId: string;
    sharedAt: string;
}

export interface AccountTables {
    users: UserTable;
    tokens: TokenTable;
    profiles: ProfileTable;
    vouchers: VoucherTable;
    receipts: ReceiptTable;
    familyInvites: FamilyInviteTable;
    familyPlaces: FamilyPlaceTable;
    referrers: ReferrerTable;
    codeBatches: CodeBatchTable;
    shareRecords: ShareRecordTable;
}
