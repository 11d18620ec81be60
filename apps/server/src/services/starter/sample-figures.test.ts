import {TIERS} from '@college-advisor/contract/enums';
import {PROVINCE_CODES, PROVINCES, tracksFor} from '@college-advisor/contract/provinces';
import {afterAll, beforeAll, describe, expect, it, onTestFinished} from 'vitest';
import {startTestServer} from '../../testing/test-server';
import {figureSource} from '../figure-source';

/** Filing by group, by program and by institution. */
const EVERY_TRACK_IN = ['41', '13', '65'];

let server;
let student;
beforeAll(async () => {
    server = await startTestServer();
    student = await server.newUser({vip: true});
});
afterAll(() => server.close());

const read = async (province, table, from = server) =>
    (await figureSource(from.context, province)).db.selectFrom(table).selectAll().execute();

const filledTiers = async (profile, batch, view?) => {
    await student.put('/profile', {name: '考生', scoreMode: 'estimate', ...profile});
    const {body} = await student.post('/predict', {batch, strategy: 'balanced', view});
    expect(body.sample, body.message).toBe(true);
    return body.tiers.filter(({total}) => total > 0).map(({tier}) => tier);
};

describe.each(PROVINCE_CODES)('province %s', province => {
    const {fullMark, separateJuniorScale} = PROVINCES[province];

    it('has four years under the tracks of the time, with ranks from its tables', async () => {
        const [lines, tables] = [
            await read(province, 'admissionLines'),
            await read(province, 'scoreRanks'),
        ];
        const expected = [2023, 2024, 2025, 2026].flatMap(year =>
            tracksFor(province, year).map(track => year + track),
        );
        expect(new Set(lines.map(({year, track}) => year + track))).toEqual(new Set(expected));
        expect(Math.max(...tables.map(row => row.score))).toBeLessThan(fullMark);

        const ranks = new Map(
            tables.map(row => [row.year + row.track + row.score, row.cumulativeRank]),
        );
        const onMainScale = lines.filter(
            line => !separateJuniorScale || line.batchName !== '专科批',
        );
        expect(
            onMainScale.filter(
                line => line.minRank !== ranks.get(line.year + line.track + line.minScore),
            ),
        ).toEqual([]);
    });

    const tracks = tracksFor(province, 2027).slice(
        0,
        EVERY_TRACK_IN.includes(province) ? undefined : 1,
    );
    it.each(tracks)('fills most tiers of both batches in %s', async track => {
        const at = part => ({province, track, estScore: Math.round(fullMark * part)});
        const junior = separateJuniorScale ? {...at(0.57), juniorRank: 6500} : at(0.57);
        expect((await filledTiers(at(0.75), 'bachelor')).length).toBeGreaterThanOrEqual(6);
        expect((await filledTiers(junior, 'junior')).length).toBeGreaterThanOrEqual(5);
    });
});

it.each([{estScore: 580}, {scoreMode: 'real', rank: 12_000}])(
    'fills every tier for Henan physics with %j',
    async marks => {
        for (const view of ['institutions', 'programs']) {
            expect(
                await filledTiers({province: '41', track: 'physics', ...marks}, 'bachelor', view),
            ).toEqual(TIERS);
        }
    },
);

it('follows the filing unit and the batches of each year', async () => {
    const kinds = async (province, year) => {
        const lines = (await read(province, 'admissionLines')).filter(
            line => line.year === year && !line.programName,
        );
        return new Set(
            lines.map(line => `${line.batchName} ${line.groupCode ? 'group' : 'institution'}`),
        );
    };
    expect(await kinds('41', 2024)).toEqual(
        new Set(['本科一批 institution', '本科二批 institution', '专科批 institution']),
    );
    expect(await kinds('41', 2026)).toEqual(new Set(['本科批 group', '专科批 group']));
    expect(await kinds('37', 2026)).toEqual(new Set());
});

it('is the same on every server', async () => {
    const other = await startTestServer();
    onTestFinished(other.close);
    expect(await read('31', 'admissionLines', other)).toEqual(await read('31', 'admissionLines'));
});
