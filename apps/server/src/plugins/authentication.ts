import type {FastifyInstance} from 'fastify';
import type {Caller} from '../services/accounts/caller';
import {identify} from '../services/accounts/sign-in';
import type {Context} from '../services/context';
import {rateLimits} from '../services/rate-limits';

declare module 'fastify' {
    interface FastifyRequest {
        /** Set on every API route that is not `public`. */
        caller: Caller;
    }
    interface FastifyContextConfig {
        /** Needs no token. */
        public?: boolean;
    }
}

/** Every route registered on `api` needs a bearer token unless it says otherwise. */
export const requireSignIn = (api: FastifyInstance, context: Context): void => {
    api.decorateRequest('caller');
    api.addHook('onRequest', async request => {
        if (!request.routeOptions.config.public) {
            const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
            request.caller = await identify(context, token, request.ip);
            await rateLimits(context).requestsByAccount.spend(request.caller.userId);
        }
    });
};
