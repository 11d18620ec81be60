import {idParamsSchema} from '@college-advisor/contract/inputs';
import {
    comparisonSchema,
    institutionDetailSchema,
} from '@college-advisor/contract/institution-detail';
import {
    citiesQuerySchema,
    cityListSchema,
    filterOptionsSchema,
    institutionListSchema,
    institutionSearchSchema,
    latestLinesQuerySchema,
    latestLinesSchema,
} from '@college-advisor/contract/institution-search';
import {readComparison, readInstitution} from '../services/institutions/detail';
import {listCities, loadFilterOptions} from '../services/institutions/filter-options';
import {readLatestLines} from '../services/institutions/latest-lines';
import {searchInstitutions} from '../services/institutions/search';
import type {Routes} from './api';

export const institutionRoutes: Routes = (api, context) => {
    api.get(
        '/institutions',
        {schema: {querystring: institutionSearchSchema, response: {200: institutionListSchema}}},
        ({caller, query}) => searchInstitutions(context, caller, query),
    );
    api.get(
        '/institutions/lines',
        {schema: {querystring: latestLinesQuerySchema, response: {200: latestLinesSchema}}},
        ({caller, query}) => readLatestLines(context, caller, query.ids),
    );
    api.get(
        '/institutions/cities',
        {schema: {querystring: citiesQuerySchema, response: {200: cityListSchema}}},
        ({query}) => listCities(context, query.provinces),
    );
    api.get('/institutions/filter-options', {schema: {response: {200: filterOptionsSchema}}}, () =>
        loadFilterOptions(context),
    );
    api.get(
        '/institutions/:id',
        {schema: {params: idParamsSchema, response: {200: institutionDetailSchema}}},
        ({params}) => readInstitution(context, params.id),
    );
    api.get('/comparison', {schema: {response: {200: comparisonSchema}}}, ({caller}) =>
        readComparison(context, caller),
    );
};
