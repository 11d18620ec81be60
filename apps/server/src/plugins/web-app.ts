import {basename, dirname} from 'node:path';
import fastifyStatic from '@fastify/static';
import type {FastifyInstance} from 'fastify';

/** Serves the browser build at `/app/`. */
export const serveWebApp = async (app: FastifyInstance, root: string): Promise<void> => {
    await app.register(fastifyStatic, {
        root,
        prefix: '/app',
        redirect: true,
        preCompressed: true,
        setHeaders: (reply, path) => {
            // Each of these files has its content's digest in its name.
            if (basename(dirname(path)) === 'assets') {
                reply.header('cache-control', 'public, max-age=31536000, immutable');
            }
        },
    });
    app.get('/', {schema: {hide: true}}, (_request, reply) => reply.redirect('/app/'));
};
