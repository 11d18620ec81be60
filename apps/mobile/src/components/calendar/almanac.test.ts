import {almanacOf, gridNoteOf, weeksOf} from './almanac';

test('the Year of the Goat begins at Spring Festival, 6 February 2027', () => {
    expect(almanacOf('2027-02-05')).toMatchObject({animal: '马', occasions: ['除夕']});
    expect(almanacOf('2027-02-06')).toMatchObject({
        lunarDate: '正月初一',
        occasions: ['春节'],
        animal: '羊',
        starSign: '水瓶座',
        season: '孟春',
    });
});

test('2025 has a second sixth month, from 25 July', () => {
    expect(almanacOf('2025-07-24').lunarDate).toBe('六月三十');
    expect(almanacOf('2025-07-25').lunarDate).toBe('闰六月初一');
    expect(gridNoteOf('2025-07-25')).toEqual({text: '闰六月', special: false});
});

test('gives the five elements of the year, month and day', () => {
    expect(almanacOf('1949-10-01').elements).toEqual([
        {pillar: '己丑年', element: '霹雳火'},
        {pillar: '癸酉月', element: '剑锋金'},
        {pillar: '甲子日', element: '海中金'},
    ]);
});

test('a month is six weeks from the Monday on or before its first day', () => {
    const days = weeksOf('2027-08-01').flat();
    expect([days[0], days[6], days.at(-1)]).toEqual(['2027-07-26', '2027-08-01', '2027-09-05']);
});
