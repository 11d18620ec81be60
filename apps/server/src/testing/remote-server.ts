import {fork} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {createRequire} from 'node:module';
import {join} from 'node:path';
import type {ProfileInput} from '@college-advisor/contract/profile';
import type {Commands, Method} from './remote-process';

export interface UserOptions {
    vip?: boolean;
    /** Saved over a Henan physics profile; null saves none. */
    profile?: Partial<ProfileInput> | null;
}

const forkServer = async () => {
    // Jest compiles this file to CommonJS, where `import.meta` does not exist.
    const {resolve} = createRequire(join(process.cwd(), 'package.json'));
    const child = fork(resolve('@college-advisor/server/testing/remote-process'), {
        execArgv: ['--import', 'tsx'],
        serialization: 'advanced',
    });
    const exited = new Promise<never>((_resolve, reject) =>
        child.once('exit', () => reject(new Error('The test server has stopped'))),
    );
    await Promise.race([new Promise(ready => child.once('message', ready)), exited]);

    let lastId = 0;
    const command =
        <Name extends keyof Commands>(name: Name) =>
        (...args: Parameters<Commands[Name]>) => {
            const id = ++lastId;
            const answer = new Promise<Awaited<ReturnType<Commands[Name]>>>((done, fail) => {
                const receive = (reply: {id: number; result: unknown; error?: string}) => {
                    if (reply.id === id) {
                        child.off('message', receive);
                        // Copied so that its objects belong to the test's own realm.
                        const result = JSON.parse(JSON.stringify(reply.result ?? null));
                        return reply.error ? fail(new Error(reply.error)) : done(result);
                    }
                };
                child.on('message', receive).send({id, name, args});
            });
            return Promise.race([answer, exited]);
        };
    return {command, stop: () => child.disconnect()};
};

/** The real server in a process of its own, for tests that run the app against it over HTTP. */
export const startRemoteServer = async () => {
    const {command, stop} = await forkServer();
    const request = command('request');

    const newUser = async ({vip, profile = {}}: UserOptions = {}) => {
        const deviceSecret = randomUUID();
        const session = await command('newUser')({
            vip,
            profile: profile ?? undefined,
            deviceSecret,
        });
        const send = (method: Method) => (url: string, body?: object) =>
            request(session.token, method, url, body);
        return {
            ...session,
            deviceSecret,
            get: send('get'),
            post: send('post'),
            put: send('put'),
            patch: send('patch'),
            delete: send('delete'),
        };
    };

    return {
        /** Replaces the server with one on an empty database, and gives its address. */
        restart: command('restart'),
        setReachable: command('setReachable'),
        now: command('now'),
        advanceClock: command('advanceClock'),
        /** Calls `(server, ...args)` exported by a file in this folder, to arrange data. */
        run: command('run'),
        grantVip: command('grantVip'),
        newUser,
        stop,
    };
};

export type RemoteServer = Awaited<ReturnType<typeof startRemoteServer>>;
export type RemoteUser = Awaited<ReturnType<RemoteServer['newUser']>>;
