import {Migrator} from 'kysely';
import {MIGRATIONS} from '../../migrations';
import type {Database} from './database';

export const migrate = async (db: Database): Promise<void> => {
    const provider = {getMigrations: async () => MIGRATIONS};
    const {error} = await new Migrator({db, provider}).migrateToLatest();
    if (error) {
        throw error;
    }
};
