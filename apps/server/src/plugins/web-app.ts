import fastifyStatic from '@fastify/static';
import type {FastifyInstance} from 'fastify';

/** Serves the browser build at `/app/`. */
export const serveWebApp = async (app: FastifyInstance, root: string): Promise<void> => {
    await app.register(fastifyStatic, {root, prefix: '/app', redirect: true});
    app.get('/', {schema: {hide: true}}, (_request, reply) => reply.redirect('/app/'));
};
