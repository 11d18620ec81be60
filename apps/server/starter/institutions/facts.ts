import type {InstitutionType} from '@college-advisor/contract/institution-traits';
import type {ProvinceCode} from '@college-advisor/contract/provinces';

/** Each list of these runs roughly from the best-known institution down. */
export type InstitutionFacts = [
    name: string,
    province: ProvinceCode,
    city: string,
    type: InstitutionType,
];
