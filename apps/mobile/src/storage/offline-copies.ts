import AsyncStorage from '@react-native-async-storage/async-storage';
import {z} from 'zod';
import {readDocument, writeDocument} from './documents';

const INDEX_KEY = 'copies:v1';
const keyOf = (address: string) => `${INDEX_KEY}:${address}`;

/** Sizes are in characters, and leave room under the browser's five-million quota. */
export const COPY_LIMITS = {count: 300, totalSize: 2_000_000, size: 400_000};

const indexSchema = z.array(z.object({address: z.string(), savedAt: z.string(), size: z.number()}));
/** Newest first. */
type Index = z.infer<typeof indexSchema>;

const readIndex = async () => (await readDocument(INDEX_KEY, indexSchema)) ?? [];

const withinLimits = (index: Index): Index => {
    let total = 0;
    return index
        .slice(0, COPY_LIMITS.count)
        .filter(({size}) => (total += size) <= COPY_LIMITS.totalSize);
};

/** Removes dropped copies before the index forgets them, so that a crash leaves no orphans. */
const replaceIndex = async (before: Index, after: Index) => {
    const dropped = before.filter(entry => !after.includes(entry));
    await Promise.all(dropped.map(({address}) => AsyncStorage.removeItem(keyOf(address))));
    await writeDocument(INDEX_KEY, after);
};

let queue: Promise<unknown> = Promise.resolve();

/** Runs one task at a time. Copies are a convenience, so a full disk fails no request. */
const inTurn = <Result>(task: () => Promise<Result>): Promise<Result | undefined> =>
    (queue = queue.then(task).catch(() => undefined)) as Promise<Result | undefined>;

/** Keeps the answer of a GET address, dropping the oldest copies beyond the limits. */
export const saveOfflineCopy = (address: string, data: unknown) =>
    inTurn(async () => {
        const text = JSON.stringify(data);
        const index = await readIndex();
        const others = index.filter(entry => entry.address !== address);
        if (text.length > COPY_LIMITS.size) {
            return replaceIndex(index, others);
        }
        const entry = {address, savedAt: new Date().toISOString(), size: text.length};
        await replaceIndex(index, withinLimits([entry, ...others]));
        await AsyncStorage.setItem(keyOf(address), text);
    });

export const readOfflineCopy = <Data>(address: string, schema: z.ZodType<Data>) =>
    inTurn(async () => {
        const entry = (await readIndex()).find(candidate => candidate.address === address);
        const data = entry && (await readDocument(keyOf(address), schema));
        return entry && data ? {data, savedAt: entry.savedAt} : undefined;
    });

/** Removes the copies of a path, whatever their query parameters. */
export const evictOfflineCopy = (path: string) =>
    inTurn(async () => {
        const index = await readIndex();
        const others = index.filter(({address}) => address.split('?')[0] !== path);
        await replaceIndex(index, others);
    });

/** Resolves once every change asked for so far is written. */
export const offlineCopiesSettled = () => queue;
