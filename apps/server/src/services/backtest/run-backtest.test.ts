import {crowdedLines} from '@college-advisor/core/testing/made-up-figures';
import {afterAll, expect, it} from 'vitest';
import {writeFigures} from '../../testing/figures';
import {startTestServer} from '../../testing/test-server';
import {reliabilityPlot} from './reliability-plot';
import {reportText} from './report-text';
import {runBacktest} from './run-backtest';

const server = await startTestServer();
afterAll(() => server.close());

const lines = crowdedLines({count: 400, noise: 0.1}).map(line => ({
    institution: line.institutionId,
    programName: line.programName,
    minRank: line.minRank,
    years: [line.year],
}));
await writeFigures(server, {lines});
await writeFigures(server, {province: '65', track: 'arts', lines: lines.slice(0, 40)});

it('reports each province and track, and their sum', async () => {
    const {overall, provinces} = await runBacktest(server.context, 2025);
    expect(provinces.map(one => [one.name, one.track, one.programs.methods.product.cases])).toEqual(
        [
            ['河南', 'physics', 1_200],
            ['新疆', 'arts', 30],
        ],
    );
    expect(overall.programs.methods.czt6666.cases).toBe(1_230);
    expect(overall.institutions.coverage.lines).toBe(41);
});

it('prints and plots one province', async () => {
    const report = await runBacktest(server.context, 2025, '41');
    expect(reportText(report)).toMatch(/河南 physics \| 100\.0%/u);
    expect(reportText(report)).not.toMatch(/新疆|NaN|undefined/u);
    expect(reliabilityPlot(report).match(/<polyline points="[\d., ]+"/gu)).toHaveLength(4);
});

it('says what is missing when there is nothing to score', async () => {
    await expect(runBacktest(server.context, 2022)).rejects.toThrow('at least one earlier year');
    await expect(runBacktest(server.context, 2025, '11')).rejects.toThrow('for 北京');
});
