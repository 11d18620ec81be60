import {
    citiesQuerySchema,
    cityListSchema,
    filterOptionsSchema,
    institutionListSchema,
    institutionSearchSchema,
} from '@college-advisor/contract/institution-search';
import {listCities, loadFilterOptions} from '../services/institutions/filter-options';
import {searchInstitutions} from '../services/institutions/search';
import type {Routes} from './api';

export const institutionRoutes: Routes = (api, context) => {
    api.get(
        '/institutions',
        {schema: {querystring: institutionSearchSchema, response: {200: institutionListSchema}}},
        ({query}) => searchInstitutions(context, query),
    );
    api.get(
        '/institutions/cities',
        {schema: {querystring: citiesQuerySchema, response: {200: cityListSchema}}},
        ({query}) => listCities(context, query.provinces),
    );
    api.get('/institutions/filter-options', {schema: {response: {200: filterOptionsSchema}}}, () =>
        loadFilterOptions(context),
    );
};
