import type {FastifyInstance} from 'fastify';

/** The largest real body, a store receipt, is about a quarter of this. */
export const BODY_LIMIT_KB = 64;

/** Many clients label every request as JSON, so an empty body counts as no body. */
export const parseJsonBodies = (app: FastifyInstance): void => {
    const parse = app.getDefaultJsonParser('error', 'error');
    app.removeAllContentTypeParsers();
    app.addContentTypeParser<string>(
        'application/json',
        {parseAs: 'string', bodyLimit: BODY_LIMIT_KB * 1024},
        (request, body, done) =>
            body === '' ? done(null, undefined) : void parse(request, body, done),
    );
};
