import type {Command} from 'commander';

export const addArticleCommands = (_program: Command): void => {};
