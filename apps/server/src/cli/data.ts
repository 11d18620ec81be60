import type {Command} from 'commander';
import {addImportCommand} from './data-import';

export const addDataCommands = (program: Command): void => {
    addImportCommand(program);
};
