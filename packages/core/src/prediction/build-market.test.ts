import {describe, expect, it} from 'vitest';
import {crowdedLines, historiesOf, linesOf, marketOf, tableOf} from '../testing/made-up-figures';

const only = (figures, kind = 'institutions') => {
    const histories = historiesOf(marketOf(figures), kind);
    expect(histories).toHaveLength(1);
    return histories[0];
};
const controlLine = (year, batchName, score, track = 'physics') => ({
    year,
    track,
    batchName,
    score,
});

describe('a history', () => {
    it('shows the years, ranks and weights behind its 92%', () => {
        const history = only({lines: linesOf({minRank: 15_000}, [2025, 2024, 2023, 2022, 2021])});
        expect(history.chanceAt(12_000)).toBeCloseTo(0.92414, 5);
        expect(history.years.map(one => [one.year, one.equivalentRank, one.weight])).toEqual([
            [2025, 15_000, 0.4],
            [2024, 15_000, 0.3],
            [2023, 15_000, 0.2],
            [2022, 15_000, 0.1],
        ]);
        expect(history).toMatchObject({insufficientData: false, volatile: false, derived: false});
    });

    it('names the years missing, and what one old year cannot tell', () => {
        const lines = [
            ...linesOf({minRank: 900}),
            ...linesOf({institutionId: 'B', minRank: 900}, [2024]),
        ];
        const market = marketOf({lines}, 2027);
        const old = historiesOf(market, 'institutions')[1];
        expect(market.batches.bachelor.institutions.missingYears).toEqual([2026]);
        expect(old).toMatchObject({insufficientData: true, absentFromLatest: true});
        expect(old.chanceAt(900)).toBe(0.5);
    });

    it("takes a missing rank from that year's table, and drops one that contradicts it", () => {
        const {years} = only({
            lines: [
                ...linesOf({minScore: 600, avgScore: 610}, [2025]),
                ...linesOf({minScore: 600, minRank: 5_000}, [2024]),
            ],
            scoreRanks: [...tableOf(2025), ...tableOf(2024)],
        });
        expect(years).toMatchObject([{year: 2025, rank: 50_100, rankFromScore: true}]);
    });

    it('predicts from the stricter of two rows with one key', () => {
        const lines = [297_645, 154_606].flatMap(minRank =>
            linesOf({programName: '法学', minRank}),
        );
        expect(only({lines}, 'programs').years[0].rank).toBe(154_606);
    });

    it('flags a line that swings', () => {
        const lines = [
            ...linesOf({minRank: 9_000}, [2025, 2023]),
            ...linesOf({minRank: 16_000}, [2024]),
        ];
        expect(only({lines}).volatile).toBe(true);
    });

    it("gives margins over each Tibetan class's line, and no probability", () => {
        const line = {track: 'science', batchName: '本科一批', minScore: 420};
        const market = marketOf({
            province: '54',
            lines: ['A类考生', 'B类考生'].flatMap(admissionType =>
                linesOf({...line, admissionType}),
            ),
            batchLines: [
                controlLine(2025, '本科一批（A类考生）', 300, 'science'),
                controlLine(2025, '本科一批（B类考生）', 400, 'science'),
            ],
        });
        const histories = historiesOf(market, 'institutions');
        expect(histories.map(one => [one.years[0].margin, one.stage, one.chanceAt(1)])).toEqual([
            [120, 'first', null],
            [20, 'first', null],
        ]);
    });
});

describe('batches', () => {
    const firstStage = linesOf(
        {track: 'science', batchName: '本科一批', minScore: 511, minRank: 9},
        [2024],
    );
    const batchLines = [
        controlLine(2024, '本科一批', 511, 'science'),
        controlLine(2024, '本科二批', 396, 'science'),
    ];

    it('carry science and 一批 into the merged physics batch', () => {
        const history = only({
            lines: [...linesOf({minRank: 9}, [2025]), ...firstStage],
            batchLines,
        });
        expect(history.years.map(({track}) => track)).toEqual(['physics', 'science']);
        expect(only({lines: firstStage, batchLines})).toMatchObject({
            stage: null,
            onTheLine: false,
        });
    });

    it('keep their stages, and their own lines, where they have not merged', () => {
        const lines = [...firstStage, {...firstStage[0], batchName: '本科批', programName: '法学'}];
        const xinjiang = {province: '65', lines, batchLines};
        expect(only(xinjiang)).toMatchObject({stage: 'first', onTheLine: true});
        expect(only(xinjiang, 'programs').stage).toBe('first');
    });

    it('take the level of a mixed round from the program, and leave out bachelor leftovers', () => {
        const round = (batchName, programName, minRank) =>
            linesOf({batchName, programName, minRank});
        const market = marketOf({
            lines: [
                ...round('普通类常规批第1次志愿', '法学', 90_000),
                ...round('普通类常规批第2次志愿', '法学', 80_000),
                ...round('普通类常规批第2次志愿', '护理', 400_000),
                ...round('本科提前批', '侦查学', 50_000),
            ],
            programs: [{name: '护理', level: 'junior'}],
        });
        const cuts = batch => historiesOf(market, 'programs', batch).map(one => one.years[0].rank);
        expect([cuts('bachelor'), cuts('junior')]).toEqual([[90_000], [400_000]]);
    });
});

describe('a market', () => {
    it('does not depend on the order of its rows, and survives being cloned', () => {
        const lines = crowdedLines({noise: 0.2});
        expect(structuredClone(marketOf({lines}))).toEqual(marketOf({lines: lines.toReversed()}));
    });
});
