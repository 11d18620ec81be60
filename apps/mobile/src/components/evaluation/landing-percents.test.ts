import {landingPercents} from './landing-percents';

const slots = pairs => pairs.map(([probability, landingChance]) => ({probability, landingChance}));

test('adds up to the rounded total', () => {
    const list = slots([
        [0.5, 0.5],
        [0.5, 0.187],
        [null, null],
        [0.5, 0.106],
        [0.5, 0.065],
    ]);
    expect(landingPercents(list)).toEqual([50, 19, 0, 11, 6]);
});

test('never shows the first slot landing more often than it is cleared', () => {
    expect(
        landingPercents(
            slots([
                [0.349, 0.349],
                [0.999, 0.65],
            ]),
        ),
    ).toEqual([34, 66]);
});
