import {
    BADGE_NAMES,
    LEVEL_NAMES,
    OWNERSHIP_NAMES,
    REGIONS,
    type InstitutionFilters,
} from '@college-advisor/contract/institution-traits';
import {PROVINCES} from '@college-advisor/contract/provinces';

/** The shared filters that are in use, as the user chose them. */
export const filterWords = (filters: InstitutionFilters): string[] =>
    [
        filters.regions?.map(region => REGIONS[region].name),
        filters.provinces?.map(province => PROVINCES[province].name),
        filters.cities?.map(city => `${city}市`),
        filters.badges?.map(badge => BADGE_NAMES[badge]),
        filters.levels?.map(level => LEVEL_NAMES[level]),
        filters.ownerships?.map(ownership => OWNERSHIP_NAMES[ownership]),
        filters.types,
    ].flatMap(words => words?.join('、') || []);
