import type {Database} from '../repositories/database';
import {matchesStaged, NEVER, type Condition} from '../repositories/imports/conditions';
import {identityOf} from '../repositories/imports/data-tables';
import {pinRows} from '../repositories/imports/pin-rows';
import {copyStaged, retireRows} from '../repositories/imports/replacement';
import type {Context} from '../services/context';
import {changesAnything, type Plan, type TableChange} from './plan';

type Write = (trx: Database, importId: number) => Promise<void>;

/** Twins go first, because their test looks at other stored rows. */
const leavingRows = ({stage, twins, dropped, counts}: TableChange): Condition[] =>
    [twins, dropped, counts.replaced + counts.unchanged > 0 ? matchesStaged(stage) : NEVER].filter(
        where => where !== NEVER,
    );

/** Does all that needs no lock, and returns the rest, to be run in the import's transaction. */
export const prepareWrites = async ({db, settings}: Context, plan: Plan): Promise<Write> => {
    const writes: Write[] = [];
    for (const change of plan.tables.filter(({counts}) => changesAnything(counts))) {
        const {stage} = change;
        // Tables without slices are small, and their tests may look at favorites.
        const pins = settings.database.kind !== 'postgres' && identityOf(stage.table).slice;
        for (const where of leavingRows(change)) {
            const rowsIn = pins ? await pinRows(db, stage.table, where) : async () => where;
            writes.push(async (trx, id) => retireRows(trx, stage, await rowsIn(trx), id));
        }
        writes.push((trx, id) => copyStaged(trx, stage, id));
    }
    return async (trx, importId) => {
        for (const write of writes) {
            await write(trx, importId);
        }
    };
};
