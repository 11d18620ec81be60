import {describe, expect, it} from 'vitest';
import {prestigeEdition} from './prestige';

const row = (year, scope, institutionId, rank, overallRank = null) => ({
    year,
    scope,
    institutionId,
    rank,
    overallRank,
});
const mainList = (year, size) =>
    Array.from({length: size}, (_, index) => row(year, '主榜', `u${index}`, `${index + 1}`));

describe('prestigeEdition', () => {
    it('prefers the edition that places every kind of university to a newer one', () => {
        const {year, ranks} = prestigeEdition([
            ...mainList(2026, 3),
            row(2026, '总榜', 'finance', '财1'),
            ...mainList(2025, 3),
            row(2025, '财经类', 'finance', '1', 35),
        ]);
        expect(year).toBe(2025);
        expect(ranks.get('finance')).toEqual({rank: 35, text: '35'});
    });

    it('never reads a rank among private colleges or within one kind as a national one', () => {
        const {ranks} = prestigeEdition([
            ...mainList(2025, 1),
            row(2025, '民办（总榜）', 'private', '1'),
            row(2025, '民办财经类', 'privateFinance', '1', 6),
            row(2025, '职业技术大学', 'vocational', '1'),
        ]);
        expect([...ranks.keys()]).toEqual(['u0']);
    });

    it('puts 500+ after 500', () => {
        const {ranks} = prestigeEdition([row(2025, '主榜', 'last', '500+')]);
        expect(ranks.get('last')).toEqual({rank: 501, text: '500+'});
    });

    it('takes a full list over a short one', () => {
        const rows = [
            ...mainList(2026, 9),
            ...mainList(2025, 2),
            row(2025, '总榜', 'x', '医1', 13),
        ];
        expect(prestigeEdition(rows).year).toBe(2026);
        expect(prestigeEdition([])).toBeNull();
    });
});
