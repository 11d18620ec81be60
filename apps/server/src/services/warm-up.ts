import {setTimeout as sleep} from 'node:timers/promises';
import {PROVINCE_CODES, tracksFor} from '@college-advisor/contract/provinces';
import {hasAdmissionLines} from '../repositories/catalogue';
import {EVERY_SCOPE} from '../repositories/data-versions';
import {examYear, type Context} from './context';
import {catchUp, dataVersion} from './data-cache';
import {loadFilterOptions} from './institutions/filter-options';
import {loadMarket} from './prediction/markets';
import {warmRatings} from './ratings/warm-ratings';

const POLL_MS = 5_000;

/** Reads the nationwide data that the first visitor would otherwise wait for. */
export const warmCatalogue = async (context: Context): Promise<void> => {
    await loadFilterOptions(context);
    await warmRatings(context);
};

const currentState = async (context: Context) => {
    catchUp(context);
    return `${examYear(context)}/${await dataVersion(context, EVERY_SCOPE)}`;
};

/** Gives way as soon as the data changes again: an import of many files is still under way. */
const warmMarkets = async (context: Context, state: string, signal: AbortSignal) => {
    if (!(await hasAdmissionLines(context.db))) {
        return;
    }
    for (const province of PROVINCE_CODES) {
        for (const track of tracksFor(province, examYear(context))) {
            if (signal.aborted || (await currentState(context)) !== state) {
                return;
            }
            // A market that fails is tried again, and reported, by the request that needs it.
            await loadMarket(context, {province, track}, 'bachelor').catch(() => {});
        }
    }
};

const watchForImports = async (context: Context, signal: AbortSignal) => {
    let built: string | undefined;
    while (!signal.aborted) {
        try {
            const state = await currentState(context);
            if (state !== built) {
                await warmCatalogue(context);
                await warmMarkets(context, state, signal);
                built = state;
            }
        } catch {
            // The database is out of reach; requests report that, and the next round tries again.
        }
        await sleep(POLL_MS, undefined, {signal}).catch(() => {});
    }
};

/** Loads every market in the background, now and after each import, so that no student waits. */
export const keepWarm = (context: Context): void => {
    const stop = new AbortController();
    const running = watchForImports(context, stop.signal);
    context.cleanups.push(() => {
        stop.abort();
        return running;
    });
};
