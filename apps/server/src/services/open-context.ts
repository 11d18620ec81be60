import {connect} from '../repositories/connect';
import {prepareDatabase} from '../repositories/prepare-database';
import type {Clock, Context} from './context';
import type {Settings} from './settings';
import {installStarterArticles} from './articles/starter-articles';
import {installStarter} from './starter/install-starter';

export const closeContext = async ({cleanups, db}: Context): Promise<void> => {
    await Promise.all(cleanups.map(cleanup => cleanup()));
    await db.destroy();
};

/** Connects, migrates, and gives a new database the built-in catalogue. */
export const openContext = async (
    settings: Settings,
    now: Clock = () => new Date(),
): Promise<Context> => {
    const context: Context = {db: connect(settings.database), settings, now, cleanups: []};
    try {
        await prepareDatabase(context.db, settings.database);
        await installStarter(context);
        await installStarterArticles(context);
    } catch (error) {
        await closeContext(context);
        throw error;
    }
    return context;
};

/** Opens a database for the length of `work`. */
export const usingContext = async <Result>(
    settings: Settings,
    work: (context: Context) => Promise<Result>,
): Promise<Result> => {
    const context = await openContext(settings);
    try {
        return await work(context);
    } finally {
        await closeContext(context);
    }
};
