import {z} from 'zod';
import {readDocument, writeDocument} from './documents';

const KEY = 'credentials';
const SECRET_BYTES = 32;

const credentialsSchema = z.object({deviceSecret: z.string(), token: z.string().optional()});
export type Credentials = z.infer<typeof credentialsSchema>;

const randomSecret = () =>
    Array.from(crypto.getRandomValues(new Uint8Array(SECRET_BYTES)), byte =>
        byte.toString(16).padStart(2, '0'),
    ).join('');

export const saveCredentials = (credentials: Credentials) => writeDocument(KEY, credentials);

/** The secret is the only way back into the account, so a new one is stored before its first use. */
export const loadCredentials = async (): Promise<Credentials> => {
    const stored = await readDocument(KEY, credentialsSchema);
    if (stored) {
        return stored;
    }
    const created = {deviceSecret: randomSecret()};
    await saveCredentials(created);
    return created;
};
