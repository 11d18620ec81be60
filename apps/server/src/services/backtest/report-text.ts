import {BATCHES, TIERS} from '@college-advisor/contract/enums';
import {LIST_TIERS} from '@college-advisor/core/backtest/lists';
import {METHODS, type Method} from '@college-advisor/core/backtest/methods';
import type {BacktestReport, Summary} from '@college-advisor/core/backtest/report';
import type {Rate} from '@college-advisor/core/backtest/scores';
import {VIEWS, type View} from '@college-advisor/core/backtest/trials';

export const METHOD_NAMES: Record<Method, string> = {
    product: 'College Advisor',
    rawFormula: 'Same formula, published ranks',
    lastYear: "Last year's rank",
    recommender: 'gaokao-zhiyuan-recommender',
    czt6666: 'czt6666/gaokao',
};

const count = (value: number) => value.toLocaleString('en');
const decimal = (value: number | null) => value?.toFixed(3) ?? '-';
const percent = (value: number | null) => (value === null ? '-' : `${(value * 100).toFixed(1)}%`);
const hitRate = (rate: Rate) =>
    rate.cases ? `${percent(rate.hitRate)} of ${count(rate.cases)}` : '-';

/** Markdown, padded so that it also reads well in a terminal. */
const table = (header: string[], rows: string[][]): string => {
    const width = (text: string) => text.replace(/\p{Script=Han}/gu, '  ').length;
    const widths = header.map((_, at) =>
        Math.max(...[header, ...rows].map(row => width(row[at]!))),
    );
    const line = (cells: string[]) =>
        `| ${cells.map((cell, at) => cell + ' '.repeat(widths[at]! - width(cell))).join(' | ')} |`;
    return [header, widths.map(size => '-'.repeat(size)), ...rows].map(line).join('\n');
};

const covered = ({coverage: {lines, predicted}}: Summary) =>
    percent(lines ? predicted / lines : null);

const methodTable = ({methods, ratioToBestPeer, oneYear}: Summary) =>
    table(
        ['Method', 'Brier', 'Local calibration error', 'Safety tier true'],
        [
            ...[
                ...METHODS.map(method => [METHOD_NAMES[method], methods[method]] as const),
                ['College Advisor, one year of history', oneYear] as const,
            ].map(([name, {brier, localCalibrationError, tiers}]) => [
                name,
                decimal(brier),
                decimal(localCalibrationError),
                hitRate(tiers.safety),
            ]),
            ['Ratio to the best peer', ...Object.values(ratioToBestPeer).map(decimal), '-'],
        ],
    );

const tierTable = ({methods: {product}}: Summary) =>
    table(
        ['Tier', 'Predicted', 'Came true'],
        TIERS.map(tier => [
            tier,
            percent(product.tiers[tier].predicted),
            hitRate(product.tiers[tier]),
        ]),
    );

const listTable = ({overall}: BacktestReport, view: View) =>
    table(
        ['Nine slots', 'Lists', 'Formula', 'Back-tested chance', 'Came true'],
        BATCHES.flatMap(batch =>
            LIST_TIERS.map(tier => {
                const {cases, formula, backtested, ...list} =
                    overall.batches[batch][view].lists[tier];
                const rates = [formula, backtested, list.hitRate].map(percent);
                return [`${batch}, ${tier}`, count(cases), ...rates];
            }),
        ),
    );

const provinceTable = ({provinces}: BacktestReport, view: View) =>
    table(
        ['Province', 'Coverage', 'Brier', 'Calibration', 'Brier / peer', ...TIERS],
        provinces.map(({name, track, [view]: summary}) => {
            const {brier, localCalibrationError, tiers} = summary.methods.product;
            return [
                `${name} ${track}`,
                covered(summary),
                ...[brier, localCalibrationError, summary.ratioToBestPeer.brier].map(decimal),
                ...TIERS.map(tier => hitRate(tiers[tier])),
            ];
        }),
    );

export const reportText = (report: BacktestReport): string =>
    VIEWS.flatMap(view => {
        const summary = report.overall[view];
        return [
            `# ${report.year}, ${view}`,
            `${count(summary.methods.product.cases)} cases in real mode. ${covered(summary)} of the year's ${count(summary.coverage.lines)} lines had a prediction.`,
            methodTable(summary),
            ...BATCHES.flatMap(batch => [
                `## The ${batch} batch alone`,
                methodTable(report.overall.batches[batch][view]),
            ]),
            '## Tiers',
            tierTable(summary),
            '## Lists',
            listTable(report, view),
            '## Provinces',
            provinceTable(report, view),
        ];
    }).join('\n\n');
