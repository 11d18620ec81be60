/** The last whole number from `low` to `high` that passes a test which fails from some point on. */
export const lastPassing = (low: number, high: number, passes: (at: number) => boolean): number => {
    let passing = low - 1;
    let failing = high + 1;
    while (failing - passing > 1) {
        const middle = Math.floor((passing + failing) / 2);
        if (passes(middle)) {
            passing = middle;
        } else {
            failing = middle;
        }
    }
    return passing;
};
