import {gzipSync} from 'node:zlib';
import {utils, write} from '@e965/xlsx';
import {zipSync} from 'fflate';
import iconv from 'iconv-lite';
import {describe, expect, it} from 'vitest';
import {HENAN, startImporter} from '../testing/test-importer';

const workbook = (sheets, {bookType = 'xlsx', merges = []} = {}) => {
    const book = utils.book_new();
    for (const [name, rows] of Object.entries(sheets)) {
        const sheet = {...utils.aoa_to_sheet(rows), '!merges': merges.map(utils.decode_range)};
        utils.book_append_sheet(book, sheet, name);
    }
    return write(book, {type: 'buffer', bookType});
};

const CLEAN =
    '院校名称,专业名称,最低分,最低位次\n郑州大学,法学,612,23456\n河南大学,"化学,师范",598,36789\n';
const GRID = [
    ['院校名称', '专业名称', '最低分', '最低位次'],
    ['郑州大学', '法学', 612, 23456],
    ['河南大学', '化学,师范', 598, 36789],
];
const joined = (separator, end = '\n') => GRID.map(row => row.join(separator)).join(end);
const LINE = ['institution', 'programName', 'minScore', 'minRank'];
const STEP = ['year', 'track', 'score', 'cumulativeRank'];

describe('one table, saved in many ways', () => {
    it.each(
        Object.entries({
            GBK: iconv.encode(CLEAN, 'gbk'),
            'UTF-16 with tabs': iconv.encode(joined('\t', '\r\n'), 'utf16-le', {addBOM: true}),
            'a byte-order mark and old line ends': `\uFEFF${CLEAN.replaceAll('\n', '\r')}`,
            gzip: gzipSync(CLEAN),
            semicolons: `sep=;\n${joined(';')}`,
            'spaces around cells': CLEAN.replaceAll(/,(?!师)/g, ' , '),
            'English headings': CLEAN.replace(/.*/, 'SCHOOL,Major,Min Score,min_rank'),
            'unlisted headings': CLEAN.replace(
                /.*/,
                '招生院校名称,招生专业名称,平行志愿投档最低分(分),最低投档排名',
            ),
            'titles, gaps and notes': `附件1\n投档情况,,,\n\n${CLEAN}\n,,,\n合计,,,2\n注：同分按单科排序\n`,
            'a header on every page': CLEAN.replace('河南大学', `${GRID[0]}\n河南大学`),
            'full-width and grouped digits': CLEAN.replace('612,23456', '６１２.０,"23,456"'),
            'joined codes': CLEAN.replace('郑州大学,', 'A459郑州大学,0F'),
            xlsx: workbook({表: GRID}),
            xls: workbook({表: GRID}, {bookType: 'biff8'}),
            'a web page named as a workbook': workbook({表: GRID}, {bookType: 'html'}),
        }),
    )('%s', async (_, content) => {
        const {load, rows} = await startImporter();
        await load(content, HENAN);
        expect(await rows('admissionLines', ...LINE)).toEqual([GRID[2], GRID[1]]);
    });
});

