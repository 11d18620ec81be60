import type {FastifyInstance} from 'fastify';

/** Filters that take several values, by the singular that a client would as soon write. */
const PLURALS: Record<string, string> = {
    region: 'regions',
    province: 'provinces',
    city: 'cities',
    type: 'types',
    level: 'levels',
    ownership: 'ownerships',
    badge: 'badges',
};

type Query = Record<string, string | string[]>;

/**
 * Reads a query as clients write it. A blank parameter is an absent one, where a number would read
 * it as 0, and a filter's singular is not silently ignored. The singular stays, for the routes that
 * take one `province` or `level`.
 */
export const tidyQueries = (app: FastifyInstance): void => {
    app.addHook('preValidation', (request, _reply, done) => {
        const query = request.query as Query;
        for (const name of Object.keys(query).filter(key => query[key] === '')) {
            delete query[name];
        }
        for (const [singular, plural] of Object.entries(PLURALS)) {
            const values = [query[plural] ?? [], query[singular] ?? []].flat();
            if (values.length > 0) {
                query[plural] = values.flatMap(value => value.split(','));
            }
        }
        done();
    });
};
