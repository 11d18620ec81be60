import {NATIONWIDE, readDataVersions, type DataScope} from '../repositories/data-versions';
import {perContext, type Context} from './context';

const versionReader = perContext(({db}) => {
    let read: ReturnType<typeof readDataVersions> | undefined;
    let started = false;
    return {
        // Requests that arrive together share one read, which starts after all of them arrived.
        read: () =>
            (read ??= new Promise(setImmediate).then(() => {
                started = true;
                return readDataVersions(db);
            })),
        expire: () => {
            read = started ? undefined : read;
            started = false;
        },
    };
});

/**
 * Makes whatever follows see every change committed so far. Each request calls this on arrival, and
 * then needs one read of the versions however many caches it uses.
 */
export const catchUp = (context: Context): void => versionReader(context).expire();

/** Changes whenever an import touches one of the scopes. */
export const dataVersion = async (context: Context, scopes: readonly DataScope[]) => {
    const versions = await versionReader(context).read();
    return scopes.map(scope => versions[scope] ?? 'starter').join('/');
};

/**
 * Keeps what `build` returns, for each list of keys, until an import touches its scopes. The keys
 * must come from a small fixed set, never from free text.
 */
export const cachedUntilImport = <Keys extends (string | number)[], Value>(
    scopesOf: (...keys: Keys) => readonly DataScope[],
    build: (context: Context, ...keys: Keys) => Promise<Value>,
) => {
    const entriesOf = perContext(() => new Map<string, {version: string; value: Promise<Value>}>());
    return async (context: Context, ...keys: Keys): Promise<Value> => {
        const version = await dataVersion(context, scopesOf(...keys));
        const entries = entriesOf(context);
        const key = keys.join('|');
        const known = entries.get(key);
        if (known?.version === version) {
            return known.value;
        }
        // SQLite answers without a pause, so builds that follow each other would let no request in.
        const value = new Promise(setImmediate).then(() => build(context, ...keys));
        const entry = {version, value};
        entries.set(key, entry);
        entry.value.catch(() => entries.get(key) === entry && entries.delete(key));
        return entry.value;
    };
};

/** The common case: one value built from the catalogue, without rankings or newcomers. */
export const cachedWithCatalogue = <Value>(build: (context: Context) => Promise<Value>) =>
    cachedUntilImport<[], Value>(() => ['catalogue'], build);

/** For a value that covers every institution, newcomers too, or joins them with the rankings. */
export const cachedWithInstitutions = <Value>(build: (context: Context) => Promise<Value>) =>
    cachedUntilImport<[], Value>(() => NATIONWIDE, build);

export const cachedWithRankings = <Value>(build: (context: Context) => Promise<Value>) =>
    cachedUntilImport<[], Value>(() => ['rankings'], build);
