import {findProvince, type ProvinceCode} from '@college-advisor/contract/provinces';
import {InvalidArgumentError, type Command} from 'commander';
import {writeFile} from 'node:fs/promises';
import {reliabilityPlot} from '../services/backtest/reliability-plot';
import {reportText} from '../services/backtest/report-text';
import {runBacktest} from '../services/backtest/run-backtest';
import {withContext} from './with-context';

interface Options {
    year: number;
    province?: ProvinceCode;
    json?: boolean;
    plot?: string;
}

const parseYear = (text: string): number => {
    if (!/^\d{4}$/u.test(text)) {
        throw new InvalidArgumentError('Give a four-digit year, such as 2025.');
    }
    return Number(text);
};

const parseProvince = (text: string): ProvinceCode => {
    const province = findProvince(text);
    if (!province) {
        throw new InvalidArgumentError('Give a name or a code, such as 河南 or 41.');
    }
    return province.code;
};

export const addBacktestCommands = (program: Command): void => {
    program
        .command('backtest')
        .description('score predictions for a year, made from earlier admission lines only')
        .requiredOption('--year <year>', 'the year to predict', parseYear)
        .option('--province <province>', 'one province, by name or code', parseProvince)
        .option('--json', 'print every figure as JSON')
        .option('--plot <file>', 'also write a reliability plot, as SVG')
        .action(async ({year, province, json, plot}: Options) => {
            const report = await withContext(context => runBacktest(context, year, province));
            console.log(json ? JSON.stringify(report) : reportText(report));
            if (plot) {
                await writeFile(plot, reliabilityPlot(report));
            }
        });
};
