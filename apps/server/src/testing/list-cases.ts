import {evenTable} from './figures';
import {cutOffFor, linesWithChances, listWorkbench} from './lists';
import type {TestServer} from './test-server';

/** A made-up Henan with an institution for each way that a list can go wrong. */
export const openListCases = (server: TestServer) =>
    listWorkbench(
        server,
        {
            lines: [
                ...linesWithChances('半', Array(4).fill(0.5)),
                ...linesWithChances('七', Array(6).fill(0.7)),
                ...linesWithChances('三', Array(9).fill(0.3)),
                {institution: '保底大学', minRank: 40_000},
                {institution: '保底大学', programName: '法学', minRank: 38_000},
                {institution: '备用大学', minRank: 30_000},
                {institution: '备用大学', programName: '法学', minRank: 29_000},
                {institution: '分组大学', groupCode: '101', minRank: 16_000},
                {institution: '分组大学', groupCode: '101', programName: '金融学', minRank: 8_000},
                {
                    institution: '分组大学',
                    groupCode: '101',
                    programName: '园艺',
                    minRank: 16_000,
                    notes: '不招色盲',
                    tuition: 5_000,
                },
                {institution: '分组大学', groupCode: '102', minRank: 9_000},
                {institution: '分组大学', groupCode: '102', programName: '会计学', minRank: 9_000},
                {institution: '混合大学', minRank: 30_000},
                {institution: '混合大学', programName: '金融学', minRank: 8_000},
                {institution: '混合大学', programName: '英语', minRank: 30_000},
                {
                    institution: '混合大学',
                    programName: '药学',
                    minRank: 30_000,
                    electives: '物理+化学',
                },
                {institution: '混合大学', programName: '会计学(中外合作办学)', minRank: 60_000},
                ...[5_000, 5_100, 5_200, 5_300, 50_000].map((minRank, n) => ({
                    institution: '反常大学',
                    programName: `专业${n}`,
                    minRank,
                })),
                {institution: '反常大学', groupCode: '09', minRank: 50_000},
                {institution: '保底大学', programName: '哲学', minRank: 38_000, years: [2024]},
                {institution: '停招大学', programName: '法学', minRank: 38_000, years: [2023]},
                {institution: '缺年大学', programName: '法学', minRank: 38_000, years: [2024]},
                {institution: '新设大学', minRank: cutOffFor(0.5), years: [2025]},
                {institution: '起伏大学', minRank: 8_000, years: [2025, 2023]},
                {institution: '起伏大学', minRank: 20_000, years: [2024, 2022]},
            ],
            institutions: {无记录大学: {}},
            tables: {2026: evenTable(), 2027: evenTable({step: 1000})},
            batchLines: {2027: {本科批: 450}},
        },
        {electives: ['physics', 'biology', 'geography']},
    );
