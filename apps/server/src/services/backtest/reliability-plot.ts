import type {Method} from '@college-advisor/core/backtest/methods';
import type {BacktestReport} from '@college-advisor/core/backtest/report';
import {METHOD_NAMES} from './report-text';

const SIDE = 400;
const MARGIN = 60;
const TICKS = [0, 0.2, 0.4, 0.6, 0.8, 1];
/** Dashes as well as colours tell the lines apart. */
const LINES: readonly (readonly [Method, style: string])[] = [
    ['product', 'stroke="#c8372d" stroke-width="3"'],
    ['rawFormula', 'stroke="#555" stroke-width="1.5"'],
    ['recommender', 'stroke="#1f6fb2" stroke-width="1.5" stroke-dasharray="7 3"'],
    ['czt6666', 'stroke="#2a7d46" stroke-width="1.5" stroke-dasharray="2 3"'],
];

const x = (share: number) => (MARGIN + share * SIDE).toFixed(1);
const y = (share: number) => (MARGIN + (1 - share) * SIDE).toFixed(1);

const text = (across: number, up: number, anchor: string, words: string) =>
    `<text x="${x(across)}" y="${y(up)}" text-anchor="${anchor}">${words}</text>`;
const path = (points: readonly (readonly [number, number])[], style: string) =>
    `<polyline points="${points.map(([across, up]) => `${x(across)},${y(up)}`).join(' ')}" fill="none" ${style}/>`;
const segment = (x1: number, y1: number, x2: number, y2: number, style: string) =>
    `<line x1="${x(x1)}" y1="${y(y1)}" x2="${x(x2)}" y2="${y(y2)}" ${style}/>`;

/** What was predicted for program rows against what came true. A perfect method is the diagonal. */
export const reliabilityPlot = ({year, reliability}: BacktestReport): string => {
    const size = SIDE + 2 * MARGIN;
    const grid = TICKS.flatMap(tick => [
        segment(tick, 0, tick, 1, 'stroke="#eee"'),
        segment(0, tick, 1, tick, 'stroke="#eee"'),
        text(tick, -0.05, 'middle', `${tick * 100}%`),
        text(-0.02, tick - 0.01, 'end', `${tick * 100}%`),
    ]);
    const lines = LINES.flatMap(([method, style], at) => {
        const points = reliability[method].flatMap(({predicted, hitRate}) =>
            predicted === null || hitRate === null ? [] : [[predicted, hitRate] as const],
        );
        const up = 0.95 - at * 0.05;
        return [
            path(points, style),
            segment(0.03, up, 0.1, up, style),
            text(0.12, up - 0.01, 'start', METHOD_NAMES[method]),
        ];
    });
    return [
        `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${size} ${size}" width="${size}" font-family="sans-serif" font-size="13">`,
        `<rect width="${size}" height="${size}" fill="#fff"/>`,
        ...grid,
        segment(0, 0, 1, 1, 'stroke="#bbb"'),
        ...lines,
        text(
            0.5,
            1.08,
            'middle',
            `Program rows, ${year}: share that came true, by predicted chance`,
        ),
        text(0.5, -0.11, 'middle', 'Predicted chance'),
        '</svg>\n',
    ].join('\n');
};
