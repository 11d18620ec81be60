import {mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {gunzipSync} from 'node:zlib';
import {afterAll, describe, expect, it} from 'vitest';
import {restore} from './services/snapshots/backup';
import {startTestServer} from './testing/test-server';

const folder = mkdtempSync(join(tmpdir(), 'college-advisor-'));
afterAll(() => rmSync(folder, {recursive: true}));

const unpack = (fixture, name = fixture) => {
    const packed = new URL(`testing/stored-database-${fixture}.sqlite.gz`, import.meta.url);
    writeFileSync(join(folder, `${name}.sqlite`), gunzipSync(readFileSync(packed)));
    return join(folder, `${name}.sqlite`);
};
const serve = file => startTestServer({database: {kind: 'sqlite', file}});

const STORED = {
    'a database stored by version 0.1.0': () => serve(unpack('0.1.0')),
    'a backup written by version 0.1.0': async () => {
        const server = await startTestServer();
        await restore(server.context, unpack('0.1.0', 'backup'), join(folder, 'replaced'));
        return server;
    },
    'a database stored in two files': () => {
        unpack('two-files.imported');
        return serve(unpack('two-files'));
    },
};

describe.each(Object.entries(STORED))('%s', async (_name, start) => {
    const server = await start();
    afterAll(server.close);
    const deviceSecret = 'the-secret-of-the-stored-account';
    const user = server.callerWith(
        (await server.callerWith().post('/auth/anonymous', {deviceSecret})).body.token,
    );
    const read = async path => (await user.get(path)).body;

    it('keeps the account, its VIP, family and referrer codes', async () => {
        expect(await read('/account')).toMatchObject({
            level: 'referrer',
            vipExpiresAt: '2027-03-07T12:00:00.000Z',
            profile: {province: '41', rank: 12_000, electives: ['physics', 'chemistry', 'biology']},
        });
        expect((await read('/family')).members).toHaveLength(1);
        expect((await read('/referrers/codes')).total).toBe(10);
    });

    it('keeps favorites, evaluations and test reports', async () => {
        expect((await read('/favorites')).items).toHaveLength(3);
        const [evaluation] = (await read('/evaluations')).items;
        expect((await read(`/evaluations/${evaluation.id}`)).slots).toHaveLength(9);
        const [report] = (await read('/tests/reports')).items;
        const {shareCode: code} = await read(`/tests/reports/${report.id}`);
        expect((await user.post('/tests/shared', {code})).body.resultType).toBe('ESFP');
    });

    it('predicts from the lines that were imported', async () => {
        const {body} = await user.post('/predict', {
            batch: 'bachelor',
            strategy: 'balanced',
            view: 'programs',
            tier: 'fairlySafe',
        });
        expect(body).toMatchObject({
            sample: false,
            tiers: [{items: [{institutionName: '郑州大学', programName: '法学'}]}],
        });
    });
});
