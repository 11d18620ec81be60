/** A catalogue row takes what a file gives and keeps the rest: an empty cell erases nothing. */
export const mergedOver = <Stored extends object>(stored: Stored, given: object): Stored => ({
    ...stored,
    ...Object.fromEntries(Object.entries(given).filter(([, value]) => (value ?? null) !== null)),
});
