import {describe, expect, it} from 'vitest';
import {HENAN, startImporter} from '../../testing/test-importer';
import {listUnmatched} from '../coverage';

const lines = (...names) => ['院校名称,最低位次', ...names.map(name => `"${name}",100`)].join('\n');
const named = async ({all}, name) => (await all('institutions')).find(row => row.name === name);

describe('a published name', () => {
    it.each([
        ['郑州大学(郑州市)[公办]', '郑州大学', null],
        ['浙江大学(一流大学建设高校)', '浙江大学', null],
        ['辽宁大学（较高收费）', '辽宁大学', '较高收费'],
        ['中国地质大学 (武汉)(国家专项)', '中国地质大学（武汉）', '国家专项'],
        ['中国人民解放军国防科技大学', '国防科技大学', null],
        ['华北电力大学(北京)', '华北电力大学', null],
        ['华北电力大学(保定)', '华北电力大学（保定）', null],
        ['郑州大学（异地校区）', '郑州大学', '异地校区'],
    ])('%s is %s', async (published, name, admissionType) => {
        const {load, rows} = await startImporter();
        const {unmatched} = await load(lines(published), HENAN);
        expect(await rows('admissionLines', 'institution', 'admissionType')).toEqual([
            [name, admissionType],
        ]);
        expect(unmatched).toEqual([]);
    });

    it('gives a campus one row, with its own city and only the shared badges', async () => {
        const importer = await startImporter();
        await importer.load(
            lines('山东大学（威海）', '山东大学威海分校', '厦门大学(马来西亚分校)'),
            HENAN,
        );
        const [home, abroad] = [
            await named(importer, '山东大学（威海）'),
            await named(importer, '厦门大学（马来西亚分校）'),
        ];
        expect(await importer.rows('institutions', 'id')).toHaveLength(2);
        expect(home).toMatchObject({
            parentId: (await named(importer, '山东大学')).id,
            province: '37',
            city: '威海',
        });
        expect(home.badges).toContain('985');
        expect(home.badges).not.toContain('strongFoundation');
        expect(abroad).toMatchObject({province: null, badges: null});
    });

    it('keeps a campus apart from a listed college in the same town', async () => {
        const {load, rows} = await startImporter();
        await load('学校名称,学校标识码\n北京师范大学珠海分校,4144099999');
        await load(lines('北京师范大学（珠海校区）'), HENAN);
        expect(await rows('admissionLines', 'institution')).toEqual([['北京师范大学（珠海校区）']]);
    });

    it('gives an unknown college nothing from its namesake', async () => {
        const importer = await startImporter();
        await importer.load(lines('复旦大学太平洋金融学院'), HENAN);
        expect(await named(importer, '复旦大学太平洋金融学院')).toMatchObject({
            parentId: null,
            badges: null,
            city: null,
        });
    });

    it('is reported with near matches, and an alias moves its rows', async () => {
        const {load, rows, context} = await startImporter();
        const file = lines('郑洲大学');
        expect((await load(file, HENAN)).unmatched[0].near).toContain('郑州大学');
        expect((await listUnmatched(context)).map(({name}) => name)).toEqual(['郑洲大学']);
        await expect(load('alias,institution\n郑洲大学,郑州大')).rejects.toThrow(
            /did you mean 郑州大学/,
        );
        await expect(load('alias,institution\n河南大学,郑州大学')).rejects.toThrow(
            /listed institution/,
        );
        await load('alias,institution\n郑洲大学,郑州大学');
        expect(await rows('admissionLines', 'institution')).toEqual([['郑州大学']]);
        expect(await listUnmatched(context)).toEqual([]);
        expect((await load(file, HENAN)).importId).toBeNull();
    });
});

describe('the catalogue', () => {
    const listed = name =>
        `序号,学校名称,学校标识码,主管部门,所在地,办学层次,备注\n河北省（1所）\n1,${name},4113099999,河北省,天津市,本科,民办`;

    it("keeps an institution's id through a change of name", async () => {
        const {load, rows} = await startImporter();
        await load(listed('渤海示例学院'));
        const [[id]] = await rows('institutions', 'id');
        await load(listed('渤海示例大学'));
        await load(lines('渤海示例学院'), HENAN);
        expect(await rows('institutions', 'id', 'name', 'province', 'city', 'ownership')).toEqual([
            [id, '渤海示例大学', '13', '天津', 'private'],
        ]);
        expect(await rows('admissionLines', 'institutionId')).toEqual([[id]]);
    });

    it('takes no province from a flag meant for the figures beside it', async () => {
        const {load, rows} = await startImporter();
        await load('学校名称,校训\n北京大学,一句校训', HENAN);
        expect(await rows('institutions', 'province')).toEqual([['11']]);
    });

    it('merges field by field, and restores lost zeros', async () => {
        const {load, rows} = await startImporter();
        await load('专业代码,专业名称,专业简介\n010101,哲学,一段介绍');
        await load('专业代码,专业名称,专业简介,修业年限\n10101,哲学,,五年');
        expect(await rows('programs', 'code', 'intro', 'years')).toEqual([
            ['010101', '一段介绍', '五年'],
        ]);
    });
});

describe('ratings', () => {
    it('grade each of the universities evaluated as one, and no campus', async () => {
        const {load, rows} = await startImporter();
        await load(lines('山东大学（威海）'), HENAN);
        await load(
            '一级学科代码,一级学科名称,评估结果,学校名称1,学校名称2\n709,地质学,A+,中国地质大学,10422山东大学',
        );
        expect(await rows('disciplineEvaluations', 'institution', 'disciplineCode')).toEqual([
            ['中国地质大学（北京）', '0709'],
            ['中国地质大学（武汉）', '0709'],
            ['山东大学', '0709'],
        ]);
    });

    it('take only mainland universities from a world ranking, by English name', async () => {
        const {load, rows} = await startImporter();
        await load('学校名称,英文名\n东北大学,Northeastern University');
        const {notes, counts} = await load(
            '2031 QS World University Rankings\nRank,Name,Country/Territory,Overall SCORE\n' +
                '1,Northeastern University,United States,99\n' +
                '801-850,Northeastern University (China),China (Mainland),-\n' +
                '900,Nowhere University,China (Mainland),-',
        );
        expect(
            await rows('rankings', 'ranking', 'year', 'scope', 'institution', 'rank', 'score'),
        ).toEqual([['QS', 2031, '世界', '东北大学', '801-850', null]]);
        expect(counts.institutions).toBeUndefined();
        expect(notes.join()).toMatch(/Nowhere University.*1 row outside mainland/);
    });
});
