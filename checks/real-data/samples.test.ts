import {join} from 'node:path';
import {afterAll, beforeAll, describe, expect, it} from 'vitest';
import {importPaths} from '../../apps/server/src/import/import-paths';
import {startTestServer} from '../../apps/server/src/testing/test-server';
import {SHARED_DIR} from '../support/shared-dir';

let server;
const load = (path, options) => importPaths(server.context, [join(SHARED_DIR, path)], options);

beforeAll(async () => {
    server = await startTestServer({demo: false});
    await load('samples/moe-institutions-2026.xls');
    await load('data/renames.csv');
});
afterAll(() => server.close());

const stored = async (table, where = {}) => {
    const {db} = server.context;
    const institutions = await db.selectFrom('institutions').select(['id', 'name']).execute();
    const names = new Map(institutions.map(({id, name}) => [id, name]));
    const rows = await db
        .selectFrom(table)
        .selectAll()
        .where(eb => eb.and(where))
        .execute();
    return rows.map(row => ({...row, institution: names.get(row.institutionId)}));
};

const step = (score, cumulativeRank) => ({score, cumulativeRank});
const line = (institution, programName, minScore, minRank, more) => ({
    institution,
    programName,
    minScore,
    minRank,
    ...more,
});
const BACHELOR = {batch: '本科批'};
const HENAN = {province: '41', track: 'science'};

/** File, flags, data rows, and rows that must be among them. */
const SCORE_TABLES = [
    [
        'henan-2024-science-score-ranks.csv',
        HENAN,
        396,
        [step(709, 10), step(511, 130_195), step(314, 452_338)],
    ],
    [
        'henan-2003-2021-science-score-ranks.xlsx',
        {year: 2021},
        633,
        [step(600, 25_941), step(518, 116_712)],
    ],
    ['henan-2003-2021-science-score-ranks.xlsx', {year: 2020}, 625, [step(544, 110_870)]],
    [
        'shandong-2020-score-ranks.xlsx',
        {province: '37'},
        547,
        [step(696, 56), step(423, 317_825), step(150, 524_825)],
    ],
    [
        'shandong-2024-score-ranks.xlsx',
        {province: '37'},
        547,
        [step(696, 50), step(423, 366_154), step(150, 666_000)],
    ],
    [
        'zhejiang-2026-score-ranks.xlsx',
        {province: '33', year: 2026},
        199,
        [step(692, 447), step(593, 62_889), step(494, 184_816)],
    ],
    [
        'beijing-2025-score-ranks.csv',
        {province: '11', year: 2025},
        347,
        [step(698, 113), step(525, 30_816), step(100, 65_434)],
    ],
];

const ADMISSION_TABLES = [
    [
        'henan-2024-science-institutions-gbk.csv',
        {...HENAN, ...BACHELOR},
        1234,
        [
            line('北京大学', null, 696, 94),
            line('陕西中医药大学', null, 569, 48_276),
            line('南通大学', null, 509, 119_754),
        ],
    ],
    [
        'shandong-2020-round1-programs.xlsx',
        {province: '37', year: 2020, ...BACHELOR},
        16_714,
        [
            line('北京大学', '中国语言文学类', 688, 194, {planCount: 2}),
            line('中南林业科技大学', '园艺', 560, 67_064),
            line(
                '山东科技大学',
                '数据科学与大数据技术（校企合作，与青软实训教育科技股份有限公司）',
                525,
                122_800,
                {planCount: 200},
            ),
        ],
    ],
    [
        'shandong-2024-round1-programs.xlsx',
        {province: '37', year: 2024, ...BACHELOR},
        20_300,
        [
            line('北京大学', '文科试验班类(文科基础类专业)', null, 157, {planCount: 22}),
            line('华南农业大学', '园艺', null, 60_745),
            line('山东大学', '考古学(文物全科人才面向菏泽市就业)', null, 18_393),
        ],
    ],
    [
        'jiangsu-2022-physics-groups.xls',
        {},
        2364,
        [
            line('陆军工程大学', null, 571, null, {
                groupCode: '03',
                electives: '不限',
                province: '32',
                year: 2022,
                track: 'physics',
            }),
            line('长春大学', null, 508, null, {groupCode: '03'}),
            line('银川能源学院', null, 441, null, {groupCode: '02'}),
        ],
    ],
    [
        'zhejiang-2020-programs.csv',
        {province: '33', year: 2020, batch: '普通类一段'},
        5294,
        [
            line('浙江大学', '新闻传播学类', 666, 3505, {planCount: 78}),
            line('南京信息工程大学', '自然地理与资源环境', 622, 26_498),
            line('中国人民公安大学', '法学', 654, 7122),
        ],
    ],
    [
        'guangdong-2024-physics-programs.csv',
        {province: '44', track: 'physics', ...BACHELOR},
        8379,
        [
            line('哈尔滨工业大学', '大数据管理与应用(中外合作办学)', 626, 8865, {groupCode: '201'}),
            line('嘉兴大学', '软件工程', 548, 73_086),
            line('广州华商学院', '中药学', 456, 227_274, {groupCode: '219'}),
        ],
    ],
    [
        'shanxi-2023-science-institutions.csv',
        {province: '14', year: 2023, batch: '本科一批A'},
        172,
        [
            line('空军军医大学', null, 588, null),
            line('江苏大学', null, 549, null),
            line('山西中医药大学', null, 549, null),
        ],
    ],
    [
        'hubei-2024-physics-groups.csv',
        {province: '42', year: 2024, track: 'physics', ...BACHELOR},
        2800,
        [
            line('北京大学', null, 679, null, {groupCode: '04', notes: '国家专项计划'}),
            line('北京大学', null, 691, null, {groupCode: '05'}),
            line('新疆天山职业技术大学', null, 456, null, {groupCode: '09'}),
        ],
    ],
];

