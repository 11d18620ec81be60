import fastifyCompress from '@fastify/compress';
import Fastify, {type FastifyInstance} from 'fastify';
import {serializerCompiler, validatorCompiler} from 'fastify-type-provider-zod';
import {z} from 'zod';
import {serveApiReference} from './plugins/api-reference';
import {requireSignIn} from './plugins/authentication';
import {forbidCaching, revalidateByEtag} from './plugins/caching';
import {refuseUnknownRoute, replyWithError} from './plugins/errors';
import {parseJsonBodies} from './plugins/json-body';
import {loggerOptions} from './plugins/logging';
import {tidyQueries} from './plugins/query';
import {serveWebApp} from './plugins/web-app';
import {CATALOGUE_ROUTES, PERSONAL_ROUTES} from './routes';
import type {Context} from './services/context';
import {catchUp} from './services/data-cache';

z.config(z.locales.zhCN());

/** Builds the server without listening. `webRoot` is the folder of the browser build. */
export const buildApp = async (context: Context, webRoot?: string): Promise<FastifyInstance> => {
    const app = Fastify({
        logger: loggerOptions(context.settings),
        trustProxy: context.settings.trustProxy,
        frameworkErrors: replyWithError,
        requestTimeout: 30_000,
    });
    app.setValidatorCompiler(validatorCompiler);
    app.setSerializerCompiler(serializerCompiler);
    app.setErrorHandler(replyWithError);
    app.setNotFoundHandler(refuseUnknownRoute);
    app.addHook('onRequest', async () => catchUp(context));
    parseJsonBodies(app);
    tidyQueries(app);
    await app.register(fastifyCompress, {
        encodings: ['gzip'],
        zlibOptions: {level: 1},
        // Up to this size, one call costs less than setting up a stream.
        syncThreshold: 64 * 1024,
        globalDecompression: false,
    });
    await serveApiReference(app);
    if (webRoot) {
        await serveWebApp(app, webRoot);
    }
    for (const [routes, controlCaching] of [
        [PERSONAL_ROUTES, forbidCaching],
        [CATALOGUE_ROUTES, revalidateByEtag],
    ] as const) {
        await app.register(async api => {
            await controlCaching(api);
            requireSignIn(api, context);
            routes.forEach(addRoutes => addRoutes(api.withTypeProvider(), context));
        });
    }
    return app;
};
