import type {FastifyRequest} from 'fastify';
import type {Settings} from '../services/settings';

/** An error's kind and place. Its message is left out, because it can quote a user's values. */
export const describeFailure = (error: Error & {code?: string}) => ({
    kind: error.name,
    code: error.code,
    at: error.stack?.split('\n').filter(line => line.startsWith('    at ')),
});

/** Most users are minors: a request is logged by its route alone, with no address, query or body. */
export const loggerOptions = ({logLevel}: Settings) => ({
    level: logLevel,
    serializers: {
        req: (request: FastifyRequest) => ({
            method: request.method,
            route: request.routeOptions.url,
        }),
    },
});
