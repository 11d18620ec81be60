import {connect} from '../repositories/connect';
import {migrate} from '../repositories/migrate';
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
        await migrate(context.db);
        await installStarter(context);
        await installStarterArticles(context);
    } catch (error) {
        await closeContext(context);
        throw error;
    }
    return context;
};
