import type {Command} from 'commander';

export const addBacktestCommands = (_program: Command): void => {};
