import {recordSections} from './record-sections';

const record = changes => ({
    year: 2025,
    batchName: '本科批',
    programName: '法学',
    minScore: 600,
    ...changes,
});

test('a program keeps one history across merged batches, and special types keep their own', () => {
    const [programs, filing] = recordSections(
        [
            record({programName: undefined, groupCode: '101'}),
            record({minRank: 30000}),
            record({admissionType: '中外合作'}),
            record({batchName: '专科批'}),
            record({year: 2024, batchName: '本科一批', admissionType: '普通类'}),
        ],
        '',
    );
    expect(programs.items.map(({title}) => title)).toEqual([
        '法学',
        '法学 · 中外合作',
        '法学 · 专科批',
    ]);
    expect(programs.items[0].lines.map(({figures}) => figures)).toEqual([
        '2025 年 · 最低 600 分 · 位次 30,000',
        '2024 年 · 最低 600 分 · 位次 —',
    ]);
    expect(filing.items).toMatchObject([{title: '本科批', lines: [{terms: '专业组 101'}]}]);
});
