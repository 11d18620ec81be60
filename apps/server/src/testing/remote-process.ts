import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {setTimeout as sleep} from 'node:timers/promises';
import {startTestServer, type NewUser, type TestServer} from './test-server';

/** The child process behind `remote-server.ts`: it holds one test server at a time on loopback. */

let server: TestServer | undefined;
let reachable = true;

const listener = createServer((request, response) =>
    server && reachable ? server.app.routing(request, response) : request.socket.destroy(),
);
await once(listener.listen(0, '127.0.0.1'), 'listening');

type Options = Parameters<typeof startTestServer>[0];

const unanswered = new Set<unknown>();

/** A test can end while the app still waits; closing the database then would log a failure. */
const finishRequests = async () => {
    for (let waits = 0; unanswered.size > 0 && waits < 250; waits++) {
        await sleep(20);
    }
    unanswered.clear();
    listener.closeAllConnections();
};

const commands = {
    restart: async (options: Options) => {
        const previous = server;
        server = undefined;
        await finishRequests();
        await previous?.close();
        const fresh = await startTestServer(options);
        fresh.app.addHook('onRequest', async request => {
            unanswered.add(request);
        });
        fresh.app.addHook('onSend', async request => {
            unanswered.delete(request);
        });
        await fresh.app.ready();
        [server, reachable] = [fresh, true];
        return `http://127.0.0.1:${(listener.address() as AddressInfo).port}`;
    },
    setReachable: (value: boolean) => {
        reachable = value;
    },
    now: () => server!.context.now().getTime(),
    advanceClock: (milliseconds: number) => server!.advanceClock(milliseconds),
    grantVip: async (userId: string, days?: number) => {
        await server!.grantVip(userId, days);
    },
    newUser: async (options: NewUser) => {
        const {userId, token} = await server!.newUser(options);
        return {userId, token};
    },
    request: async (token: string | undefined, method: Method, url: string, body?: object) => {
        const reply = await server!.callerWith(token)[method](url, body);
        return {status: reply.status, body: reply.body};
    },
    run: async (file: string, name: string, ...args: unknown[]) =>
        (await import(`./${file}.ts`))[name](server, ...args),
};

export type Commands = typeof commands;
export type Method = keyof ReturnType<TestServer['callerWith']>;

process.on('message', async (call: {id: number; name: keyof Commands; args: unknown[]}) => {
    try {
        const result: unknown = await Reflect.apply(commands[call.name], undefined, call.args);
        process.send?.({id: call.id, result});
    } catch (error) {
        process.send?.({id: call.id, error: error instanceof Error ? error.stack : String(error)});
    }
});
process.on('disconnect', () => process.exit());
process.send?.('ready');
