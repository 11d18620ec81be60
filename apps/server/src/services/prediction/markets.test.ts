import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {afterAll, describe, expect, it, vi} from 'vitest';
import {writeFigures} from '../../testing/figures';
import {predictFor} from '../../testing/predictions';
import {startTestServer} from '../../testing/test-server';
import * as builders from './build-apart';
import {warmMarkets} from './warm-markets';

const folder = mkdtempSync(join(tmpdir(), 'markets-'));
const onDisk = {database: {kind: 'sqlite', file: join(folder, 'test.sqlite')}} as const;
const server = await startTestServer(process.env.TEST_DATABASE_URL ? {} : onDisk);
afterAll(async () => {
    await server.close();
    rmSync(folder, {recursive: true});
});

const buildApart = vi.spyOn(builders, 'buildApart');
const shandong = {province: '37', track: 'comprehensive'} as const;
const user = await server.newUser({vip: true, profile: {...shandong, rank: 100}});
const addPrograms = (institution, count) =>
    writeFigures(server, {
        ...shandong,
        lines: Array.from({length: count}, (_, at) => ({
            institution,
            programName: `专业${at}`,
            minRank: 10_000 + at,
        })),
    });
const safeties = async () => (await predictFor(user, {view: 'programs'})).body.tiers[0].total;

describe('a large market', {timeout: 60_000}, () => {
    it('is built once, in another process, however many are waiting', async () => {
        await addPrograms('甲大学', 600);
        expect(await Promise.all([safeties(), safeties()])).toEqual([600, 600]);
        expect(buildApart).toHaveBeenCalledTimes(1);
    });

    it('is rebuilt after an import, before anyone asks', async () => {
        await addPrograms('乙大学', 5);
        warmMarkets(server.context);
        await vi.waitFor(() => expect(buildApart).toHaveBeenCalledTimes(2), 30_000);
        expect(await safeties()).toBe(605);
        expect(buildApart).toHaveBeenCalledTimes(2);
    });

    it("is kept when another province's import adds an institution", async () => {
        await writeFigures(server, {lines: [{institution: '丙大学', minRank: 9}]});
        expect(await safeties()).toBe(605);
        expect(buildApart).toHaveBeenCalledTimes(2);
    });
});
