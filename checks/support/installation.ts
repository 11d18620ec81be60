import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import {resolve} from 'node:path';
import {promisify} from 'node:util';
import type {Session} from '@college-advisor/contract/account';
import type {ProfileInput} from '@college-advisor/contract/profile';

type Environment = Record<string, string>;

/** Calls a running server over HTTP. */
export const clientOf =
    (origin: string, token?: string) => async (method: string, path: string, body?: unknown) => {
        const reply = await fetch(origin + path, {
            method,
            headers: {'content-type': 'application/json', authorization: `Bearer ${token}`},
            body: JSON.stringify(body),
        });
        return {status: reply.status, body: JSON.parse((await reply.text()) || 'null')};
    };

/** The built command, as an operator runs it, with these settings. */
export const installation = (
    settings: Environment,
    command = [process.execPath, resolve('dist/college-advisor.js')],
) => {
    const [program = '', ...leading] = command;
    // A `DATABASE_URL` in the caller's shell must not lead test data into a real database.
    const env = {
        ...process.env,
        DATABASE_URL: '',
        HOST: '127.0.0.1',
        PORT: '0',
        RATE_LIMIT: '0',
        ...settings,
    };

    const start = (...args: string[]) =>
        promisify(execFile)(program, [...leading, ...args], {env, maxBuffer: 2 ** 26});
    const run = async (...args: string[]): Promise<string> => (await start(...args)).stdout;

    const vouchers = async (count: number, days = 365) =>
        (await run('voucher', 'create', '--days', `${days}`, '--count', `${count}`))
            .trim()
            .split('\n');

    const serve = async (...flags: string[]) => {
        const child = spawn(program, [...leading, 'serve', ...flags], {env});
        const exited = once(child, 'exit');
        let output = '';
        const origin = await new Promise<string>((listening, failed) => {
            const collect = (chunk: Buffer) => {
                output += chunk.toString();
                const address = /App: (http:\S+)\/app\//.exec(output)?.[1];
                if (address) {
                    listening(address);
                }
            };
            child.stdout.on('data', collect);
            child.stderr.on('data', collect);
            child.once('exit', () => failed(new Error(`The server stopped:\n${output}`)));
        });
        /** A new account, with a profile and a voucher's VIP where those are given. */
        const newUser = async (profile?: ProfileInput, code?: string) => {
            const session: Session = (await clientOf(origin)('POST', '/auth/anonymous', {})).body;
            const call = clientOf(origin, session.token);
            if (code) {
                await call('POST', '/vouchers/redeem', {code});
            }
            if (profile) {
                await call('PUT', '/profile', profile);
            }
            return {...session, call};
        };
        const stop = async (signal: NodeJS.Signals = 'SIGTERM') => {
            child.kill(signal);
            return (await exited)[0] as number | null;
        };
        return {origin, pid: child.pid, newUser, stop, output: () => output};
    };

    return {start, run, vouchers, serve};
};
