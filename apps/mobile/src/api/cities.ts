import {cityListSchema, type CityList} from '@college-advisor/contract/institution-search';
import type {ProvinceCode} from '@college-advisor/contract/provinces';
import {api} from './base-api';

export const {useFilterCitiesQuery} = api.injectEndpoints({
    endpoints: build => ({
        filterCities: build.query<CityList, ProvinceCode[]>({
            query: provinces => ({
                url: '/institutions/cities',
                params: {provinces},
                schema: cityListSchema,
            }),
        }),
    }),
});
