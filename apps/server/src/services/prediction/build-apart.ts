import {fork, type ChildProcess} from 'node:child_process';
import {createRequire} from 'node:module';
import {extname} from 'node:path';
import {fileURLToPath, pathToFileURL} from 'node:url';
import type {Market} from '@college-advisor/core/prediction/market';
import pLimit from 'p-limit';
import {perContext, type Context} from '../context';
import type {MarketRequest} from './compute-market';
import type {BuilderJob} from './market-builder';

/** Warming asks for one market at a time, so the other lane is always a waiting student's. */
const LANES = 2;

const EXTENSION = extname(import.meta.url);
const ENTRY = fileURLToPath(new URL(`market-builder${EXTENSION}`, import.meta.url));

const sourceLoader = () => [
    '--import',
    pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href,
];

const builders = perContext(({cleanups}) => {
    const state = {limit: pLimit(LANES), running: new Set<ChildProcess>(), closed: false};
    cleanups.push(() => {
        state.closed = true;
        state.running.forEach(child => child.kill());
    });
    return state;
});

const runBuilder = (job: BuilderJob, running: Set<ChildProcess>) =>
    new Promise<Market>((resolve, reject) => {
        const execArgv = EXTENSION === '.ts' ? sourceLoader() : [];
        const child = fork(ENTRY, {execArgv, serialization: 'advanced'});
        running.add(child);
        child.once('message', market => resolve(market as Market));
        child.on('error', reject);
        // `close` follows the last message, so this rejects only a build that sent none.
        child.once('close', (code, signal) => {
            running.delete(child);
            reject(new Error(`The market builder ended with ${signal ?? code}`));
        });
        child.send(job);
    });

/**
 * Builds a market in a process of its own: requests go on meanwhile, and the several hundred
 * megabytes that the raw rows take go back to the system afterwards.
 */
export const buildApart = (context: Context, request: MarketRequest): Promise<Market> => {
    const state = builders(context);
    return state.limit(() => {
        if (state.closed) {
            throw new Error('The server is closing');
        }
        return runBuilder({database: context.settings.database, request}, state.running);
    });
};
