import {randomUUID} from 'node:crypto';
import {rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import type {Session} from '@college-advisor/contract/account';
import type {ProfileInput} from '@college-advisor/contract/profile';
import {extendedExpiry} from '@college-advisor/core/entitlement';
import type {InjectOptions} from 'fastify';
import {buildApp} from '../app';
import {setVipExpiry} from '../repositories/users';
import {closeContext, openContext} from '../services/open-context';
import {readSettings, type Settings} from '../services/settings';
import {createTestDatabase} from './test-database';

export const TEST_START = '2027-01-06T12:00:00.000Z';

export const TEST_PROFILE: ProfileInput = {
    name: '考生',
    province: '41',
    track: 'physics',
    scoreMode: 'estimate',
};

export interface NewUser {
    vip?: boolean;
    profile?: Partial<ProfileInput>;
    deviceSecret?: string;
}

interface Options extends Partial<Settings> {
    webRoot?: string;
}

/** The real server on a throwaway database, with a clock that moves only when told to. */
export const startTestServer = async ({webRoot, ...overrides}: Options = {}) => {
    const {location, drop} = await createTestDatabase();
    const DATA_DIR = join(tmpdir(), `college-advisor-${randomUUID()}`);
    const defaults = readSettings({DATA_DIR, RATE_LIMIT: '0', LOG_LEVEL: 'error'}, {demo: true});
    let time = Date.parse(TEST_START);
    const now = () => new Date(time);
    const context = await openContext({...defaults, database: location, ...overrides}, now);
    const app = await buildApp(context, webRoot);

    const callerWith = (token?: string) => {
        const send = (method: InjectOptions['method']) => async (url: string, payload?: object) => {
            const headers = {
                'content-type': 'application/json',
                ...(token && {authorization: `Bearer ${token}`}),
            };
            const reply = await app.inject({method, url, payload, headers});
            const body = reply.body ? reply.json() : undefined;
            return {status: reply.statusCode, headers: reply.headers, body};
        };
        return {
            get: send('GET'),
            post: send('POST'),
            put: send('PUT'),
            patch: send('PATCH'),
            delete: send('DELETE'),
        };
    };

    const grantVip = (userId: string, days = 365) =>
        setVipExpiry(context.db, userId, extendedExpiry(null, days, now()));

    /** A new account. A `profile`, even an empty one, is saved over `TEST_PROFILE`. */
    const newUser = async ({vip, profile, deviceSecret}: NewUser = {}) => {
        const session: Session = (await callerWith().post('/auth/anonymous', {deviceSecret})).body;
        const user = {...session, ...callerWith(session.token)};
        if (vip) {
            await grantVip(user.userId);
        }
        const saved = profile && (await user.put('/profile', {...TEST_PROFILE, ...profile}));
        if (saved && saved.status !== 200) {
            throw new Error(`The profile was refused: ${JSON.stringify(saved.body)}`);
        }
        return user;
    };

    return {
        app,
        context,
        callerWith,
        newUser,
        grantVip,
        advanceClock: (milliseconds: number) => {
            time += milliseconds;
        },
        close: async () => {
            await app.close();
            await closeContext(context);
            await drop();
            await rm(DATA_DIR, {recursive: true, force: true});
        },
    };
};
export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestUser = Awaited<ReturnType<TestServer['newUser']>>;
