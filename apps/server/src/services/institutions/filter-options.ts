import type {CityList, FilterOptions} from '@college-advisor/contract/institution-search';
import type {ProvinceCode} from '@college-advisor/contract/provinces';
import {groupBy} from '@college-advisor/contract/collections';
import type {Context} from '../context';
import {cachedWithInstitutions} from '../data-cache';
import {loadDirectory} from './directory';
import {byChineseName} from './prominence';

/** Each distinct value once, the most frequent first. */
const byFrequency = <Value>(values: Value[], keyOf: (value: Value) => string): Value[] =>
    [...groupBy(values, keyOf)]
        .sort(([a, ofA], [b, ofB]) => ofB.length - ofA.length || byChineseName(a, b))
        .flatMap(([, group]) => group.slice(0, 1));

const loadCities = cachedWithInstitutions(async context => {
    const places = [...(await loadDirectory(context)).values()].flatMap(
        ({summary: {province, city}}) => (province && city ? [{province, city}] : []),
    );
    return byFrequency(places, ({province, city}) => province + city);
});

/** The cities that have an institution, those with the most first. */
export const listCities = async (
    context: Context,
    provinces: ProvinceCode[] = [],
): Promise<CityList> => {
    const items = (await loadCities(context)).filter(
        ({province}) => provinces.length === 0 || provinces.includes(province),
    );
    return {items, total: items.length};
};

export const loadFilterOptions = cachedWithInstitutions(async (context): Promise<FilterOptions> => {
    const entries = [...(await loadDirectory(context)).values()];
    const tiers = new Set(entries.flatMap(entry => entry.doubleHighTier ?? []));
    return {
        firstClassDisciplines: byFrequency(
            entries.flatMap(entry => entry.firstClassDisciplines),
            String,
        ),
        doubleHighTiers: [...tiers].sort(byChineseName),
        doubleHighGroups: byFrequency(
            entries.flatMap(entry => entry.doubleHighGroups),
            String,
        ),
        withAlumni: entries.filter(entry => entry.alumni.length > 0).length,
    };
});
