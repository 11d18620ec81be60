import {afterAll, describe, expect, it} from 'vitest';
import {markChanged} from '../repositories/data-versions';
import {insertRows} from '../repositories/insert-rows';
import {writeFigures} from '../testing/figures';
import {startTestServer} from '../testing/test-server';

const server = await startTestServer();
afterAll(server.close);

const id = await writeFigures(server, {
    institutions: {
        甲大学: {province: '11', badges: '["985"]'},
        乙大学: {province: '32'},
        丙学院: {province: '32'},
        丁职业学院: {province: '41', level: 'junior'},
        戊职业技术大学: {},
    },
    lines: [{institution: '甲大学', minRank: 1000}],
});
const {db} = server.context;
const imported = (table, rows) =>
    insertRows(
        db,
        table,
        rows.map(row => ({importId: 1, ...row})),
    );
const pine = {level: 'bachelor', discipline: '林木学', category: '松果类'};
await imported('programs', [
    {...pine, code: '990101', name: '古松果学', addedYear: 2021},
    {...pine, code: '990102', name: '松果学', intro: '研究松果。', courses: '["松果概论"]'},
    {...pine, code: '990103', name: '针叶工程', isNew: 1},
    {...pine, code: '990201', name: '松果学', level: 'vocationalBachelor'},
    {...pine, code: '990301', name: '松果学', level: 'junior'},
]);
await imported('graduateDisciplines', [{code: '9901', name: '松果科学'}]);
await imported('institutionPrograms', [
    {
        institutionId: id.丙学院,
        programCode: '990103',
        degreeLevel: 'bachelor',
        department: '林学院',
    },
    {institutionId: id.甲大学, programCode: '9901', degreeLevel: 'doctor'},
    {institutionId: id.甲大学, programCode: '9901', degreeLevel: 'master'},
]);
await insertRows(
    db,
    'offerings',
    [
        ['甲大学', '松果类', 'bachelor'],
        ['乙大学', '松果学', 'bachelor'],
        ['乙大学', '针叶工程', 'bachelor'],
        ['丙学院', '古松果学', 'bachelor'],
        ['丙学院', '松果学', 'junior'],
        ['丁职业学院', '松果学', 'unknown'],
        ['戊职业技术大学', '松果学', 'bachelor'],
    ].map(([name, programName, batch]) => ({
        institutionId: id[name],
        programName,
        batch,
        lastYear: 2025,
    })),
);
await markChanged(db, ['catalogue']);

const user = await server.newUser();
const get = async path => (await user.get(encodeURI(path))).body;

describe('the program library', () => {
    it.each([
        ['keyword=松果学', ['990102', '990201', '990301', '990101']],
        ['keyword=松果&level=bachelor', ['990101', '990102', '990103']],
        ['keyword=990103', ['990103']],
        ['category=松果类&onlyNew=true', ['990103', '990101']],
        ['keyword=%', []],
    ])('finds %s', async (query, codes) => {
        expect((await get(`/programs?${query}`)).items.map(row => row.code)).toEqual(codes);
    });

    it('groups one level by discipline and category', async () => {
        const {items} = await get('/programs/tree?level=junior');
        expect(items.find(row => row.name === '林木学').categories).toMatchObject([
            {name: '松果类', programs: [{code: '990301'}]},
        ]);
    });

    it("gives a program its own text and not its namesake's", async () => {
        expect(await get('/programs/990102')).toMatchObject({
            intro: '研究松果。',
            courses: ['松果概论'],
            related: [{code: '990101'}, {code: '990103'}],
        });
        expect(await get('/programs/990101')).toMatchObject({intro: null, courses: []});
        expect((await get('/programs/000000')).code).toBe('notFound');
    });

    it('says which graduate disciplines have more to show', async () => {
        const {items} = await get('/programs/graduate');
        expect(items.at(-1)).toMatchObject({code: '9901', evaluated: false, hasPoints: true});
    });
});

describe('GET /programs/institutions', () => {
    it.each([
        ['codes=990102', ['乙大学', '甲大学']],
        ['codes=990102&basis=category', ['甲大学']],
        ['codes=990201', ['戊职业技术大学']],
        ['codes=990301', ['丙学院', '丁职业学院']],
        ['codes=990101&codes=990103', ['丙学院', '甲大学']],
        ['codes=990103&regions=yangtzeDelta&keyword=大学', ['乙大学']],
        ['codes=9901', ['甲大学']],
    ])('matches %s by exact name and level', async (query, names) => {
        expect((await get(`/programs/institutions?${query}`)).items.map(row => row.name)).toEqual(
            names,
        );
    });

    it('labels admission by category, and counts it apart', async () => {
        expect(await get('/programs/institutions?codes=990102')).toMatchObject({
            total: 2,
            counts: {program: 1, category: 1},
            sample: false,
            items: [
                {offers: [{viaCategory: null, lastYear: 2025}]},
                {offers: [{viaCategory: '松果类'}]},
            ],
        });
    });

    it('takes one to three known programs', async () => {
        const four = await get('/programs/institutions?codes=1&codes=2&codes=3&codes=4');
        expect(four.message).toBe('最多同时查询 3 个专业');
        expect((await get('/programs/institutions')).code).toBe('invalid');
        expect((await get('/programs/institutions?codes=000000')).code).toBe('notFound');
    });

    it('marks offerings that come from sample figures', async () => {
        const demo = await startTestServer();
        const {body} = await (await demo.newUser()).get('/programs/institutions?codes=080901');
        await demo.close();
        expect(body.sample).toBe(true);
        expect(body.total).toBeGreaterThan(0);
    });
});

describe("an institution's programs", () => {
    it('joins admission lines with the listed programs and departments', async () => {
        expect((await get(`/institutions/${id.丙学院}`)).offered.programs).toMatchObject([
            {code: '990101', lastYear: 2025},
            {code: '990103', lastYear: null, department: '林学院'},
            {code: '990301', level: 'junior'},
        ]);
    });

    it('keeps a category apart from programs, and shows degree points', async () => {
        expect((await get(`/institutions/${id.甲大学}`)).offered).toMatchObject({
            programs: [],
            otherAdmissions: [{name: '松果类', lastYear: 2025}],
            degreePoints: [{name: '松果科学', points: ['master', 'doctor']}],
        });
    });
});
