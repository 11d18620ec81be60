import {describe, expect, it} from 'vitest';
import {historiesOf, linesOf, marketOf, tableOf} from '../testing/made-up-figures';
import {cutsInsideBand} from './histories';
import {placeStudent} from './placement';
import {rankIsOff, scoreAt, scoreTable} from './score-table';

const gappy = tableOf(2026).filter(({score}) => score % 7 !== 3);
const market = marketOf({scoreRanks: gappy});
const place = (student, where = market, batch = 'bachelor') =>
    placeStudent(where, {scoreMode: 'real', ...student}, batch);

describe('placing a student', () => {
    it('reads the rank from the table, unless one was entered', () => {
        expect(place({realScore: 600})).toMatchObject({rank: 50_100, tableYear: 2026});
        expect(place({realScore: 600, rank: 49_900})).toMatchObject({rank: 49_900});
    });

    it('puts a score above the table in its top band, where some lines need the exact rank', () => {
        expect(place({realScore: 720})).toMatchObject({rank: 100, source: 'topBand'});
        const lines = [...linesOf({minRank: 60}), ...linesOf({institutionId: 'B', minRank: 900})];
        const {institutions} = marketOf({lines}).batches.bachelor;
        expect([0, 1].map(row => cutsInsideBand(institutions, row, 100))).toEqual([true, false]);
    });

    it('asks for the rank rather than guess', () => {
        const nextYear = marketOf({scoreRanks: gappy}, 2027);
        const beijing = marketOf({province: '11', scoreRanks: gappy});
        expect(place({realScore: 250}).reason).toBe('belowTable');
        expect(place({estScore: 600}).reason).toBe('noScore');
        expect(place({realScore: 600}, marketOf({})).reason).toBe('noTable');
        expect(place({realScore: 600}, nextYear).reason).toBe('noExamYearTable');
        expect(place({rank: 900}, beijing, 'junior').reason).toBe('juniorScale');
        expect(place({rank: 900, juniorRank: 40}, beijing, 'junior').rank).toBe(40);
    });

    it('uses the latest table for an estimate', () => {
        const student = {scoreMode: 'estimate', estScore: 600};
        expect(place(student, marketOf({scoreRanks: gappy}, 2027)).tableYear).toBe(2026);
    });

    it('never gives a higher score a worse rank or a lower probability', () => {
        const [history] = historiesOf(
            marketOf({lines: linesOf({minRank: 15_000})}),
            'institutions',
        );
        for (let score = 750; score > 400; score--) {
            const [higher, lower] = [score, score - 1].map(realScore => place({realScore}).rank);
            expect(higher).toBeLessThanOrEqual(lower);
            expect(history.chanceAt(higher)).toBeGreaterThanOrEqual(history.chanceAt(lower));
        }
    });
});

describe('a score table', () => {
    const table = scoreTable(tableOf(2026));

    it('distrusts a rank only when it is more than 25% outside its score', () => {
        const off = rank => rankIsOff(table, 680, rank);
        expect([7_200, 7_201, 12_625, 12_626].map(off)).toEqual([true, false, false, true]);
    });

    it('accepts any rank that its open ends allow', () => {
        expect([1, 200].map(rank => rankIsOff(table, 710, rank))).toEqual([false, true]);
        expect([400_000, 900].map(rank => rankIsOff(table, 300, rank))).toEqual([false, true]);
    });

    it('gives the score at a rank, where it knows it', () => {
        const scores = [50, 601, 1_100, 999_999].map(rank => scoreAt(table, rank));
        expect(scores).toEqual([null, 698, 698, null]);
    });
});
