import {join} from 'node:path';
import {z} from 'zod';
import type {DatabaseLocation} from '../repositories/connect';

const whole = z.coerce.number().int();

const planList = z
    .string()
    .regex(
        /^[1-9]\d{0,3}:\d+(\.\d\d?)?(,[1-9]\d{0,3}:\d+(\.\d\d?)?)*$/,
        'Expected DAYS:YUAN pairs, such as 30:30,365:98',
    )
    .transform(text =>
        text.split(',').map(pair => {
            const [days, yuan] = pair.split(':');
            return {days: Number(days), priceFen: Math.round(Number(yuan) * 100)};
        }),
    );

const environmentSchema = z.object({
    PORT: whole.min(0).max(65_535).default(3000),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: z.string().default('data'),
    DATABASE_URL: z.url({protocol: /^postgres(ql)?$/}).optional(),
    EXAM_YEAR: whole.min(2000).max(2100).optional(),
    RATE_LIMIT: whole.min(0).default(600),
    SIGN_IN_LIMIT: whole.min(0).default(20_000),
    TRUST_PROXY: z.string().optional(),
    VIP_PRODUCTS: planList.prefault('30:30,365:98'),
    REFERRER_DISCOUNT: whole.min(0).max(90).default(10),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('warn'),
});

/** Reads and checks the environment. An empty variable counts as unset. */
export const readSettings = (environment: NodeJS.ProcessEnv, {demo = false} = {}) => {
    const given = Object.entries(environment).filter(([, value]) => value !== '');
    const parsed = environmentSchema.safeParse(Object.fromEntries(given));
    if (!parsed.success) {
        throw new Error(`Invalid setting:\n${z.prettifyError(parsed.error)}`);
    }
    const env = parsed.data;
    const database: DatabaseLocation = env.DATABASE_URL
        ? {kind: 'postgres', url: env.DATABASE_URL}
        : {kind: 'sqlite', file: join(env.DATA_DIR, 'college-advisor.sqlite')};
    return {
        port: env.PORT,
        host: env.HOST,
        database: database as DatabaseLocation,
        cacheDir: join(env.DATA_DIR, 'cache'),
        examYear: env.EXAM_YEAR,
        rateLimit: env.RATE_LIMIT,
        signInLimit: env.SIGN_IN_LIMIT,
        trustProxy: env.TRUST_PROXY,
        plans: env.VIP_PRODUCTS,
        referrerDiscount: env.REFERRER_DISCOUNT,
        logLevel: env.LOG_LEVEL,
        demo,
    };
};
export type Settings = ReturnType<typeof readSettings>;
