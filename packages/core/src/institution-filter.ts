import {
    REGION_CODES,
    REGIONS,
    type InstitutionFilters,
    type InstitutionSummary,
    type Region,
} from '@college-advisor/contract/institution-traits';
import type {ProvinceCode} from '@college-advisor/contract/provinces';

export const regionsOf = (province: ProvinceCode | null, city: string | null): Region[] =>
    REGION_CODES.filter(region => {
        const {provinces, cities} = REGIONS[region];
        return (
            provinces.some(code => code === province) && (!cities || cities.includes(city ?? ''))
        );
    });

/** Folds width and case, so that text matches however it was typed. */
export const foldForSearch = (text: string): string => text.normalize('NFKC').toLowerCase();

/** Tests folded text for every word of a keyword. Words are plain text: there are no wildcards. */
export const keywordMatcher = (keyword = ''): ((foldedText: string) => boolean) => {
    const words = foldForSearch(keyword).split(/\s+/u).filter(Boolean);
    return text => words.every(word => text.includes(word));
};

export interface Searchable {
    summary: InstitutionSummary;
    /** Folded current, former and English names. */
    searchText: string;
}

const allows = <Value>(wanted: readonly Value[] | undefined, value: Value | null): boolean =>
    !wanted?.length || (value !== null && wanted.includes(value));

export const institutionMatcher = (filters: InstitutionFilters) => {
    const matchesKeyword = keywordMatcher(filters.keyword);
    const cities = filters.cities?.map(city => city.replace(/市$/u, ''));
    return ({summary, searchText}: Searchable): boolean =>
        (!filters.regions?.length ||
            summary.regionTags.some(tag => allows(filters.regions, tag))) &&
        allows(filters.provinces, summary.province) &&
        allows(cities, summary.city) &&
        allows(filters.types, summary.type) &&
        allows(filters.levels, summary.level) &&
        allows(filters.ownerships, summary.ownership) &&
        (filters.badges ?? []).every(badge => summary.badges.includes(badge)) &&
        matchesKeyword(searchText);
};
