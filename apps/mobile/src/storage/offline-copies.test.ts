import AsyncStorage from '@react-native-async-storage/async-storage';
import {z} from 'zod';
import {COPY_LIMITS, evictOfflineCopy, readOfflineCopy, saveOfflineCopy} from './offline-copies';

const schema = z.object({text: z.string()});
const read = async address => (await readOfflineCopy(address, schema))?.data.text;
const storedCopies = async () => (await AsyncStorage.getAllKeys()).length - 1;

beforeEach(() => AsyncStorage.clear());

test('keeps the most recently saved copies, however many are saved at once', async () => {
    const save = page => saveOfflineCopy(`/pages/${page}`, {text: `page ${page}`});
    await Promise.all(Array.from({length: COPY_LIMITS.count}, (_, page) => save(page)));
    await Promise.all([save(0), save('extra')]);

    expect(await storedCopies()).toBe(COPY_LIMITS.count);
    expect([await read('/pages/0'), await read('/pages/1')]).toEqual(['page 0', undefined]);
});

test('keeps the total size within its limit', async () => {
    const text = 'x'.repeat(COPY_LIMITS.size - 20);
    for (let page = 0; page < 8; page++) {
        await saveOfflineCopy(`/pages/${page}`, {text});
    }
    expect(await storedCopies()).toBe(COPY_LIMITS.totalSize / COPY_LIMITS.size);
    expect(await read('/pages/7')).toBe(text);
});

test('an answer too large to keep removes its older copy, and no other', async () => {
    await saveOfflineCopy('/a', {text: 'old'});
    await saveOfflineCopy('/b', {text: 'other'});
    await saveOfflineCopy('/a', {text: 'x'.repeat(COPY_LIMITS.size)});
    expect([await read('/a'), await read('/b')]).toEqual([undefined, 'other']);
});

test('a copy of another shape, or a damaged one, counts as absent', async () => {
    await saveOfflineCopy('/a', {text: 1});
    await saveOfflineCopy('/b', {text: 'whole'});
    await AsyncStorage.setItem('copies:v1:/b', '{"text": "wh');
    expect([await read('/a'), await read('/b')]).toEqual([undefined, undefined]);
});

test('evicts a path with any parameters, but not a longer path', async () => {
    for (const address of ['/a/1', '/a/1?page=2', '/a/12']) {
        await saveOfflineCopy(address, {text: address});
    }
    await evictOfflineCopy('/a/1');
    expect([await storedCopies(), await read('/a/12')]).toEqual([1, '/a/12']);
});

test('a full disk fails nothing, and later copies are saved', async () => {
    const write = jest.spyOn(AsyncStorage, 'setItem').mockRejectedValueOnce(new Error('full'));
    await saveOfflineCopy('/a', {text: 'lost'});
    write.mockRestore();
    await saveOfflineCopy('/b', {text: 'kept'});
    expect([await read('/a'), await read('/b')]).toEqual([undefined, 'kept']);
});
