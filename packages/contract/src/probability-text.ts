const percentText = (percent: number): string => {
    if (percent > 99) {
        return '>99%';
    }
    return percent < 1 ? '<1%' : `${percent}%`;
};

/**
 * One choice's chance, rounded down so that it agrees with its tier: 0.9496 reads 94%.
 * The margin undoes binary error alone (0.58 × 100 is 57.999…).
 */
export const formatProbability = (probability: number): string =>
    percentText(probability > 0.99 ? 100 : Math.floor(probability * 100 + 1e-13));

/** A whole list's chance, rounded to the nearest: 0.9375 reads 94%. */
export const formatOverall = (probability: number): string =>
    percentText(Math.round(probability * 100));
