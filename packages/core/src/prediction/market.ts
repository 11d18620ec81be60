import type {Batch, ScoreMode, Tier, Track} from '@college-advisor/contract/enums';
import type {ProvinceCode} from '@college-advisor/contract/provinces';
import type {Kind} from './cut';
import type {ScoreTable} from './score-table';
import type {SharedDrift} from './shared-drift';

export const TEXT_FIELDS = [
    'institutionId',
    'key',
    'name',
    'baseName',
    'groupCode',
    'type',
    'label',
    'stage',
    'electives',
    'notes',
] as const;
export type TextField = (typeof TEXT_FIELDS)[number];

/** How a year's cut-off came about, as stored in `Histories.origin`. */
export const ORIGINS = [
    null,
    {derived: false, rankFromScore: false},
    {derived: false, rankFromScore: true},
    {derived: true, rankFromScore: false},
    {derived: true, rankFromScore: true},
] as const;

/**
 * Every history of one kind, as columns: a country holds about a million, and typed arrays are
 * small and cross from a worker in one copy. 0 is unknown. Read them through `histories.ts`.
 */
export interface Histories {
    count: number;
    /** The latest data years, newest first: at most four. */
    years: number[];
    tracks: Track[];
    /** Years since the oldest one used that have no lines. */
    missingYears: number[];
    /** Each institution's rows, from the first up to but not including the second. */
    rows: Map<string, readonly [number, number]>;

    /** One entry for each row. Text columns point into `texts`, whose first entry is null. */
    texts: (string | null)[];
    text: Record<TextField, Uint32Array>;
    planCount: Uint32Array;
    tuition: Uint32Array;
    /** The latest year's average admitted rank, restated as its cut-off is. */
    averageRank: Uint32Array;

    /** Four entries for each row, one for each of `years`. */
    origin: Uint8Array;
    score: Uint16Array;
    averageScore: Uint16Array;
    batchLine: Uint16Array;
    rank: Uint32Array;
    equivalentRank: Uint32Array;

    /** Six entries for each row: the worst rank that still reaches each tier. */
    boundaries: Record<ScoreMode, Uint32Array>;
}

/** How often each tier came true when `year` was predicted from the years before it. */
export interface HitRates {
    year: number;
    /** A tier with too few cases is left out. */
    tiers: Partial<Record<Tier, {cases: number; hits: number}>>;
}

export interface BatchMarket extends Record<Kind, Histories> {
    /** The year whose ranks the equivalent ranks are stated in. Null when nothing was restated. */
    restatedTo: number | null;
    /** The lowest control line of the latest year that has one. */
    batchLine: {year: number; score: number} | null;
    drift: SharedDrift;
    hitRates: Record<'programs' | 'institutions', HitRates | null>;
}

/** All that predictions need for one province and track. It survives `structuredClone`. */
export interface Market {
    province: ProvinceCode;
    examYear: number;
    /** The latest score table up to the exam year. */
    table: (ScoreTable & {year: number; track: Track}) | null;
    batches: Record<Batch, BatchMarket>;
}
