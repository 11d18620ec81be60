import type {SlotReport} from '@college-advisor/contract/evaluation-report';

type Odds = Pick<SlotReport, 'probability' | 'landingChance'>;

/**
 * Landing chances as whole percents that add up to the list's own figure. The spare points go to
 * the largest remainders, but never lift a slot above its probability, which is rounded down.
 */
export const landingPercents = (slots: readonly Odds[]): number[] => {
    const exact = slots.map(({landingChance}) => (landingChance ?? 0) * 100 + 1e-6);
    const whole = exact.map(Math.floor);
    const total = (values: number[]) => values.reduce((sum, value) => sum + value, 0);
    const raised = slots
        .map(({probability}, index) => ({index, ceiling: (probability ?? 0) * 100}))
        .filter(({index, ceiling}) => whole[index]! + 1 <= ceiling)
        .sort((a, b) => (exact[b.index]! % 1) - (exact[a.index]! % 1))
        .slice(0, Math.round(total(exact)) - total(whole));
    return whole.map((percent, at) => percent + Number(raised.some(({index}) => index === at)));
};
