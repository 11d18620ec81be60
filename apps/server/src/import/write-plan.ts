import type {Database} from '../repositories/database';
import {matchesStaged, NEVER, type Condition} from '../repositories/imports/conditions';
import {copyStaged, retireRows} from '../repositories/imports/replacement';
import {changesAnything, type Plan, type TableChange} from './plan';

/** Twins go first, because their test looks at other stored rows. */
const leavingRows = ({stage, twins, dropped, counts}: TableChange): Condition[] =>
    [twins, dropped, counts.replaced + counts.unchanged > 0 ? matchesStaged(stage) : NEVER].filter(
        where => where !== NEVER,
    );

export const writePlan = async (trx: Database, plan: Plan, importId: number): Promise<void> => {
    for (const change of plan.tables.filter(({counts}) => changesAnything(counts))) {
        for (const where of leavingRows(change)) {
            await retireRows(trx, change.stage, where, importId);
        }
        await copyStaged(trx, change.stage, importId);
    }
};
