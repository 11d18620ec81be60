import {createHash, randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {mkdir, readFile, rename, rm, writeFile} from 'node:fs/promises';
import {dirname, join} from 'node:path';
import {deserialize, serialize} from 'node:v8';
import type {Market} from '@college-advisor/core/prediction/market';
import {perContext, type Context} from '../context';
import type {MarketRequest} from './compute-market';

interface MarketFile {
    code: string;
    inputs: string;
    market: Market;
}

const THIS_RUN = randomUUID();

/**
 * A market is good only for the code that built it. The built server is one file, which holds all
 * of that code; from source there is no such file, so nothing outlives the process.
 */
const codeDigest = perContext(() =>
    import.meta.url.endsWith('.ts')
        ? THIS_RUN
        : createHash('sha256')
              .update(readFileSync(new URL(import.meta.url)))
              .digest('hex'),
);

const pathOf = ({settings}: Context, {province, track}: MarketRequest) =>
    join(settings.cacheDir, `market-${province}-${track}`);

/** The market that an earlier run built from the same inputs. A damaged file counts as none. */
export const readMarketFile = async (context: Context, request: MarketRequest, inputs: string) => {
    const kept = await readFile(pathOf(context, request))
        .then(bytes => deserialize(bytes) as MarketFile)
        .catch(() => undefined);
    return kept?.code === codeDigest(context) && kept.inputs === inputs ? kept.market : undefined;
};

/** Writes the whole file or none. A folder that cannot be written only makes the next start slow. */
export const writeMarketFile = async (
    context: Context,
    request: MarketRequest,
    built: Omit<MarketFile, 'code'>,
): Promise<void> => {
    const path = pathOf(context, request);
    const draft = `${path}.${randomUUID()}`;
    try {
        await mkdir(dirname(path), {recursive: true});
        await writeFile(draft, serialize({...built, code: codeDigest(context)}), {flush: true});
        await rename(draft, path);
    } catch {
        await rm(draft, {force: true}).catch(() => {});
    }
};
