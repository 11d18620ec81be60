import {afterAll, describe, expect, it} from 'vitest';
import {markChanged} from '../repositories/data-versions';
import {insertRows} from '../repositories/insert-rows';
import {writeFigures} from '../testing/figures';
import {startTestServer} from '../testing/test-server';

const server = await startTestServer();
afterAll(server.close);

const json = JSON.stringify;
const id = await writeFigures(server, {
    institutions: {
        云杉理工大学: {province: '32', city: '南京', type: '理工', badges: json(['985', '211'])},
        云杉理工大学成都学院: {province: '51', city: '成都', ownership: 'private'},
        西云杉学院: {province: '44', city: '深圳', type: '师范', alumni: json(['李白', '杜甫'])},
        云杉学院: {province: '44', city: '汕头', ownership: 'private', academicians: 0},
        云杉职业学院: {province: '32', city: '无锡', level: 'junior', badges: json(['doubleHigh'])},
        微郑州大学: {},
        '100%_学院': {photos: json(['https://a.example/1.jpg', 'http://a.example/2.jpg', 'x'])},
    },
    lines: [
        {institution: '云杉理工大学', minScore: 650, minRank: 3000, years: [2025]},
        {institution: '云杉理工大学', minScore: 560, minRank: 3100, years: [2024]},
        {institution: '西云杉学院', minScore: 560, minRank: 60000},
        {institution: '云杉职业学院', batchName: '专科批', minScore: 400, minRank: 300000},
    ],
});
const {db} = server.context;
await insertRows(db, 'institutionNames', [
    {importId: 1, name: '冷杉师范专科学校', institutionId: id.西云杉学院, kind: 'former'},
]);
await insertRows(db, 'firstClassDisciplines', [
    {importId: 1, institutionId: id.云杉理工大学, discipline: '松果学'},
]);
await insertRows(db, 'doubleHighGroups', [
    {importId: 1, institutionId: id.云杉职业学院, tier: '甲档', programGroup: '松果加工'},
]);
await markChanged(db, ['catalogue']);

const user = await server.newUser({profile: {}});
const search = (query, caller = user) => caller.get(`/institutions?${new URLSearchParams(query)}`);
const names = async query => (await search(query)).body.items.map(row => row.name);

