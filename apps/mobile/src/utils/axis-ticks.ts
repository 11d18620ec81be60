const MOST_STEPS = 4;

/** Evenly spaced round whole numbers that enclose the values. */
export const axisTicks = (values: number[]): number[] => {
    if (values.length === 0) {
        return [];
    }
    const [low, high] = [Math.min(...values), Math.max(...values)];
    const rough = Math.max(1, (high - low) / MOST_STEPS);
    const power = 10 ** Math.floor(Math.log10(rough));
    const step = power * ([1, 2, 5].find(factor => factor * power >= rough) ?? 10);
    const first = Math.floor(low / step);
    const steps = Math.max(1, Math.ceil(high / step) - first);
    return Array.from({length: steps + 1}, (_, index) => (first + index) * step);
};
