import {describe, expect, it} from 'vitest';
import {readDataVersions} from '../repositories/data-versions';
import {HENAN, startImporter} from '../testing/test-importer';
import {readCoverage} from './coverage';
import {importPaths} from './import-paths';

const lines = (...rows) => ['院校名称,专业名称,最低位次', ...rows].join('\n');
const THREE = ['郑州大学,法学,100', '郑州大学,化学,200', '河南大学,法学,300'];
const ranksOf = async ({rows}) => (await rows('admissionLines', 'minRank')).flat();
const scores = (...rows) => ['分数,累计人数', ...rows].join('\n');

describe('importing again', () => {
    it('changes nothing for the same rows, or in a dry run', async () => {
        const {load, context, all, everything} = await startImporter();
        await load(lines(...THREE), HENAN);
        const before = [await everything(), await readDataVersions(context.db)];
        expect((await load(lines(...THREE.toReversed()), HENAN)).importId).toBeNull();
        const dry = await load(lines('郑州大学,法学,150', '无名学院,法学,900'), {
            ...HENAN,
            dryRun: true,
        });
        expect(dry.counts.admissionLines).toEqual({
            added: 1,
            replaced: 1,
            unchanged: 0,
            removed: 0,
        });
        expect([await everything(), await readDataVersions(context.db)]).toEqual(before);
        expect(await all('imports')).toHaveLength(1);
    });

    it('lets a partial file erase nothing else, even under the same name', async () => {
        const importer = await startImporter();
        await importer.load(lines(...THREE), {...HENAN, name: 'a.csv'});
        await importer.load(lines('郑州大学,法学,150'), {...HENAN, name: 'a.csv'});
        expect(await ranksOf(importer)).toEqual([150, 200, 300]);
    });

    it('takes no file in another folder for a new version, whatever its name', async () => {
        const importer = await startImporter();
        await importer.load(lines(...THREE), {...HENAN, name: 'compiled/a.csv'});
        await importer.load(lines(THREE[0], '河南大学,法学,350'), {...HENAN, name: 'filed/a.csv'});
        expect(await ranksOf(importer)).toEqual([100, 200, 350]);
    });

    it('removes what a corrected version has dropped, from the offerings too', async () => {
        const importer = await startImporter();
        await importer.load(lines(...THREE), {...HENAN, name: 'a.csv'});
        await importer.load(lines('北京大学,法学,400'), HENAN);
        await importer.load(lines(THREE[0], '河南大学,法学,350'), {...HENAN, name: 'a.csv'});
        expect(await ranksOf(importer)).toEqual([100, 350, 400]);
        expect(await importer.rows('offerings', 'programName')).toEqual([
            ['法学'],
            ['法学'],
            ['法学'],
        ]);
        await importer.load(lines('清华大学,法学,500'), {...HENAN, replaces: 3});
        expect(await ranksOf(importer)).toEqual([400, 500]);
    });

    it('keeps rows that repeat within a file, and replaces them together', async () => {
        const importer = await startImporter();
        await importer.load(lines('郑州大学,法学,100', '郑州大学,法学,200'), HENAN);
        expect(await ranksOf(importer)).toEqual([100, 200]);
        await importer.load(lines('郑州大学,法学,300'), HENAN);
        expect(await ranksOf(importer)).toEqual([300]);
    });

    it.each([
        ['本科批', '郑州大学,法学', '普通类常规批第1次志愿', 'A459郑州大学[公办],01法学', [2]],
        ['本科批', '郑州大学,法学', '本科一批', '郑州大学,法学(不招色盲)', [2]],
        ['本科批', '郑州大学(中外合作),法学', '本科批', '郑州大学,法学（中外合作办学）', [2]],
        ['本科批', '郑州大学,法学', '本科批', '郑州大学,法学（中外合作办学）', [1, 2]],
        ['本科批', '郑州大学,法学', '普通类常规批第2次志愿', '郑州大学,法学', [1, 2]],
        ['本科批', '郑州大学,法学', '本科提前批', '郑州大学,法学', [1, 2]],
        ['本科一批', '郑州大学,', '本科二批', '郑州大学,', [1, 2]],
        ['本科一批A', '郑州大学,', '本科一批B', '郑州大学,', [1, 2]],
        ['本科批', '郑州大学第01组,', '本科批', '郑州大学1专业组,', [2]],
        ['本科批', '郑州大学第01组,', '本科批', '郑州大学第02组,', [1, 2]],
    ])('%s %s, then %s %s, leaves %j', async (batch, line, laterBatch, laterLine, ranks) => {
        const importer = await startImporter();
        await importer.load(lines(`${line},1`), {...HENAN, batch});
        await importer.load(lines(`${laterLine},2`), {...HENAN, batch: laterBatch});
        expect(await ranksOf(importer)).toEqual(ranks);
    });

    it('counts a line once when one source has dropped its suffix', async () => {
        const importer = await startImporter();
        await importer.load(lines(...THREE), HENAN);
        await importer.load(lines('郑州大学,化学(国家专项),200'), HENAN);
        expect(await ranksOf(importer)).toEqual([100, 200, 200, 300]);
        await importer.load(lines(THREE[0], '河南大学,法学（中外合作办学）,300'), HENAN);
        expect(await ranksOf(importer)).toEqual([100, 200, 200, 300]);
        expect(await importer.rows('admissionLines', 'programName')).toContainEqual([
            '法学（中外合作办学）',
        ]);
    });

    it('lets imports that run at once both land', async () => {
        const importer = await startImporter();
        await Promise.all(THREE.map(line => importer.load(lines(line), HENAN)));
        expect(await ranksOf(importer)).toEqual([100, 200, 300]);
    });
});

