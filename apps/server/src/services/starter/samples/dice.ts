import {createHash} from 'node:crypto';
import {uniformFloat64} from 'pure-rand/distribution/uniformFloat64';
import {xoroshiro128plus} from 'pure-rand/generator/xoroshiro128plus';

/** Random draws that are the same whenever the seed words are. */
export const diceFor = (...seed: (string | number)[]) => {
    const generator = xoroshiro128plus(
        createHash('sha256').update(seed.join()).digest().readInt32BE(),
    );
    // The first outputs of a freshly seeded generator still resemble the seed.
    generator.jump();
    const between = (low: number, high: number) => low + (high - low) * uniformFloat64(generator);
    return {
        between,
        chance: (probability: number) => between(0, 1) < probability,
        /** A factor within `spread` of 1, on a log scale. */
        wobble: (spread: number) => Math.exp(between(-spread, spread)),
        pick: <Item>(items: readonly Item[], count: number): Item[] =>
            items
                .map(item => ({item, order: between(0, 1)}))
                .sort((a, b) => a.order - b.order)
                .slice(0, count)
                .map(({item}) => item),
    };
};
export type Dice = ReturnType<typeof diceFor>;