const expectAmong = (rows, spots) =>
    spots.forEach(spot =>
        expect(
            rows.some(row => Object.entries(spot).every(([key, value]) => row[key] === value)),
            JSON.stringify(spot),
        ).toBe(true),
    );

describe.each([
    ['scoreRanks', SCORE_TABLES],
    ['admissionLines', ADMISSION_TABLES],
])('%s', (table, files) => {
    it.each(files)('%s %j', async (file, options, count, spots) => {
        const [{importId}] = await load(`samples/${file}`, options);
        const rows = await stored(table, {importId});
        expect(rows).toHaveLength(count);
        expectAmong(rows, spots);
    });
});

describe('catalogues and ratings', () => {
    it("the Ministry's list", async () => {
        const listed = (await stored('institutions')).filter(row => row.moeCode);
        expect(listed).toHaveLength(2952);
        expect(listed.filter(row => row.ownership === 'private')).toHaveLength(840);
        expectAmong(listed, [
            {
                name: '北京大学',
                moeCode: '4111010001',
                authority: '教育部',
                city: '北京',
                level: 'bachelor',
            },
            {name: '河北工业大学', moeCode: '4113010080', province: '13', city: '天津'},
            {name: '西湖大学', moeCode: '4133014626', city: '杭州', ownership: 'private'},
        ]);
    });

    it('the bachelor catalogue', async () => {
        const [{importId}] = await load('samples/bachelor-catalogue-2020.xlsx');
        const rows = await stored('programs', {importId});
        expect(rows).toHaveLength(703);
        expectAmong(rows, [
            {name: '哲学', code: '010101'},
            {
                name: '人工智能',
                code: '080717T',
                category: '电子信息类',
                discipline: '工学',
                addedYear: 2018,
            },
            {name: '临床医学', code: '100201K', degree: '医学', years: '五年'},
            {name: '会展', code: '99J001T'},
        ]);
    });

    it('the wide evaluation table', async () => {
        const [{rowsRead}] = await load('samples/evaluation-round4-wide.csv');
        const rows = await stored('disciplineEvaluations');
        expect(rowsRead).toBe(5112);
        expect(new Set(rows.map(row => row.disciplineCode + row.publishedName)).size).toBe(5112);
        expect(
            rows.filter(row => row.disciplineCode === '0812' && row.grade === 'A+'),
        ).toHaveLength(4);
        expectAmong(rows, [
            {disciplineCode: '0101', grade: 'A-', institution: '吉林大学'},
            {disciplineCode: '1202', grade: 'C+', institution: '大连海事大学'},
        ]);
    });

    it('the 软科 list', async () => {
        const [{importId}] = await load('samples/shanghairanking-2026.csv', {year: 2026});
        const rows = await stored('rankings', {importId});
        expect(rows).toHaveLength(816);
        expectAmong(rows, [
            {institution: '清华大学', rank: '1', ranking: '软科中国大学排名', scope: '总榜'},
            {institution: '北京协和医学院', rank: '医1'},
            {institution: '新疆警察学院', rank: '政30+'},
        ]);
    });

    it('the QS workbook', async () => {
        await load('data/institutions.csv');
        const [{importId, rowsRead, notes}] = await load('samples/qs-2027.xlsx');
        const rows = await stored('rankings', {importId});
        expect(rowsRead).toBe(1504);
        expect(rows).toHaveLength(84);
        expect(notes.filter(note => note.includes('English name'))).toHaveLength(1);
        expectAmong(rows, [
            {institution: '北京大学', rank: '13', score: '92.6', ranking: 'QS', year: 2027},
            {institution: '清华大学', rank: '14', score: '92.1'},
            {institution: '中国海洋大学', rank: '801-850', score: null},
        ]);
    });
});

it.each([
    ['evaluation-round4-original.xlsx', {}, /no header row/],
    [
        'henan-2023-2024-science-programs.xlsx',
        {...HENAN, ...BACHELOR},
        /row 5894, column G \(年份\): the cell is empty/,
    ],
])('%s is refused, with the cause', async (file, options, cause) => {
    await expect(load(`samples/${file}`, options)).rejects.toThrow(cause);
});

it('loads the filings, which replace the same lines from the compiled source', async () => {
    await load('data/programs.csv');
    await load('data/admissions/hebei.csv.gz');
    const reports = await load('samples/filings');
    expect(reports).toHaveLength(6);
    for (const {rowsRead, counts} of reports) {
        const {added, replaced, unchanged} = counts.admissionLines;
        expect(added + replaced + unchanged).toBeGreaterThanOrEqual(rowsRead);
    }
    const hebei = reports.find(({path}) => path.includes('hebei'));
    expect(hebei.counts.admissionLines.added).toBeLessThan(hebei.rowsRead * 0.3);
    expect((await load('samples/filings')).map(({importId}) => importId)).toEqual(
        Array(6).fill(null),
    );
});
