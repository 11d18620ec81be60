import type {Command} from 'commander';

export const addDataCommands = (_program: Command): void => {};
