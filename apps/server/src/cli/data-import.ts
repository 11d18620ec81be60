import {basename} from 'node:path';
import {SingleBar} from 'cli-progress';
import {InvalidArgumentError, Option, type Command} from 'commander';
import {asCount, asYear} from '../import/cells/numbers';
import {asBatchName, asProvince, asRound, asTrack} from '../import/cells/terms';
import {importPaths} from '../import/import-paths';
import {TABLE_KINDS} from '../import/kinds/all-kinds';
import type {ImportOptions} from '../import/options';
import {BadCell} from '../import/problem';
import {describeReport, describeTotals} from './data-report';
import {withContext} from './with-context';

/** A flag takes whatever a cell of the same meaning takes. */
export const flagOf =
    <Value>(parse: (text: string) => Value) =>
    (text: string): Value => {
        try {
            return parse(text.trim());
        } catch (error) {
            throw error instanceof BadCell
                ? new InvalidArgumentError(`It ${error.message}.`)
                : error;
        }
    };

const asOrdinaryTrack = (text: string) => {
    const track = asTrack(text);
    if (track === 'other') {
        throw new BadCell(
            'is an art, sport or vocational stream, which the product does not cover',
        );
    }
    return track;
};

const addColumn = (choice: string, chosen: Record<string, string> = {}) => {
    const [, field, column] = /^(\w+)=(.+)$/u.exec(choice) ?? [];
    if (!field || !column) {
        throw new InvalidArgumentError('Write FIELD=COLUMN, such as minScore=D.');
    }
    return {...chosen, [field]: column};
};

const runImport = (paths: string[], options: ImportOptions) =>
    withContext(async context => {
        // The bar draws only on a terminal, and on standard error.
        const bar = new SingleBar({format: '{bar} {percentage}% {file}', clearOnComplete: true});
        const reports = await importPaths(context, paths, options, {
            onProgress: (path, share) =>
                bar.isActive ? bar.update(share) : bar.start(1, share, {file: basename(path)}),
            onReport: report => {
                bar.stop();
                console.log(describeReport(report, options.dryRun ?? false));
            },
            onOther: path => console.log(`${path}: passed over, not a table`),
        }).finally(() => bar.stop());
        if (reports.length > 1) {
            console.log(describeTotals(reports));
        }
    });

export const addImportCommand = (program: Command): void => {
    program
        .command('import')
        .description('load tables from files or folders, recognising each by its header')
        .argument('<paths...>', '.xls, .xlsx, CSV or TSV files, gzipped or not, or folders of them')
        .option('--province <name>', 'the province, where the file lacks it', flagOf(asProvince))
        .option('--year <year>', "the exam year, or a ranking's edition", flagOf(asYear))
        .option(
            '--track <track>',
            'physics, history, science, arts or comprehensive',
            flagOf(asOrdinaryTrack),
        )
        .option('--batch <name>', 'the batch as published, such as 本科批', flagOf(asBatchName))
        .option('--ranking <name>', "the ranking's name, such as QS or 软科中国大学排名")
        .option('--scope <name>', 'the list within a ranking, such as 主榜')
        .option('--round <number>', 'the round of a discipline evaluation', flagOf(asRound))
        .option('--dry-run', 'show the columns as understood and what would change; store nothing')
        .option('--column <field=column>', 'say which column holds a field (repeatable)', addColumn)
        .option(
            '--sheet <name>',
            'read this sheet (repeatable), or "all"',
            (name, names: string[] = []) => [...names, name],
        )
        .addOption(
            new Option('--table <kind>', 'the kind of table').choices(
                TABLE_KINDS.map(({name}) => name),
            ),
        )
        .option('--ignore-titles', "take no province, year, track or batch from a file's titles")
        .option(
            '--replaces <import>',
            'remove what that import put in the same tables',
            flagOf(asCount),
        )
        .option('--source <text>', "what to record as the origin (default: the file's path)")
        .action(runImport);
};
