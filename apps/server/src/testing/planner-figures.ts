import {evenTable, writeFigures} from './figures';
import type {TestServer} from './test-server';

/**
 * Made-up Henan physics lines for well-known universities. At rank 12,000 every tier has a row,
 * and the balanced order of the first two tiers runs against the universities' ranking.
 */
export const writePlannerFigures = (server: TestServer) =>
    writeFigures(server, {
        tables: {2026: evenTable({first: 2000})},
        batchLines: {2026: {本科批: 427}, 2025: {本科批: 430}},
        lines: [
            ...Array.from({length: 60}, (_, at) => ({
                institution: `第${at + 1}学院`,
                minRank: 40_000 + at,
            })),
            {institution: '南京大学', minRank: 30_000},
            {institution: '浙江大学', minRank: 31_000},
            {institution: '武汉大学', minRank: 14_900},
            {institution: '复旦大学', minRank: 15_000},
            {institution: '复旦大学', programName: '法学', minRank: 15_000, minScore: 570},
            {institution: '四川大学', minRank: 13_000},
            {institution: '中山大学', minRank: 12_000},
            {institution: '同济大学', minRank: 11_200},
            {institution: '南开大学', minRank: 10_400},
            {institution: '清华大学', minRank: 90},
        ],
    });
