import {markChanged, type DataScope} from '../repositories/data-versions';
import type {Database} from '../repositories/database';
import {advanceRevision} from '../repositories/imports/history';
import {changeOfferings, type OfferingChanges} from '../repositories/imports/offerings';
import {Problem} from './problem';

/** Another import or undo was committed while this one was being worked out. */
export class Overtaken extends Problem {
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
    offerings: OfferingChanges;
    scopes: Iterable<DataScope>;
}

/** One transaction, which also keeps the offerings current and tells running servers. */
export const commitChange = (
    db: Database,
    {revision, offerings, scopes}: Change,
    write: (trx: Database) => Promise<void>,
): Promise<void> =>
    db.transaction().execute(async trx => {
        if (!(await advanceRevision(trx, revision))) {
            throw new Overtaken();
        }
        await write(trx);
        await changeOfferings(trx, offerings);
        const offeringsChanged = offerings.add.length + offerings.remove.length > 0;
        await markChanged(
            trx,
            new Set([...scopes, ...(offeringsChanged ? ['catalogue' as const] : [])]),
        );
    });
