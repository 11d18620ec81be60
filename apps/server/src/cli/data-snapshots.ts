import {existsSync} from 'node:fs';
import type {Command} from 'commander';
import {readSettings} from '../services/settings';
import {backUp, restore} from '../services/snapshots/backup';
import {moveToPostgres} from '../services/snapshots/move-to-postgres';
import {withContext} from './with-context';

const runBackup = async (file: string) => {
    const {database} = readSettings(process.env);
    if (database.kind === 'sqlite' && !existsSync(database.file)) {
        throw new Error(`There is no database at ${database.file}. Set DATA_DIR to its folder.`);
    }
    await withContext(context => backUp(context, file));
    console.log(`Saved to ${file}`);
};

const runRestore = (file: string, {keepAs}: {keepAs?: string}) =>
    withContext(async context => {
        const moment = context.now().toISOString().replace(/\D/gu, '');
        const kept = keepAs ?? `${file}.replaced-${moment}`;
        await restore(context, file, kept);
        console.log(`Restored ${file}\nWhat it replaced is saved in ${kept}`);
    });

const runMove = async () => {
    const {database: source} = readSettings({...process.env, DATABASE_URL: ''});
    if (!process.env.DATABASE_URL || source.kind !== 'sqlite') {
        throw new Error('Set DATABASE_URL to the PostgreSQL database to move to.');
    }
    await withContext(target => moveToPostgres(target, source.file));
    console.log(`Copied ${source.file} to PostgreSQL. Start the server with DATABASE_URL set.`);
};

export const addSnapshotCommands = (program: Command): void => {
    program
        .command('backup')
        .description('save everything, accounts included, to one file; the server may be running')
        .argument('<file>', 'a file that does not exist yet')
        .action(runBackup);
    program
        .command('restore')
        .description('put a backup in place of everything; the server may be running')
        .argument('<file>', 'a file that `backup` wrote')
        .option('--keep-as <file>', 'where to save the present data (default: beside the backup)')
        .action(runRestore);
    program
        .command('migrate-to-postgres')
        .description(
            'copy the SQLite installation in DATA_DIR to the empty database at DATABASE_URL',
        )
        .action(runMove);
};