describe('published layouts', () => {
    it('reads a title, a tall header, a group in the name and a footnote', async () => {
        const {load, rows} = await startImporter();
        const sheet = [
            ['江苏省2024年普通类本科批次投档线（物理等科目类）'],
            ['院校\n代号', '院校、专业组（再选科目要求）', '投档\n最低分', '同分考生排序项'],
            ['', '', '', '语数\n成绩'],
            ['1101', '南京大学05专业组(化学)(中外合作办学)', '651.118', '240'],
            ['注：2023年历史类另见附表'],
        ];
        const {notes} = await load(
            workbook({投档线: sheet, 副本: sheet}, {merges: ['A2:A3', 'B2:B3', 'C2:C3']}),
        );
        expect(
            await rows(
                'admissionLines',
                'province',
                'year',
                'track',
                'batchName',
                'institution',
                'groupCode',
                'electives',
                'admissionType',
                'minScore',
            ),
        ).toEqual([
            ['32', 2024, 'physics', '本科批次', '南京大学', '05', '化学', '中外合作办学', 651],
        ]);
        expect(notes.join()).toMatch(/Sheet 副本 was passed over.*province 江苏, year 2024/);
    });

    it('carries a merged cell down, and looks past a code under a merged heading', async () => {
        const {load, rows} = await startImporter();
        const sheet = [
            ['院校', '', '专业', '最低分'],
            ['1021', '北京大学', '法学', 690],
            ['', '', '哲学', 688],
        ];
        await load(workbook({表: sheet}, {merges: ['A1:B1', 'A2:A3', 'B2:B3']}), HENAN);
        expect(await rows('admissionLines', 'institution', 'programName')).toEqual([
            ['北京大学', '哲学'],
            ['北京大学', '法学'],
        ]);
    });

    it("keeps the admission type that only a group's name gives", async () => {
        const {load, rows} = await startImporter();
        await load(
            '院校名称,专业组编号,专业组名称,投档线\n湖南大学,103,第3组(国家专项),610',
            HENAN,
        );
        expect(await rows('admissionLines', 'groupCode', 'admissionType')).toEqual([
            ['103', '国家专项'],
        ]);
    });

    it('tells a footnote from a program that begins like one', async () => {
        const {load, rows} = await startImporter();
        await load('专业,院校,最低分\n注册会计师方向,郑州大学,600\n制表人：某某,某单位,', HENAN);
        expect(await rows('admissionLines', 'programName')).toEqual([['注册会计师方向']]);
        expect(await rows('institutions', 'name')).toEqual([]);
    });

    it('reads years side by side', async () => {
        const {load, rows} = await startImporter();
        await load(
            '学校,2025年最低分,2025年位次,2024年最低分,2024年位次\n郑州大学,600,30000,590,29000',
            {...HENAN, year: undefined},
        );
        expect(await rows('admissionLines', 'year', 'track', 'minScore', 'minRank')).toEqual([
            [2024, 'science', 590, 29000],
            [2025, 'physics', 600, 30000],
        ]);
    });

    const BOTH_TRACKS = [
        [2025, 'history', 699, 2],
        [2025, 'physics', 699, 15],
        [2025, 'physics', 700, 10],
    ];
    it.each(
        Object.entries({
            'side by side':
                '分数,物理科目组合,,历史科目组合,\n,人数,累计人数,人数,累计人数\n700及以上,10,10,,\n699,5,15,2,2',
            'in sections': '分数,累计人数\n物理类,\n700,10\n699,15\n历史类,\n699,2',
            'on sheets': workbook({
                物理类: [
                    ['分数', '累计'],
                    [700, 10],
                    [699, 15],
                ],
                历史类: [
                    ['分数', '累计'],
                    [699, 2],
                ],
            }),
        }),
    )('reads tracks %s', async (_, content) => {
        const {load, rows} = await startImporter();
        await load(content, {province: '41', year: 2025});
        expect(await rows('scoreRanks', ...STEP)).toEqual(BOTH_TRACKS);
    });

    it.each(
        Object.entries({
            'in columns across the page': '分数,累计,分数,累计\n700↑,10,690-698,45\n699,15,,',
            'beside elective subjects':
                '分数段,选考物理,,全体,\n,本段人数,累计人数,本段人数,累计人数\n700,9,9,10,10\n699,1,10,5,15\n690,1,11,30,45',
            'as counts alone, lowest first': '分数,人数\n690,30\n699,5\n700,10',
            "with each score's best rank": '分数,人数,名次\n700,10,1\n699,5,11\n690,30,16',
            'as ranges of ranks': '分数,位次区间\n700,1-10\n699,11~15\n690,16-45\n690分以下,46-900',
        }),
    )('reads a score table %s', async (_, content) => {
        const {load, rows} = await startImporter();
        await load(content, {province: '37', year: 2025});
        expect(await rows('scoreRanks', 'score', 'cumulativeRank')).toEqual([
            [690, 45],
            [699, 15],
            [700, 10],
        ]);
    });

    it('passes over lines that hide their score, and art streams, and says so', async () => {
        const {load, rows} = await startImporter();
        const {notes} = await load(
            '科类,院校,投档线\n物理类,北京大学,580分及以上\n艺术类,郑州大学,400\n物理类,河南大学,570',
            HENAN,
        );
        expect(await rows('admissionLines', 'institution')).toEqual([['河南大学']]);
        expect(notes.join()).toMatch(/no exact score.*row 2.*art, sport.*row 3/);
    });
});

