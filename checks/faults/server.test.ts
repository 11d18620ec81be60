import {setTimeout as sleep} from 'node:timers/promises';
import {describe, expect, it, onTestFinished} from 'vitest';
import {freePort} from '../support/free-port';
import {installation} from '../support/installation';
import {startPostgres} from '../support/postgres';
import {scratchFolder} from '../../apps/server/src/testing/scratch-folder';

const PROFILE = {name: '考生', province: '41', track: 'physics', scoreMode: 'real'};
const WRITERS = 8;

const onPostgres = async () => {
    const postgres = await startPostgres();
    onTestFinished(postgres.remove);
    return postgres;
};
const DATABASES = {
    SQLite: async () => ({DATA_DIR: scratchFolder()}),
    PostgreSQL: async () => ({DATABASE_URL: (await onPostgres()).url}),
};

const serve = async advisor => {
    const server = await advisor.serve();
    onTestFinished(() => server.stop('SIGKILL'));
    return server;
};

/** Several users each save a rising rank, noting the last one acknowledged, while `fault` runs. */
const writeThrough = async (server, fault) => {
    const users = await Promise.all(Array.from({length: WRITERS}, () => server.newUser()));
    const statuses = new Set();
    let running = true;
    const write = async user => {
        let acknowledged = 0;
        for (let rank = 1; running && rank < 20_000; rank++) {
            const reply = await user.call('PUT', '/profile', {...PROFILE, rank}).catch(() => null);
            statuses.add(reply?.status ?? 'no answer');
            acknowledged = reply?.status === 200 ? rank : acknowledged;
            await sleep(reply?.status === 200 ? 0 : 20);
        }
        return {user, acknowledged};
    };
    const writing = Promise.all(users.map(write));
    await sleep(1500);
    await fault().finally(() => (running = false));
    return {writes: await writing, statuses: [...statuses]};
};

const expectKept = async writes => {
    for (const {user, acknowledged} of writes) {
        expect(acknowledged).toBeGreaterThan(0);
        expect((await user.call('GET', '/account')).body.profile.rank).toBeGreaterThanOrEqual(
            acknowledged,
        );
    }
};

describe.each(Object.keys(DATABASES))('on %s, under load', database => {
    it.each([
        ['SIGKILL', null],
        ['SIGTERM', 0],
    ])('keeps every acknowledged write after %s', async (signal, exitCode) => {
        const advisor = installation({
            ...(await DATABASES[database]()),
            PORT: `${await freePort()}`,
        });
        const server = await serve(advisor);
        const {writes, statuses} = await writeThrough(server, async () => {
            expect(await server.stop(signal)).toBe(exitCode);
        });
        expect(statuses).not.toContain(500);
        await serve(advisor);
        await expectKept(writes);
    });
});

it('says it is unavailable while PostgreSQL is down, then recovers with every write', async () => {
    const postgres = await onPostgres();
    const server = await serve(installation({DATABASE_URL: postgres.url}));
    const {writes, statuses} = await writeThrough(server, async () => {
        postgres.crash();
        await sleep(500);
        expect((await fetch(`${server.origin}/health`)).status).toBe(503);
        postgres.start();
        await sleep(500);
    });
    expect(statuses.sort()).toEqual([200, 503]);
    await expectKept(writes);
});

it('logs no name, phone, score, secret or token, even when queries fail', async () => {
    const postgres = await onPostgres();
    const server = await serve(installation({DATABASE_URL: postgres.url, LOG_LEVEL: 'info'}));
    const profile = {...PROFILE, name: '保密称呼', realScore: 617, rank: 1_234_567};
    const user = await server.newUser(profile);
    await user.call('POST', '/referrers', {name: '保密称呼', phone: '13800000000'});
    await user.call('GET', '/institutions?keyword=private-keyword');
    await user.call('GET', '/no-such-route/private-keyword');
    postgres.crash();
    await user.call('PUT', '/profile', profile);
    postgres.start();

    // A reply can arrive before its lines of the log.
    await expect.poll(server.output).toContain('request failed');
    expect(server.output()).toContain('"route":"/profile"');
    const secrets = [
        '保密称呼',
        '13800000000',
        '[":]617[,}]',
        ':1234567',
        'private-keyword',
        user.token,
        user.userId,
    ];
    expect(server.output()).not.toMatch(new RegExp(secrets.join('|')));
});
