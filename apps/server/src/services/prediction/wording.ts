const GROUPED = new Intl.NumberFormat('zh-CN');

export const grouped = (count: number): string => GROUPED.format(count);

/** 2022–2025 年, or with a gap 2022、2023、2025 年. */
export const yearList = (years: readonly number[]): string => {
    const sorted = [...years].sort((a, b) => a - b);
    const unbroken = sorted.length > 1 && sorted.at(-1)! - sorted[0]! === sorted.length - 1;
    return `${unbroken ? `${sorted[0]}–${sorted.at(-1)}` : sorted.join('、')} 年`;
};
