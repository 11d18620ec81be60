import {connect, type DatabaseLocation} from '../../repositories/connect';
import {computeMarket, type MarketRequest} from './compute-market';

export interface BuilderJob {
    database: DatabaseLocation;
    request: MarketRequest;
}

// The entry of a child process that builds one market and ends.
process.once('message', async ({database, request}: BuilderJob) => {
    const db = connect(database);
    const market = await computeMarket(db, request);
    await db.destroy();
    process.send?.(market);
});
