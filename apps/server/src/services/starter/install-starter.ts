import {insertRows} from '../../repositories/insert-rows';
import {claimStarterInstall, hasInstitutions} from '../../repositories/starter';
import type {Context} from '../context';
import * as starter from './starter-rows';

/** Gives the built-in catalogue to a database that has no institutions yet. */
export const installStarter = async ({db}: Context): Promise<void> => {
    if (await hasInstitutions(db)) {
        return;
    }
    await db.transaction().execute(async trx => {
        if (!(await claimStarterInstall(trx))) {
            return;
        }
        await insertRows(trx, 'institutions', starter.institutionRows());
        await insertRows(trx, 'institutionNames', starter.formerNameRows());
        await insertRows(trx, 'programs', starter.programRows());
        await insertRows(trx, 'graduateDisciplines', starter.graduateDisciplineRows());
        await insertRows(trx, 'firstClassDisciplines', starter.firstClassRows());
        await insertRows(trx, 'doubleHighGroups', starter.doubleHighRows());
        await insertRows(trx, 'disciplineEvaluations', starter.gradeRows());
        await insertRows(trx, 'rankings', starter.rankingRows());
        await insertRows(trx, 'cityRankings', starter.cityRows());
    });
};