describe('a file that cannot be read for certain', () => {
    const SCORES = '分数,累计人数\n700,10\n';
    it.each([
        [
            `${CLEAN}北京大学,法学,六百,1`,
            HENAN,
            /file-1.csv: row 4, column C \(最低分\): "六百" is not a number/,
        ],
        [`${CLEAN}北京大学,法学,751,1`, HENAN, /row 4, column C.*over 河南's full mark of 750/],
        [`${CLEAN},法学,600,1`, HENAN, /row 4, column A.*empty/],
        [`${CLEAN}北京大学`, HENAN, /row 4.*cut short/],
        [`${CLEAN}北京大学,法学,690,1,200`, HENAN, /row 4, column E.*more cells/],
        [`${CLEAN}北京大学,法学,690,1.200`, HENAN, /row 4, column D.*thousands or a fraction/],
        [`${CLEAN}北京大学,"法学,690,12\n`, HENAN, /row 4.*quotation mark/],
        [CLEAN, {...HENAN, year: undefined}, /row 2.*pass --year/],
        [CLEAN, {...HENAN, batch: undefined}, /pass --batch/],
        [CLEAN, {...HENAN, province: '37'}, /山东 2025 物理类 did not exist/],
        [`2024年投档线\n${CLEAN}`, HENAN, /title says year 2024/],
        ['院校,省份,最低分\n北京大学,北京,690', HENAN, /row 2, column B.*--column province=none/],
        [
            '科类,院校,最低分\n历史,北京大学,690\n,郑州大学,600',
            HENAN,
            /row 3, column A.*below one that says history/,
        ],
        ['院校,最低分,投档线\n北京大学,690,688', HENAN, /row 1: columns B.*C.*--column minScore=B/],
        ['学府,分数,位次,专业\n北京大学,690,100,法学', HENAN, /no header row/],
        [`${SCORES}699,9`, HENAN, /row 3, column B.*not monotone/],
        [`${SCORES}700,12`, HENAN, /row 3, column B.*two ranks/],
        ['分数,累计人数\n', HENAN, /no rows/],
        ['院校,最低分\n北京大学,-', HENAN, /no rows to store\s+1 row with no exact score/],
        ['', HENAN, /empty/],
        ['%PDF-1.7', HENAN, /PDF/],
        [gzipSync(CLEAN.repeat(50)).subarray(0, 90), HENAN, /cut short/],
        [workbook({表: GRID}).subarray(0, 900), HENAN, /cannot be opened as a workbook/],
        [`${CLEAN}${'长'.repeat(250_000)}`, HENAN, /row 4.*characters long/],
    ])('is refused and stores nothing: %#', async (content, options, message) => {
        const {load, everything, all} = await startImporter();
        const before = await everything();
        await expect(load(content, options)).rejects.toThrow(message);
        expect(await everything()).toEqual(before);
        expect(await all('imports')).toEqual([]);
    });

    it('is read once the operator has chosen the column', async () => {
        const {load, rows} = await startImporter();
        await load('学府,最低分,投档线\n北京大学,690,688', {
            ...HENAN,
            column: {minScore: 'C', institution: '学府'},
        });
        expect(await rows('admissionLines', 'institution', 'minScore')).toEqual([
            ['北京大学', 688],
        ]);
    });

    it('is refused unopened when it would unpack past the limit', async () => {
        const {load} = await startImporter();
        const zip = Buffer.from(zipSync({'xl/sheet.xml': new Uint8Array(400_000)}, {level: 0}));
        zip.writeUInt16LE(8, zip.indexOf('PK\x01\x02') + 10);
        zip.writeUInt32LE(2 ** 28, zip.indexOf('PK\x01\x02') + 24);
        await expect(load(zip)).rejects.toThrow(/unpacked size is over the limit/);
        const gzip = gzipSync(CLEAN);
        gzip.writeUInt32LE(2 ** 31, gzip.length - 4);
        await expect(load(gzip)).rejects.toThrow(/unpacked size.*over the limit/);
    });
});
