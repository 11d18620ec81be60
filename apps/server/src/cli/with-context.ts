import type {Context} from '../services/context';
import {usingContext} from '../services/open-context';
import {readSettings} from '../services/settings';

/** Opens the configured database for the length of one command. */
export const withContext = <Result>(work: (context: Context) => Promise<Result>): Promise<Result> =>
    usingContext(readSettings(process.env), work);
