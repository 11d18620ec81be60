import {STRATEGIES, TIERS} from '@college-advisor/contract/enums';
import {formatProbability} from '@college-advisor/contract/probability-text';
import {TIER_FLOORS, tierOf} from '@college-advisor/core/prediction/tiers';
import fc from 'fast-check';
import {afterAll, describe, expect, it} from 'vitest';
import {loadCatalogue} from '../services/catalogue';
import {evenTable, FIGURE_YEARS, writeFigures} from '../testing/figures';
import {predictFor} from '../testing/predictions';
import {startTestServer, TEST_PROFILE} from '../testing/test-server';

const server = await startTestServer();
afterAll(server.close);

const RUNS = {seed: 2027, numRuns: 15};
const ranks = fc.integer({min: 1, max: 30_000});
const modes = fc.constantFrom('real', 'estimate');

const {institutions} = await loadCatalogue(server.context);
const names = [...institutions.values()].map(({summary}) => summary.name).sort();
const centres = fc.sample(fc.noBias(ranks), {seed: 1, numRuns: 60});
await writeFigures(server, {
    tables: {2026: evenTable({top: 710, first: 447})},
    lines: centres.flatMap((centre, at) =>
        FIGURE_YEARS.slice(at % 3).map((year, age) => ({
            institution: at % 10 === 0 ? `无排名学院${at}` : names[at * 3],
            years: [year],
            minRank: Math.ceil(centre * (1 + (((at + age) % 5) - 2) / 10)),
        })),
    ),
});
const user = await server.newUser({vip: true});

const allTiers = async (profile, strategy = 'balanced') => {
    await user.put('/profile', {...TEST_PROFILE, ...profile});
    const request = {strategy, pageSize: 200};
    const {body} = await predictFor(user, request);
    const unlikely = await predictFor(user, {...request, tier: 'unlikely'});
    return [...body.tiers.slice(0, -1), ...unlikely.body.tiers];
};

const chancesOf = tiers =>
    new Map(tiers.flatMap(({items}) => items.map(row => [row.institutionId, row.probability])));

const expectNoneLower = (better, worse) =>
    expect([...worse].filter(([id, chance]) => better.get(id) < chance)).toEqual([]);

describe('every prediction', () => {
    it('never lowers a probability for a better rank', () =>
        fc.assert(
            fc.asyncProperty(ranks, ranks, modes, async (a, b, scoreMode) => {
                const better = chancesOf(await allTiers({scoreMode, rank: Math.min(a, b)}));
                const worse = chancesOf(await allTiers({scoreMode, rank: Math.max(a, b)}));
                expect([better.size, worse.size]).toEqual([centres.length, centres.length]);
                expectNoneLower(better, worse);
            }),
            RUNS,
        ));

    it('never gives a higher score a worse rank or a lower probability', async () => {
        let above = {rank: 0, chances: new Map()};
        for (let estScore = 750; estScore >= 400; estScore -= 7) {
            const chances = chancesOf(await allTiers({estScore}));
            const {rank} = (await predictFor(user)).body;
            expect(rank).toBeGreaterThanOrEqual(above.rank);
            expectNoneLower(above.chances, chances);
            above = {rank, chances};
        }
    });

    it('reorders rows within their tiers only, unranked ones last', () =>
        fc.assert(
            fc.asyncProperty(ranks, fc.constantFrom(...STRATEGIES), async (rank, strategy) => {
                const members = tiers => tiers.map(tier => chancesOf([tier]));
                const tiers = await allTiers({rank}, strategy);
                expect(members(tiers)).toEqual(members(await allTiers({rank})));
                for (const {items} of tiers) {
                    const values = items.map(row => row.sortValue ?? Number.MAX_VALUE);
                    expect(values).toEqual([...values].sort((a, b) => a - b));
                }
            }),
            RUNS,
        ));

    it('shows numbers that agree with their tiers', () =>
        fc.assert(
            fc.asyncProperty(ranks, modes, async (rank, scoreMode) => {
                for (const {tier, total, items} of await allTiers({scoreMode, rank})) {
                    const ceiling = TIER_FLOORS[TIERS[TIERS.indexOf(tier) - 1]] ?? 1;
                    expect(items).toHaveLength(total);
                    for (const {probability} of items) {
                        const shown = Number(formatProbability(probability).replace(/\D/g, ''));
                        expect(tierOf(probability)).toBe(tier);
                        expect(shown / 100).toBeGreaterThanOrEqual(TIER_FLOORS[tier]);
                        expect(shown / 100).toBeLessThan(ceiling);
                    }
                }
            }),
            RUNS,
        ));
});
