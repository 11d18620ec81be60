import {setTimeout as sleep} from 'node:timers/promises';
import {PROVINCE_CODES, tracksFor} from '@college-advisor/contract/provinces';
import {hasAdmissionLines} from '../../repositories/catalogue';
import {examYear, type Context} from '../context';
import {dataVersion} from '../data-cache';
import {loadMarket} from './markets';

const POLL_MS = 5_000;

const currentState = async (context: Context) =>
    `${examYear(context)}/${await dataVersion(context, [...PROVINCE_CODES, 'catalogue'])}`;

/** Gives way as soon as the data changes again: an import of many files is still under way. */
const buildAll = async (context: Context, state: string, signal: AbortSignal) => {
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

const keepWarm = async (context: Context, signal: AbortSignal) => {
    let built: string | undefined;
    while (!signal.aborted) {
        try {
            const state = await currentState(context);
            if (state !== built) {
                await buildAll(context, state, signal);
                built = state;
            }
        } catch {
            // The database is out of reach; requests report that, and the next round tries again.
        }
        await sleep(POLL_MS, undefined, {signal}).catch(() => {});
    }
};

/** Builds every market in the background, now and after each import, so that no student waits. */
export const warmMarkets = (context: Context): void => {
    const stop = new AbortController();
    const running = keepWarm(context, stop.signal);
    context.cleanups.push(() => {
        stop.abort();
        return running;
    });
};
