import {createHash, randomBytes, randomInt} from 'node:crypto';

/** No 0, 1, I, L or O: people read these codes aloud and type them. */
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export const randomCode = (length: number): string =>
    Array.from({length}, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');

export const randomToken = (): string => randomBytes(32).toString('base64url');

/** For random values only; they are too long to guess, so no salt or stretching is needed. */
export const hashSecret = (secret: string): string =>
    createHash('sha256').update(secret).digest('base64url');
