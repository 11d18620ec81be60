import fastifyEtag from '@fastify/etag';
import type {FastifyInstance} from 'fastify';

const CATALOGUE_READ =
    /^\/(institutions|programs|rankings|disciplines|articles|batch-lines|score-rank|admission-records)/;

/** Catalogue reads may be kept and checked again by ETag. Nothing personal is kept by any cache. */
export const controlCaching = async (api: FastifyInstance): Promise<void> => {
    await api.register(fastifyEtag, {weak: true});
    api.addHook('onRequest', async ({method, url}, reply) => {
        const reusable = method === 'GET' && CATALOGUE_READ.test(url);
        reply.header('cache-control', reusable ? 'private, no-cache' : 'no-store');
    });
};
