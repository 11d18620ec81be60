import {BATCHES, TIERS} from '@college-advisor/contract/enums';
import {PROVINCE_CODES, PROVINCES, tracksFor} from '@college-advisor/contract/provinces';
import {tierOf} from '@college-advisor/core/prediction/tiers';
import {afterAll, describe, expect, it} from 'vitest';
import {codesOf, namesIn, predictFor, rowsOf} from '../../apps/server/src/testing/predictions';
import {startRealServer} from './real-server';

const server = await startRealServer();
afterAll(server.close);

const student = profile => server.newUser({vip: true, profile});
const WITHOUT_LINES = ['21', '36', '53'];
const TIBET = '54';

const cohorts = PROVINCE_CODES.filter(code => code !== TIBET).flatMap(province =>
    tracksFor(province, 2027).map(track => ({name: PROVINCES[province].name, province, track})),
);

describe.each(cohorts)('$name $track', ({province, track}) => {
    it.each(BATCHES)('predicts the %s batch consistently in both views', async batch => {
        const user = await student({
            province,
            track,
            scoreMode: 'real',
            rank: 9000,
            juniorRank: 900,
        });
        for (const view of ['institutions', 'programs']) {
            const {status, body} = await predictFor(user, {batch, view, pageSize: 200});
            const rows = rowsOf(body);
            const identities = rows.map(row => `${row.institutionId} ${row.lineKey}`);
            expect(status).toBe(200);
            expect(codesOf(body).includes('noData')).toBe(WITHOUT_LINES.includes(province));
            expect(rows.length > 0).toBe(!WITHOUT_LINES.includes(province));
            expect(new Set(identities).size).toBe(rows.length);
            expect(rows.filter(row => tierOf(row.probability) !== row.tier)).toEqual([]);
            expect(rows.filter(row => row.admissionType !== 'ordinary')).toEqual([]);
            for (const {institutionId, lineKey, probability} of rows.slice(-3)) {
                const query = new URLSearchParams({institutionId, batch, lineKey});
                const {line} = (await user.get(`/analysis?${query}`)).body;
                const terms = line.years.map(year => year.weight * year.probability);
                expect(terms.reduce((a, b) => a + b)).toBeCloseTo(probability, 9);
            }
        }
    });
});

describe('known students', () => {
    it('fills every tier for Henan physics at rank 12,000, whatever the strategy', async () => {
        const user = await student({scoreMode: 'real', rank: 12_000});
        const balanced = (await predictFor(user, {pageSize: 200})).body;
        const prestige = (await predictFor(user, {pageSize: 200, strategy: 'prestige'})).body;
        expect(balanced.tiers.filter(({total}) => total === 0)).toEqual([]);
        expect(prestige.sortedBy).toBe('2025 年软科中国大学排名');
        expect(namesIn(prestige, 'safety')).not.toEqual(namesIn(balanced, 'safety'));
        for (const tier of TIERS.slice(1)) {
            expect(namesIn(prestige, tier).sort()).toEqual(namesIn(balanced, tier).sort());
        }
        expect(balanced.tiers[0].hitRate).toMatchObject({year: 2025});
        expect(codesOf(balanced)).toEqual(
            expect.arrayContaining(['missingYears', 'thinLatestYear', 'trackContinued']),
        );
    });

    it('puts the most selective universities first for Henan physics at 720', async () => {
        const {body} = await predictFor(await student({estScore: 720}));
        expect(body.standing.rankSource).toBe('topBand');
        expect(namesIn(body, 'safety').slice(0, 4)).toEqual(
            expect.arrayContaining(['北京大学', '清华大学']),
        );
    });

    it('does not call Peking University unlikely for Zhejiang at 720', async () => {
        const user = await student({province: '33', track: 'comprehensive', estScore: 720});
        const {body} = await predictFor(user, {filters: {keyword: '北京大学'}});
        expect(codesOf(body)).toContain('exactRankNeeded');
        expect(body.tiers.at(-1).total).toBe(0);
        expect(body.unrated.items.map(row => row.institutionName)).toContain('北京大学');
    });

    it('asks Jiangsu physics at 250 for the rank', async () => {
        const {body} = await predictFor(await student({province: '32', estScore: 250}));
        expect(body.code).toBe('rankRequired');
    });

    it('gives Tibet margins and no probability', async () => {
        const user = await student({province: TIBET, track: 'science', estScore: 480});
        const {body} = await predictFor(user);
        expect(rowsOf(body)).toEqual([]);
        expect(body.unrated.items[0].latest.margin).toBeGreaterThan(0);
        expect(body.standing.controlLines).toHaveLength(4);
    });
});
