import type {ProvinceCode} from '@college-advisor/contract/provinces';
import type {Database} from '../../repositories/database';

export const writeSampleFigures = async (
    _db: Database,
    _province: ProvinceCode | null,
    _examYear: number,
): Promise<void> => {};
