import {RateLimiterMemory} from 'rate-limiter-flexible';
import type {Caller} from './accounts/caller';
import {perContext, type Context} from './context';
import {Refusal} from './refusal';

const MINUTE = 60;
const HOUR = 3600;

export class TooManyRequests extends Refusal {
    constructor(
        what: string,
        readonly retryAfterSeconds: number,
    ) {
        super('rateLimited', `${what}，请 ${Math.ceil(retryAfterSeconds / MINUTE)} 分钟后再试`);
    }
}

/** Allows `points` uses of each key in `duration` seconds; 0 points turns the limit off. */
const limit = (points: number, duration: number, what: string) => {
    const limiter = new RateLimiterMemory({points, duration});
    return {
        spend: async (key: string): Promise<void> => {
            const used = points > 0 ? await limiter.penalty(key) : null;
            if (used && used.consumedPoints > points) {
                throw new TooManyRequests(what, Math.ceil(used.msBeforeNext / 1000));
            }
        },
        refund: (key: string) => limiter.reward(key),
    };
};

/** Counted by each server for itself. Limits by address leave room for a whole school. */
export const rateLimits = perContext(({settings}) => ({
    requestsByAccount: limit(settings.rateLimit, MINUTE, '操作太频繁'),
    signInsByAddress: limit(settings.signInLimit, HOUR, '当前网络登录次数过多'),
    guessesByAccount: limit(30, HOUR / 4, '输错次数过多'),
    guessesByAddress: limit(3000, HOUR, '当前网络输错次数过多'),
}));

/** Looks up a typed code. Only a look-up that finds nothing counts toward the limits. */
export const guardGuess = async <Found>(
    context: Context,
    {userId, address}: Caller,
    lookUp: () => Promise<Found>,
): Promise<Found> => {
    const {guessesByAccount, guessesByAddress} = rateLimits(context);
    // Spent first and refunded on success, so that simultaneous guesses cannot outrun the count.
    await guessesByAccount.spend(userId);
    await guessesByAddress.spend(address);
    const found = await lookUp();
    if (found) {
        await guessesByAccount.refund(userId);
        await guessesByAddress.refund(address);
    }
    return found;
};
