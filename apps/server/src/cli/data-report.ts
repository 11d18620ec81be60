import {describeColumn} from '../import/layout/blocks';
import type {FileReport} from '../import/import-file';
import type {Layout} from '../import/layout/layout';
import {changesAnything, type Counts} from '../import/plan';
import {counted} from '../import/problem';

const UNMATCHED_SHOWN = 10;

const showCounts = (counts: Counts): string =>
    Object.entries(counts)
        .filter(([, count]) => count > 0)
        .map(([what, count]) => `${count.toLocaleString('en')} ${what}`)
        .join(', ') || 'no rows';

const readColumns = ({blocks}: Layout) =>
    [...new Set(blocks.flatMap(block => Object.values(block.columns)))].sort(
        (a, b) => a.index - b.index,
    );

const columnLines = (layout: Layout): string[] => {
    const {sheet, rows} = layout;
    return [
        `Header in row ${rows.at(-1)!.number}${sheet.name === null ? '' : ` of sheet ${sheet.name}`}:`,
        ...readColumns(layout).map(column => `  ${describeColumn(column)} → ${column.field}`),
    ];
};

const unreadLines = (layout: Layout): string[] => {
    const read = readColumns(layout).map(({index}) => index);
    const unread = layout.headers.filter(({text, index}) => text && !read.includes(index));
    return unread.length > 0 ? [`Columns not read: ${unread.map(describeColumn).join(', ')}`] : [];
};

const unmatchedLines = ({unmatched}: FileReport, limit: number): string[] =>
    unmatched.length === 0
        ? []
        : [
              `${counted(unmatched.length, 'unmatched name')}, each kept as an institution of its own ` +
                  '(`college-advisor unmatched` writes an alias file to settle them):',
              ...unmatched.slice(0, limit).map(({name, rows, near}) => {
                  const hint = near.length > 0 ? `; near: ${near.join(', ')}` : '';
                  return `  ${name} (${counted(rows, 'row')}${hint})`;
              }),
              ...(unmatched.length > limit ? ['  …'] : []),
          ];

const outcomeOf = ({importId, counts}: FileReport): string => {
    if (importId !== null) {
        return `import ${importId}`;
    }
    return Object.values(counts).some(changesAnything)
        ? 'dry run, nothing stored'
        : 'nothing changed';
};

export const describeReport = (report: FileReport, dryRun: boolean): string => {
    const {path, layouts, rowsRead, counts, preview, notes} = report;
    const details = [
        ...(dryRun ? layouts.flatMap(columnLines) : []),
        ...layouts.flatMap(unreadLines),
        ...(dryRun ? ['First rows:', ...preview.map(row => `  ${showRow(row)}`)] : []),
        ...Object.entries(counts).map(([table, count]) => `${table}: ${showCounts(count)}`),
        ...notes,
        ...unmatchedLines(report, dryRun ? Infinity : UNMATCHED_SHOWN),
    ];
    const heading = `${path}: ${layouts[0]!.kind.name}, ${counted(rowsRead, 'row')} read (${outcomeOf(report)})`;
    return [heading, ...details].join('\n  ');
};

const showRow = (row: object): string =>
    Object.entries(row)
        .filter(
            ([column, value]) =>
                (value ?? null) !== null && !['id', 'lineKey', 'batchPart'].includes(column),
        )
        .map(([column, value]) => `${column}=${String(value).replace(/\s+/gu, ' ').slice(0, 40)}`)
        .join('  ');

/** One line for each table, over all the files of a run. */
export const describeTotals = (reports: readonly FileReport[]): string => {
    const totals = new Map<string, Counts>();
    for (const [table, counts] of reports.flatMap(report => Object.entries(report.counts))) {
        const total = totals.get(table) ?? {added: 0, replaced: 0, unchanged: 0, removed: 0};
        (Object.keys(total) as (keyof Counts)[]).forEach(what => (total[what] += counts[what]));
        totals.set(table, total);
    }
    const lines = [...totals].map(([table, counts]) => `${table}: ${showCounts(counts)}`);
    return [`In all, from ${counted(reports.length, 'file')}:`, ...lines].join('\n  ');
};
