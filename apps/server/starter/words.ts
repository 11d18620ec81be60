/** Long lists of names are written as text, separated by spaces or line breaks. */
export const words = (text: string): string[] => text.match(/\S+/gu) ?? [];

/** Reads `0101 哲学 0301 法学` as two pairs. */
export const pairs = (text: string): [string, string][] =>
    [...text.matchAll(/(\S+)\s+(\S+)/gu)].map(([, first = '', second = '']) => [first, second]);
