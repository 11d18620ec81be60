import AsyncStorage from '@react-native-async-storage/async-storage';
import type {z} from 'zod';

const parseJson = (text: string | null): unknown => {
    try {
        return JSON.parse(text ?? '');
    } catch {
        return undefined;
    }
};

/** Undefined when the document is absent or does not fit the schema; it is left in place. */
export const readDocument = async <Value>(key: string, schema: z.ZodType<Value>) =>
    schema.safeParse(parseJson(await AsyncStorage.getItem(key))).data;

export const writeDocument = (key: string, value: unknown) =>
    AsyncStorage.setItem(key, JSON.stringify(value));

export const eraseDocuments = () => AsyncStorage.clear();
