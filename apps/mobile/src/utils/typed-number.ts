/**
 * Reads a number as people type or paste it: ５８０, 12,000, 580分. Empty text is null. Anything
 * else is NaN, which number schemas refuse.
 */
export const parseNumber = (text: string): number | null => {
    const plain = text
        .normalize('NFKC')
        .trim()
        .replace(/\s*[分名位]$/u, '');
    if (text.trim() === '') {
        return null;
    }
    return /^-?(\d+|\d{1,3}([, ]\d{3})+)(\.\d+)?$/.test(plain)
        ? Number(plain.replace(/[, ]/g, ''))
        : NaN;
};

/** A saved number as a field's text. */
export const numberText = (value: number | null | undefined): string => String(value ?? '');