describe('score tables', () => {
    const TABLE = scores('700,100', '699,200', '698,300', '697,400', '696,500');

    it('merge where they agree, and give way to a whole table that does not', async () => {
        const {load, rows} = await startImporter();
        await load(TABLE, HENAN);
        await load(scores('699,210'), HENAN);
        expect((await rows('scoreRanks', 'cumulativeRank')).flat()).toEqual([
            100, 210, 300, 400, 500,
        ]);
        await expect(load(scores('699,350'), HENAN)).rejects.toThrow(/contradicts the stored/);
        await load(scores('700,600', '699,700', '698,800'), HENAN);
        expect((await rows('scoreRanks', 'cumulativeRank')).flat()).toEqual([600, 700, 800]);
    });

    it('report a doubtful rank, and refuse a file whose typical rank is off', async () => {
        const {load, rows} = await startImporter();
        await load(TABLE, HENAN);
        const file = (...ranks) =>
            ['院校,最低分,位次', ...ranks.map(rank => `郑州大学,698,${rank}`)].join('\n');
        await expect(load(file(290, 900, 950), HENAN)).rejects.toThrow(/row 3.*2 of 3 ranks/);
        const {notes} = await load(file(290, 280, 900), HENAN);
        expect(notes.join()).toMatch(/1 row stored but left out.*row 4.*rank 900 for 698/);
        expect(await rows('admissionLines', 'minRank')).toHaveLength(3);
    });
});

it("loads the guide's examples in dependency order, and reports coverage", async () => {
    const {context, rows} = await startImporter();
    const reports = await importPaths(context, [
        new URL('../../../../docs/examples', import.meta.url).pathname,
    ]);
    expect(reports).toHaveLength(15);
    for (const {path, layouts, unmatched} of reports) {
        expect(path).toContain(`/${layouts[0].kind.name}.csv`);
        expect(unmatched).toEqual([]);
        const read = layouts[0].columns.map(({index}) => index);
        expect(layouts[0].headers.filter(({index}) => !read.includes(index))).toEqual([]);
    }
    expect(
        await rows('institutions', 'name', 'city', 'alumni', 'femaleRatio', 'metricsSource'),
    ).toEqual([['示例大学', '郑州', '["校友甲","校友乙"]', 0.48, '学校官网']]);
    const {slices, missing} = await readCoverage(context, ['41']);
    expect(slices.at(-1)).toMatchObject({
        track: 'physics',
        lines: 4,
        institutions: 1,
        highest: 660,
        lowest: 650,
        batchLines: 2,
    });
    expect(missing[0].gaps).toContain('admission lines 2024, 2023, 2022');
    expect(missing[0].gaps).toContain('score table 2026, 2024, 2023, 2022');
});
