import AsyncStorage from '@react-native-async-storage/async-storage';
import {z} from 'zod';
import {readDocument, writeDocument} from './documents';

const PREFIX = 'slice:';

const savedSliceSchema = z.object({version: z.number(), state: z.unknown()});
export type SavedSlice = z.infer<typeof savedSliceSchema>;
export type SavedSlices = Record<string, SavedSlice | undefined>;

export const loadSlices = async (): Promise<SavedSlices> => {
    const keys = (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(PREFIX));
    const entries = keys.map(async key => [
        key.slice(PREFIX.length),
        await readDocument(key, savedSliceSchema),
    ]);
    return Object.fromEntries(await Promise.all(entries));
};

export const saveSlice = (name: string, saved: SavedSlice) => writeDocument(PREFIX + name, saved);