describe('GET /institutions', () => {
    it('leaves a misprint out of the search for the real name, but finds it by its own', async () => {
        expect(await names('keyword=郑州大学')).toEqual(['郑州大学']);
        expect(await names('keyword=微郑州')).toEqual(['微郑州大学']);
    });

    it.each([
        ['regions=yangtzeDelta&badges=985', ['云杉理工大学']],
        ['region=yangtzeDelta&badge=985,211', ['云杉理工大学']],
        ['province=32&level=junior&cities=&minScore=&maxScore=', ['云杉职业学院']],
        ['regions=greaterBay', ['西云杉学院']],
        ['provinces=44&provinces=51&badges=private', ['云杉理工大学成都学院', '云杉学院']],
        ['cities=无锡市', ['云杉职业学院']],
        ['types=师范', ['西云杉学院']],
        ['levels=junior', ['云杉职业学院']],
        ['badges=985&badges=doubleHigh', []],
        ['alumnus=杜', ['西云杉学院']],
        ['firstClassDiscipline=松果学', ['云杉理工大学']],
        ['doubleHighTier=甲档', ['云杉职业学院']],
        ['doubleHighGroup=松果加工', ['云杉职业学院']],
        ['minScore=400&maxScore=560', ['西云杉学院', '云杉职业学院']],
        ['minScore=561', ['云杉理工大学']],
        ['refine=理工 南京', ['云杉理工大学']],
    ])('filters by %s', async (filter, expected) => {
        expect(await names(`keyword=云杉&${filter}`)).toEqual(expected);
    });

    it('puts an exact name first, then the well-known', async () => {
        expect(await names({keyword: '云杉学院'})).toEqual(['云杉学院', '西云杉学院']);
        expect(await names({keyword: '云杉'})).toEqual([
            '云杉理工大学',
            '西云杉学院',
            '云杉理工大学成都学院',
            '云杉学院',
            '云杉职业学院',
        ]);
    });

    it.each([
        [{keyword: '冷杉师范'}, '西云杉学院', ['原名 冷杉师范专科学校']],
        [{keyword: '北大'}, '北京大学', ['简称 北大']],
        [{alumnus: '李白'}, '西云杉学院', ['校友 李白']],
        [{keyword: '西云杉'}, '西云杉学院', []],
    ])('says why %j finds a row', async (query, name, reasons) => {
        expect((await search(query)).body.items[0]).toMatchObject({name, reasons});
    });

    it('reads % and _ as plain text, in either width', async () => {
        for (const keyword of ['%', '_', '％＿']) {
            expect(await names({keyword})).toEqual(['100%_学院']);
        }
        expect(await names({keyword: '云%学院'})).toEqual([]);
    });

    it('lists a name known only from figures when asked for it, and labels it', async () => {
        expect(await names({refine: '100%'})).toEqual([]);
        expect((await search({keyword: '100%'})).body.items[0].reasons).toEqual([
            '校名尚未与院校名单核对',
        ]);
    });

    it('pages without gaps or repeats', async () => {
        const pages = [1, 2, 3, 4].map(page => names({keyword: '云杉', pageSize: 2, page}));
        expect((await Promise.all(pages)).flat()).toEqual(await names({keyword: '云杉'}));
    });

    it("gives the latest line in the student's province to those that have one", async () => {
        const {body} = await user.get(
            `/institutions/lines?ids=${id.云杉理工大学}&ids=${id.云杉学院}&ids=nowhere`,
        );
        expect(body.items).toMatchObject([
            {institutionId: id.云杉理工大学, year: 2025, minScore: 650, minRank: 3000},
        ]);
    });

    it('needs a profile for a score range, and for nothing else', async () => {
        const newcomer = await server.newUser();
        expect((await search({keyword: '云杉'}, newcomer)).body.total).toBe(5);
        expect((await search({minScore: 500}, newcomer)).body.code).toBe('profileRequired');
    });

    it('refuses a score range that is upside down', async () => {
        const {body} = await search({minScore: 600, maxScore: 500});
        expect(body.fields).toEqual({maxScore: '最高分不能低于最低分'});
    });
});

describe('filter choices', () => {
    it('lists the cities of the chosen provinces', async () => {
        const {items} = (await user.get('/institutions/cities?provinces=44')).body;
        expect(items).toContainEqual({province: '44', city: '汕头'});
        expect(new Set(items.map(row => row.province))).toEqual(new Set(['44']));
    });

    it('says which data exists', async () => {
        const {body} = await user.get('/institutions/filter-options');
        expect(body.withAlumni).toBeGreaterThan(0);
        expect(body).toMatchObject({
            firstClassDisciplines: expect.arrayContaining(['松果学']),
            doubleHighTiers: expect.arrayContaining(['甲档']),
            doubleHighGroups: expect.arrayContaining(['松果加工']),
        });
    });
});

describe('GET /institutions/{id}', () => {
    const read = async name => (await user.get(`/institutions/${id[name]}`)).body;

    it('tells an unknown metric from a zero', async () => {
        const {metrics} = await read('云杉学院');
        expect(metrics).toMatchObject({academicians: 0, doctorPoints: null, femaleRatio: null});
    });

    it('passes on only https photos', async () => {
        expect((await read('100%_学院')).photos).toEqual(['https://a.example/1.jpg']);
    });

    it('gives a namesake nothing', async () => {
        expect((await read('云杉理工大学')).firstClassDisciplines).toHaveLength(1);
        expect(await read('云杉理工大学成都学院')).toMatchObject({
            badges: ['private'],
            firstClassDisciplines: [],
            parent: null,
        });
    });

    it('answers 404 for an unknown id', async () => {
        expect((await user.get('/institutions/nowhere')).status).toBe(404);
    });
});
