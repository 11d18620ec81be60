const GROUPED = new Intl.NumberFormat('zh-CN');

export const grouped = (count: number): string => GROUPED.format(count);

/** 2022、2023、2025 年 */
export const yearList = (years: readonly number[]): string =>
    `${[...years].sort((a, b) => a - b).join('、')} 年`;
