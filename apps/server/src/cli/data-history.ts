import {PROVINCE_CODES, PROVINCES, type ProvinceCode} from '@college-advisor/contract/provinces';
import type {Command} from 'commander';
import {asCount} from '../import/cells/numbers';
import {asProvince} from '../import/cells/terms';
import {listUnmatched, readCoverage, type Coverage} from '../import/coverage';
import {counted} from '../import/problem';
import {importHistory, undoImport} from '../import/undo-import';
import {flagOf} from './data-import';
import {withContext} from './with-context';

const showImports = async () => {
    const imports = await withContext(importHistory);
    const lines = imports.map(({id, importedAt, tableName, rowCount, source, undoneAt}) =>
        [
            id,
            importedAt,
            tableName,
            counted(rowCount, 'row'),
            source,
            undoneAt && `undone ${undoneAt}`,
        ]
            .filter(Boolean)
            .join('  '),
    );
    console.log(lines.join('\n') || 'Nothing has been imported.');
};

const undo = async (id: number) => {
    const tables = await withContext(context => undoImport(context, id));
    const lines = tables.map(
        ({table, removed, restored}) => `${table}: ${removed} removed, ${restored} put back`,
    );
    console.log([`Import ${id} is undone.`, ...lines].join('\n  '));
};

const WIDTHS = [4, 13, 7, 12, 11, 11];
const tableRow = (cells: (string | number | undefined)[], province: string): string =>
    [...cells.map((cell, index) => String(cell ?? '-').padStart(WIDTHS[index]!)), province].join(
        '  ',
    );

const coverageRow = ({
    province,
    year,
    track,
    lines,
    institutions,
    highest,
    lowest,
    batchLines,
}: Coverage) =>
    tableRow(
        [year, track, lines, institutions, highest && `${highest}-${lowest}`, batchLines],
        PROVINCES[province].name,
    );

const showStatus = async ({province}: {province?: ProvinceCode}) => {
    const {examYear, slices, missing} = await withContext(context =>
        readCoverage(context, province ? [province] : PROVINCE_CODES),
    );
    const header = tableRow(
        ['year', 'track', 'lines', 'institutions', 'score table', 'batch lines'],
        'province',
    );
    console.log(
        slices.length > 0
            ? [header, ...slices.map(coverageRow)].join('\n')
            : 'No figures are loaded.',
    );
    console.log(
        `\n${missing.length > 0 ? 'Missing' : 'Nothing is missing'} for the ${examYear} exam`,
    );
    missing.forEach(({name, gaps}) => console.log(`  ${name}: ${gaps.join('; ')}`));
};

/** A leading apostrophe keeps a spreadsheet from running the cell as a formula. */
const csvCell = (text: string): string =>
    `"${text.replace(/^(?=[=+@-])/u, "'").replaceAll('"', '""')}"`;

const showUnmatched = async () => {
    const names = await withContext(listUnmatched);
    const rows = names.map(({name, near: [nearest = '', ...others]}) =>
        [name, '', nearest, others.join(' ')].map(csvCell).join(','),
    );
    // Excel reads UTF-8 only after a byte-order mark.
    console.log(['\uFEFFalias,institution,nearest,also near', ...rows].join('\n'));
};

export const addHistoryCommands = (program: Command): void => {
    program
        .command('imports')
        .description('list every import, with its source')
        .action(showImports);
    program
        .command('undo')
        .description('take back an import, and put back the rows that it replaced')
        .argument('<import>', 'its number, as `imports` lists it', flagOf(asCount))
        .action(undo);
    program
        .command('status')
        .description(
            'show what is loaded by province, year and track, and what this exam year lacks',
        )
        .option('--province <name>', 'only this province', flagOf(asProvince))
        .action(showStatus);
    program
        .command('unmatched')
        .description('print unmatched institution names as an alias file to fill in and import')
        .action(showUnmatched);
};
