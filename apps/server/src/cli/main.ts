import {Command} from 'commander';
import {addReferrerCommands, addVoucherCommands} from './accounts';
import {addArticleCommands} from './articles';
import {addBacktestCommands} from './backtest';
import {addDataCommands} from './data';
import {addServeCommand} from './serve';

const program = new Command('college-advisor').description(
    'Run and maintain the College Advisor server',
);
for (const add of [
    addServeCommand,
    addDataCommands,
    addBacktestCommands,
    addArticleCommands,
    addVoucherCommands,
    addReferrerCommands,
]) {
    add(program);
}

try {
    await program.parseAsync();
} catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
}
