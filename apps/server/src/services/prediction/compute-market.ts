import type {Track} from '@college-advisor/contract/enums';
import {TRACK_LINEAGE, type ProvinceCode} from '@college-advisor/contract/provinces';
import {buildMarket} from '@college-advisor/core/prediction/build-market';
import type {Market} from '@college-advisor/core/prediction/market';
import type {Database} from '../../repositories/database';
import {readFigures} from '../../repositories/figures';

export interface MarketRequest {
    province: ProvinceCode;
    track: Track;
    examYear: number;
    programs: {name: string; level: string}[];
    institutions: {id: string; level: string | null}[];
}

/** Takes seconds for a large province, and blocks its thread meanwhile. */
export const computeMarket = async (db: Database, request: MarketRequest): Promise<Market> =>
    buildMarket({
        ...request,
        ...(await readFigures(db, request.province, TRACK_LINEAGE[request.track])),
    });
