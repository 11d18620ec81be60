/** In groups of four, for reading aloud and copying by eye. */
export const formatCode = (code: string): string => code.replace(/(.{4})(?=.)/g, '$1 ');
