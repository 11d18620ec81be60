import type {DatabaseLocation} from './connect';
import type {Database} from './database';
import {migrate, refuseNewer} from './migrate';
import {gatherImported, requireBothFiles, separateImported} from './sqlite/imported-file';

/** Brings an installation's database up to date, and on SQLite into its two files. */
export const prepareDatabase = async (db: Database, location: DatabaseLocation): Promise<void> => {
    if (location.kind === 'postgres') {
        return migrate(db);
    }
    if (location.kind === 'sqlite') {
        await refuseNewer(db);
        await requireBothFiles(db, location.file);
    }
    await migrate(db, gatherImported);
    await separateImported(db);
};
