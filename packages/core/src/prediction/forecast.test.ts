import {describe, expect, it} from 'vitest';
import {crowdedLines, historiesOf, linesOf, marketOf, tableOf} from '../testing/made-up-figures';

/** One program's equivalent ranks, newest first. Undisturbed, it cut at 30,500 in 2025. */
const equivalents = (figures, name = '专业5') =>
    historiesOf(marketOf(figures), 'programs')
        .find(history => history.institutionId === 'I10' && history.name === name)
        .years.map(year => year.equivalentRank);
const within = (share, expected) => rank => Math.abs(rank / expected - 1) < share;
const bachelorLine = (year, score = 500, batchName = '本科批') => ({
    year,
    track: 'physics',
    batchName,
    score,
});

describe('equivalent ranks', () => {
    it('are the published ranks in a market that stands still', () => {
        const figures = {lines: crowdedLines(), scoreRanks: tableOf(2026)};
        expect(equivalents(figures)).toEqual([30_500, 30_500, 30_500, 30_500]);
    });

    it('take out the drift of the whole market, from 300 matched lines on', () => {
        const lines = count => crowdedLines({count, growth: 1.25});
        expect(equivalents({lines: lines(299)})).toEqual([30_500, 24_400, 19_520, 15_616]);
        expect(marketOf({lines: lines(299)}).batches.bachelor.restatedTo).toBeNull();
        expect(equivalents({lines: lines(300)}).every(within(0.001, 30_500))).toBe(true);
    });

    it('bridge a year that has too few lines', () => {
        const lines = crowdedLines({growth: 1.25}).filter(
            line => line.year !== 2024 || line.institutionId === 'I0',
        );
        expect(equivalents({lines}).every(within(0.001, 30_500))).toBe(true);
    });

    it('follow a subject that falls out of favour everywhere', () => {
        const lines = crowdedLines({years: [2025, 2024]}).map(line =>
            line.programName === '专业5' && line.year === 2024
                ? {...line, minRank: line.minRank / 1.2}
                : line,
        );
        expect(equivalents({lines}).every(within(0.1, 30_500))).toBe(true);
        expect(equivalents({lines}, '专业4').every(within(0.01, 30_400))).toBe(true);
    });

    it('never explain away a year that cut far higher than usual', () => {
        const odd = line =>
            line.institutionId === 'I10' && line.programName === '专业5' && line.year === 2025;
        const lines = crowdedLines().map(line => (odd(line) ? {...line, minRank: 7_000} : line));
        expect(equivalents({lines})[0]).toBeLessThan(7_000 * 1.2);
    });

    it('pull back a single odd year', () => {
        const odd = line =>
            line.institutionId === 'I10' && line.programName === '专业5' && line.year === 2025;
        const lines = crowdedLines().map(line => (odd(line) ? {...line, minRank: 61_000} : line));
        const [latest, ...earlier] = equivalents({lines});
        expect(within(0.02, 61_000 / 2 ** 0.4)(latest)).toBe(true);
        expect(earlier.every(within(0.01, 30_500))).toBe(true);
    });
});

describe('a program with a single year', () => {
    it('is drawn a fifth of the way toward its institution', () => {
        const lone = {institutionId: 'I10', programName: '新专业', minRank: 61_000};
        const [rank] = equivalents(
            {lines: [...crowdedLines(), ...linesOf(lone, [2025])]},
            '新专业',
        );
        // A little of its distance is put down to its subject.
        expect(rank).toBeLessThan(61_000 / 2 ** 0.15);
        expect(rank).toBeGreaterThan(61_000 / 2 ** 0.2);
    });
});

describe("an institution's line", () => {
    const institution = (lines, id) =>
        historiesOf(marketOf({lines}), 'institutions').find(one => one.institutionId === id);

    it('follows the subjects that it teaches', () => {
        const years = [2025, 2024];
        const lines = [
            ...crowdedLines({years}),
            ...linesOf({programName: '专业5', minRank: 30_000}, years),
        ].map(line =>
            line.programName === '专业5' && line.year === 2024
                ? {...line, minRank: line.minRank / 1.1}
                : line,
        );
        const own = linesOf({minRank: 30_000}, years);
        const [latest, earlier] = institution([...lines, ...own], 'A').years;
        expect(earlier.equivalentRank / latest.equivalentRank).toBeGreaterThan(1.1);
    });
});

describe("the outlook for the table's year", () => {
    const grown = {lines: crowdedLines(), scoreRanks: [...tableOf(2025), ...tableOf(2026, 550)]};

    it('follows part of a change in the count above the bachelor line', () => {
        const [rank] = equivalents({
            ...grown,
            batchLines: [bachelorLine(2025), bachelorLine(2026)],
        });
        expect(rank / 30_500).toBeGreaterThan(1.03);
        expect(rank / 30_500).toBeLessThan(1.07);
    });

    it('does not mistake a lone 一批 line for the bachelor line', () => {
        const batchLines = [bachelorLine(2025), bachelorLine(2026, 620, '本科一批')];
        expect(equivalents({...grown, batchLines})[0]).toBe(30_500);
    });

    it('carries no trend into a reform year, and tightens the middle of the market', () => {
        const lines = crowdedLines({growth: 1.1}).map(line => ({...line, track: 'science'}));
        const [rank] = equivalents({lines, scoreRanks: tableOf(2026)});
        expect(rank / 30_500).toBeGreaterThan(0.97);
        expect(rank / 30_500).toBeLessThan(0.98);
    });

    it('uses past drift alone where the bachelor line is missing', () => {
        const [rank] = equivalents({...grown, lines: crowdedLines({growth: 1.1})});
        expect(within(0.001, 30_500 * 1.1 ** 0.3)(rank)).toBe(true);
    });
});
