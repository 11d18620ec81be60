import {axisTicks} from './axis-ticks';

test.each([
    [
        [563, 601, 588],
        [560, 570, 580, 590, 600, 610],
    ],
    [
        [12_400, 31_000],
        [10_000, 15_000, 20_000, 25_000, 30_000, 35_000],
    ],
    [[600], [600, 601]],
    [[], []],
])('encloses %j in round steps', (values, ticks) => {
    expect(axisTicks(values)).toEqual(ticks);
});
