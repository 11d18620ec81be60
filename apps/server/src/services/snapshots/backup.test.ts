import {statSync} from 'node:fs';
import {join} from 'node:path';
import {describe, expect, it, onTestFinished} from 'vitest';
import {importPaths} from '../../import/import-paths';
import {readDataVersions} from '../../repositories/data-versions';
import {HENAN, startImporter} from '../../testing/test-importer';
import {startTestServer} from '../../testing/test-server';
import {backUp, restore} from './backup';
import {moveToPostgres} from './move-to-postgres';

const table = rank => `分数,累计人数\n700,${rank}`;

/** A server on a database that outlives a connection, with one student and one score table. */
const startInstallation = async () => {
    const {folder, write} = await startImporter();
    const onFile = {database: {kind: 'sqlite', file: join(folder, 'live.sqlite')}};
    const server = await startTestServer({
        demo: false,
        ...(process.env.TEST_DATABASE_URL ? {} : onFile),
    });
    onTestFinished(server.close);
    const load = rank => importPaths(server.context, [write('scores.csv', table(rank))], HENAN);
    await load(10);
    const user = await server.newUser({profile: {}});
    const served = async () =>
        (await user.get('/score-rank?province=41&year=2025&track=physics')).body.items[0]
            .cumulativeRank;
    return {server, user, load, served, write, path: name => join(folder, name)};
};

describe('backup and restore', () => {
    it('take a running server back, and keep what was replaced', async () => {
        const {server, load, served, path} = await startInstallation();
        await backUp(server.context, path('first'));
        const versions = await readDataVersions(server.context.db);
        await load(20);
        const later = await server.newUser({profile: {}});
        expect(await served()).toBe(20);

        await restore(server.context, path('first'), path('second'));
        expect(await served()).toBe(10);
        expect((await later.get('/favorites')).status).toBe(401);
        expect((await readDataVersions(server.context.db))['41']).not.toBe(versions['41']);

        await restore(server.context, path('second'), path('third'));
        expect(await served()).toBe(20);
        expect((await later.get('/favorites')).status).toBe(200);
        expect(statSync(path('first')).mode.toString(8)).toMatch(/600$/);
    });

    it('overwrite no file, and restore nothing but a backup', async () => {
        const {server, served, write, path} = await startInstallation();
        await expect(backUp(server.context, write('taken', 'x'))).rejects.toThrow('already exists');
        for (const content of ['', 'not a database at all']) {
            await expect(
                restore(server.context, write('junk', content), path('kept')),
            ).rejects.toThrow('not a backup');
        }
        expect(await served()).toBe(10);
    });
});

it('moves an installation, accounts included, into an unused database only', async () => {
    const {server, user, path} = await startInstallation();
    await backUp(server.context, path('source'));
    const target = await startImporter();
    await moveToPostgres(target.context, path('source'));
    expect(await target.rows('scoreRanks', 'cumulativeRank')).toEqual([[10]]);
    expect(await target.rows('profiles', 'userId')).toEqual([[user.userId]]);
    await expect(moveToPostgres(target.context, path('source'))).rejects.toThrow(
        /already holds data.*users/,
    );
});
