import type {FastifyInstance} from 'fastify';

/** The largest real body, a store receipt, is about a quarter of this. */
export const BODY_LIMIT_KB = 64;

/** Every body is JSON. Clients label an empty one in many ways, and it counts as no body. */
export const parseJsonBodies = (app: FastifyInstance): void => {
    const parse = app.getDefaultJsonParser('error', 'error');
    app.removeAllContentTypeParsers();
    app.addContentTypeParser<string>(
        '*',
        {parseAs: 'string', bodyLimit: BODY_LIMIT_KB * 1024},
        (request, body, done) => {
            if (body === '') {
                done(null, undefined);
            } else {
                void parse(request, body, done);
            }
        },
    );
};
