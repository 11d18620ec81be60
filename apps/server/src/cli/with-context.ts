import type {Context} from '../services/context';
import {closeContext, openContext} from '../services/open-context';
import {readSettings} from '../services/settings';

/** Opens the configured database for the length of one command. */
export const withContext = async <Result>(
    work: (context: Context) => Promise<Result>,
): Promise<Result> => {
    const context = await openContext(readSettings(process.env));
    try {
        return await work(context);
    } finally {
        await closeContext(context);
    }
};
