import {createReadStream} from 'node:fs';
import {open} from 'node:fs/promises';
import {pipeline} from 'node:stream';
import {createGunzip} from 'node:zlib';
import {analyse} from 'chardet';
import {Problem} from '../problem';
import {checkSize, LIMITS} from './limits';

const GZIP_MAGIC = 0x1f8b;

const inspect = async (path: string) => {
    const file = await open(path);
    try {
        const {size} = await file.stat();
        const word = async (position: number) =>
            (await file.read(Buffer.alloc(4), 0, 4, Math.max(position, 0))).buffer;
        const gzipped = (await word(0)).readUInt16BE() === GZIP_MAGIC;
        return {size, gzipped, statedSize: gzipped ? (await word(size - 4)).readUInt32LE() : size};
    } finally {
        await file.close();
    }
};

/** A file's bytes, unpacked if it is gzipped. */
export async function* readBytes(path: string, onProgress?: (share: number) => void) {
    const {size, gzipped, statedSize} = await inspect(path);
    const what = gzipped ? 'its stated unpacked size (wrong if it is cut short)' : 'its size';
    checkSize(statedSize, LIMITS.textBytes, what);
    const file = createReadStream(path);
    let total = 0;
    try {
        for await (const chunk of gzipped ? pipeline(file, createGunzip(), () => {}) : file) {
            checkSize((total += chunk.length), LIMITS.textBytes, 'its unpacked size');
            onProgress?.(file.bytesRead / size);
            yield chunk as Buffer;
        }
    } catch (error) {
        const isZlib = String((error as NodeJS.ErrnoException).code).startsWith('Z_');
        throw isZlib ? new Problem('the gzip data is damaged or cut short; fetch it again') : error;
    }
}

/** Stops as soon as it has more than `enough` bytes. */
export const readStart = async (path: string, enough: number): Promise<Buffer> => {
    const chunks: Buffer[] = [];
    let total = 0;
    for await (const chunk of readBytes(path)) {
        chunks.push(chunk);
        if ((total += chunk.length) > enough) {
            break;
        }
    }
    return Buffer.concat(chunks);
};

/** Only Unicode and GB are in use here, and chardet takes a table of mostly digits for Big5. */
export const encodingOf = (bytes: Buffer): string =>
    analyse(bytes)
        .find(({name}) => /^(UTF-8|UTF-16|GB|ASCII)/u.test(name))
        ?.name.replace('ASCII', 'UTF-8') ?? 'GB18030';
