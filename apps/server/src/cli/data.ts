import type {Command} from 'commander';
import {addHistoryCommands} from './data-history';
import {addImportCommand} from './data-import';
import {addSnapshotCommands} from './data-snapshots';

export const addDataCommands = (program: Command): void => {
    addImportCommand(program);
    addHistoryCommands(program);
    addSnapshotCommands(program);
};
