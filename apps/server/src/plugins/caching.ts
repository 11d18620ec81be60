import fastifyEtag from '@fastify/etag';
import type {FastifyInstance} from 'fastify';

const sendCacheControl = (api: FastifyInstance, value: string) =>
    api.addHook('onRequest', async (_request, reply) => {
        reply.header('cache-control', value);
    });

/** The phone may keep these replies, and checks them again by ETag. */
export const revalidateByEtag = async (api: FastifyInstance): Promise<void> => {
    await api.register(fastifyEtag, {weak: true});
    sendCacheControl(api, 'private, no-cache');
};

export const forbidCaching = async (api: FastifyInstance): Promise<void> => {
    sendCacheControl(api, 'no-store');
};
