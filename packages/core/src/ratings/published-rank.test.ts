import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {parseRank, placesGained, sortByRank} from './published-rank';

const row = (rank, overallRank = null) => ({rank, overallRank});
const sorted = rows => sortByRank(rows).map(({rank}) => rank);

describe('parseRank', () => {
    it.each([
        ['12', '', 12, 12],
        ['=47', '', 47, 47],
        ['47=', '', 47, 47],
        ['并列第47名', '', 47, 47],
        ['201-250', '', 201, 250],
        ['２０１ – ２５０', '', 201, 250],
        ['1,001–1,200', '', 1001, 1200],
        ['前100', '', 1, 100],
        ['500+', '', 500, null],
        ['财1', '财', 1, 1],
        ['民财24+', '民财', 24, null],
    ])('reads %s', (text, prefix, from, to) => {
        expect(parseRank(text)).toEqual({prefix, from, to});
    });

    it.each(['', 'Reporter', 'A+', '1.5'])('finds no rank in "%s"', text => {
        expect(parseRank(text)).toBeNull();
    });
});

describe('sortByRank', () => {
    it('gives one order whatever order the rows came in', () => {
        const order = [
            '2',
            '10',
            '=47',
            '201',
            '201-250',
            '500',
            '500+',
            '1001-1200',
            '医2',
            '医10',
            '财1',
            'Reporter',
        ];
        fc.assert(
            fc.property(fc.shuffledSubarray(order, {minLength: order.length}), ranks => {
                expect(sorted(ranks.map(rank => row(rank)))).toEqual(order);
            }),
            {seed: 1},
        );
    });

    it('places a specialist university at its reference rank', () => {
        const rows = [row('财1', 35), row('36', 36), row('医1', 13), row('35', 35), row('1', 1)];
        expect(sorted(rows)).toEqual(['1', '医1', '35', '财1', '36']);
    });
});

describe('placesGained', () => {
    it.each([
        ['20', '=17', 3],
        ['财1', '财3', -2],
        ['5', '5', 0],
        ['201-250', '190', null],
        ['500+', '500+', null],
        ['医9', '中医1', null],
    ])('from %s to %s is %s', (before, now, gained) => {
        expect(placesGained(before, now)).toBe(gained);
    });
});
