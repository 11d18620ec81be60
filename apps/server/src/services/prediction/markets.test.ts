import {readdirSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {describe, expect, it, onTestFinished, vi} from 'vitest';
import {writeFigures} from '../../testing/figures';
import {predictFor} from '../../testing/predictions';
import {scratchFolder} from '../../testing/scratch-folder';
import {startTestServer} from '../../testing/test-server';
import {keepWarm} from '../warm-up';
import * as builders from './build-apart';

const buildApart = vi.spyOn(builders, 'buildApart');
const shandong = {province: '37', track: 'comprehensive'} as const;

const start = async settings => {
    const server = await startTestServer(settings);
    onTestFinished(() => server.close());
    const user = await server.newUser({vip: true, profile: {...shandong, rank: 100}});
    return {
        server,
        addPrograms: (institution, count) =>
            writeFigures(server, {
                ...shandong,
                lines: Array.from({length: count}, (_, at) => ({
                    institution,
                    programName: `专业${at}`,
                    minRank: 10_000 + at,
                })),
            }),
        predict: async () => (await predictFor(user, {view: 'programs'})).body,
        safeties: async () => (await predictFor(user, {view: 'programs'})).body.tiers[0].total,
        /** Another server on the same database and cache folder. */
        restart: (changes = {}) => start({...server.context.settings, ...changes}),
    };
};

const startLarge = async (settings = {}) => {
    const onDisk = {database: {kind: 'sqlite', file: join(scratchFolder(), 'test.sqlite')}};
    const site = await start({...(!process.env.TEST_DATABASE_URL && onDisk), ...settings});
    await site.addPrograms('甲大学', 600);
    buildApart.mockClear();
    return site;
};

describe('a large market', () => {
    it('is built once, in another process, however many are waiting', async () => {
        const {safeties} = await startLarge();
        expect(await Promise.all([safeties(), safeties()])).toEqual([600, 600]);
        expect(buildApart).toHaveBeenCalledTimes(1);
    });

    it('is built after an import, before anyone asks', async () => {
        const {server, safeties} = await startLarge();
        keepWarm(server.context);
        await vi.waitFor(() => expect(buildApart).toHaveBeenCalledTimes(1), 30_000);
        expect(await safeties()).toBe(600);
        expect(buildApart).toHaveBeenCalledTimes(1);
    });

    it("is kept when another province's import adds an institution", async () => {
        const {server, safeties} = await startLarge();
        await safeties();
        await writeFigures(server, {lines: [{institution: '丙大学', minRank: 9}]});
        expect(await safeties()).toBe(600);
        expect(buildApart).toHaveBeenCalledTimes(1);
    });
});

describe('after a restart, a large market', () => {
    it('gives the same prediction without being built again', async () => {
        const {predict, restart} = await startLarge();
        const before = await predict();
        expect(await (await restart()).predict()).toEqual(before);
        expect(buildApart).toHaveBeenCalledTimes(1);
    });

    it('is built again for new lines, and for another exam year', async () => {
        const {safeties, addPrograms, restart} = await startLarge();
        await safeties();
        await addPrograms('甲大学', 605);
        expect(await (await restart()).safeties()).toBe(605);
        await (await restart({examYear: 2028})).safeties();
        expect(buildApart).toHaveBeenCalledTimes(3);
    });

    it('is built again when its file is damaged', async () => {
        const {server, safeties, restart} = await startLarge();
        await safeties();
        const {cacheDir} = server.context.settings;
        const [file] = readdirSync(cacheDir);
        writeFileSync(join(cacheDir, file), 'not a market');
        expect(await (await restart()).safeties()).toBe(600);
        expect(buildApart).toHaveBeenCalledTimes(2);
    });

    it('is served although the cache folder cannot be made', async () => {
        const inTheWay = join(scratchFolder(), 'a-file');
        writeFileSync(inTheWay, '');
        const {safeties} = await startLarge({cacheDir: join(inTheWay, 'cache')});
        expect(await safeties()).toBe(600);
    });
});
