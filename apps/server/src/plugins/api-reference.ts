import fastifySwagger from '@fastify/swagger';
import fastifySwaggerUi from '@fastify/swagger-ui';
import type {FastifyInstance} from 'fastify';
import {jsonSchemaTransform} from 'fastify-type-provider-zod';
import {version} from '../../package.json';

/** Serves OpenAPI pages at `/docs`, made from the routes' own schemas. */
export const serveApiReference = async (app: FastifyInstance): Promise<void> => {
    await app.register(fastifySwagger, {
        transform: document => {
            const {schema, url} = jsonSchemaTransform(document);
            const security = document.route.config?.public ? [] : [{bearer: []}];
            return {url, schema: {...schema, security, tags: [url.split('/')[1] ?? '']}};
        },
        openapi: {
            openapi: '3.1.0',
            info: {title: 'College Advisor', version},
            components: {securitySchemes: {bearer: {type: 'http', scheme: 'bearer'}}},
        },
    });
    await app.register(fastifySwaggerUi, {routePrefix: '/docs'});
};
