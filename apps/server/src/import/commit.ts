import {markChanged, type DataScope} from '../repositories/data-versions';
import type {Database} from '../repositories/database';
import {advanceRevision} from '../repositories/imports/history';
import {changeOfferings} from '../repositories/imports/offerings';
import {Stage} from '../repositories/imports/stage';
import {withoutAccountsLock} from '../repositories/sqlite/dialect';
import {stageOfferings, type LineChange} from './offerings';
import {Problem} from './problem';

/** Another import or undo was committed while this one was being worked out. */
class Overtaken extends Problem {
    constructor() {
        super('other imports keep changing the data; run this again when they have finished');
    }
}

const ATTEMPTS = 5;

export const retryIfOvertaken = async <Result>(work: () => Promise<Result>): Promise<Result> => {
    for (let attempt = 1; ; attempt++) {
        try {
            return await work();
        } catch (error) {
            if (!(error instanceof Overtaken) || attempt === ATTEMPTS) {
                throw error;
            }
        }
    }
};

interface Change {
    /** The revision that the change was worked out from. */
    revision: string;
    lines?: LineChange;
    scopes: Iterable<DataScope>;
}

/**
 * One transaction, which also keeps the offerings current and tells running servers. `db` must be
 * a single connection.
 */
export const commitChange = async (
    db: Database,
    {revision, lines, scopes}: Change,
    write: (trx: Database) => Promise<void>,
): Promise<void> => {
    const stage = await Stage.open(db, 'offerings');
    try {
        const offerings = lines && (await stageOfferings(db, stage, lines));
        await withoutAccountsLock(db).execute(async trx => {
            if (!(await advanceRevision(trx, revision))) {
                throw new Overtaken();
            }
            await write(trx);
            if (offerings) {
                await changeOfferings(trx, offerings);
            }
            await markChanged(trx, new Set(scopes));
        });
    } finally {
        await stage.close();
    }
};
