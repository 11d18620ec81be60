import {idParamsSchema} from '@college-advisor/contract/inputs';
import {offeringListSchema, offeringSearchSchema} from '@college-advisor/contract/offerings';
import {programDetailSchema} from '@college-advisor/contract/program-detail';
import {
    graduateListSchema,
    programListSchema,
    programSearchSchema,
    programTreeQuerySchema,
    programTreeSchema,
} from '@college-advisor/contract/programs';
import {readProgram} from '../services/programs/detail';
import {readProgramTree, searchPrograms} from '../services/programs/library';
import {loadGraduateDisciplines} from '../services/programs/listed-programs';
import {searchOfferings} from '../services/programs/offerings';
import type {Routes} from './api';

export const programRoutes: Routes = (api, context) => {
    api.get(
        '/programs',
        {schema: {querystring: programSearchSchema, response: {200: programListSchema}}},
        ({query}) => searchPrograms(context, query),
    );
    api.get(
        '/programs/tree',
        {schema: {querystring: programTreeQuerySchema, response: {200: programTreeSchema}}},
        ({query}) => readProgramTree(context, query.level),
    );
    api.get('/programs/graduate', {schema: {response: {200: graduateListSchema}}}, () =>
        loadGraduateDisciplines(context),
    );
    api.get(
        '/programs/institutions',
        {schema: {querystring: offeringSearchSchema, response: {200: offeringListSchema}}},
        ({query}) => searchOfferings(context, query),
    );
    api.get(
        '/programs/:id',
        {schema: {params: idParamsSchema, response: {200: programDetailSchema}}},
        ({params}) => readProgram(context, params.id),
    );
};
