import fastifySwagger from '@fastify/swagger';
import fastifySwaggerUi from '@fastify/swagger-ui';
import Fastify, {type FastifyInstance} from 'fastify';
import {
    jsonSchemaTransform,
    serializerCompiler,
    validatorCompiler,
} from 'fastify-type-provider-zod';
import {z} from 'zod';
import {requireSignIn} from './plugins/authentication';
import {handleErrors} from './plugins/errors';
import {serveWebApp} from './plugins/web-app';
import {ALL_ROUTES} from './routes';
import type {Context} from './services/context';

z.config(z.locales.zhCN());

/** Builds the server without listening. `webRoot` is the folder of the browser build. */
export const buildApp = async (context: Context, webRoot?: string): Promise<FastifyInstance> => {
    const app = Fastify({logger: {level: context.settings.logLevel}, bodyLimit: 64 * 1024});
    app.setValidatorCompiler(validatorCompiler);
    app.setSerializerCompiler(serializerCompiler);
    handleErrors(app);
    await app.register(fastifySwagger, {
        transform: jsonSchemaTransform,
        openapi: {openapi: '3.1.0', info: {title: 'College Advisor', version: '0.1.0'}},
    });
    await app.register(fastifySwaggerUi, {routePrefix: '/docs'});
    if (webRoot) {
        await serveWebApp(app, webRoot);
    }
    app.get('/health', async () => ({status: 'ok'}));
    await app.register(async api => {
        requireSignIn(api, context);
        ALL_ROUTES.forEach(routes => routes(api.withTypeProvider(), context));
    });
    return app;
};
