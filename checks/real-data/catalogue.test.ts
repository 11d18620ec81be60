import {afterAll, describe, expect, it} from 'vitest';
import {startRealServer} from './real-server';

const server = await startRealServer();
afterAll(server.close);

const user = await server.newUser({profile: {}});
const get = async path => (await user.get(encodeURI(path))).body;
const open = async (kind, keyword) => {
    const [{id, code}] = (await get(`/${kind}?keyword=${keyword}`)).items;
    return get(`/${kind}/${id ?? code}`);
};
const wholeList = async path => {
    const {total} = await get(path);
    const pages = Array.from({length: Math.ceil(total / 200)}, (_, index) =>
        get(`${path}&pageSize=200&page=${index + 1}`),
    );
    return (await Promise.all(pages)).flatMap(page => page.items);
};

describe('institutions', () => {
    it.each([
        ['badges=985', 39],
        ['badges=211', 115],
        ['badges=doubleFirstClass', 147],
        ['badges=strongFoundation', 39],
        ['badges=doubleHigh', 196],
        ['badges=985&regions=yangtzeDelta', 8],
        ['keyword=%', 0],
        ['keyword=_', 0],
    ])('counts %s, campuses aside', async (query, total) => {
        const rows = await wholeList(`/institutions?${query}`);
        expect(rows.filter(row => row.parentId === null)).toHaveLength(total);
    });

    it('lists every institution once, the best known first', async () => {
        const all = await wholeList('/institutions?keyword=');
        expect(all.length).toBeGreaterThanOrEqual(2955);
        expect(all.length).toBeLessThan(3050);
        expect(new Set(all.map(row => row.id)).size).toBe(all.length);
        expect(all.slice(0, 2).map(row => row.name)).toEqual(['清华大学', '北京大学']);
    });

    it('finds a school by its former name', async () => {
        expect((await get('/institutions?keyword=北京电子科技职业学院')).items[0]).toMatchObject({
            name: '北京科技职业大学',
            reasons: ['原名 北京电子科技职业学院'],
        });
    });

    it("filters by the line that the institution's own page shows", async () => {
        const rows = await wholeList('/institutions?minScore=600&maxScore=620');
        expect(rows.length).toBeGreaterThan(10);
        for (const {id} of rows) {
            const [line] = (await get(`/institutions/lines?ids=${id}`)).items;
            const trend = await get(`/score-trend?province=41&track=physics&institutionId=${id}`);
            expect(trend.years.at(-1)).toMatchObject({year: line.year, minScore: line.minScore});
            expect(Math.abs(line.minScore - 610)).toBeLessThanOrEqual(10);
        }
    });
});

describe('namesakes', () => {
    it('gives 电子科技大学成都学院 nothing of 电子科技大学', async () => {
        const university = await open('institutions', '电子科技大学');
        const college = await open('institutions', '电子科技大学成都学院');
        expect(university.badges).toContain('985');
        expect(college).toMatchObject({
            name: '电子科技大学成都学院',
            badges: ['private'],
            intro: null,
            parent: null,
            disciplineEvaluations: [],
            firstClassDisciplines: [],
        });
        for (const ranking of college.rankings) {
            expect(university.rankings).not.toContainEqual(ranking);
        }
    });

    it('gives 书法学 nothing of 法学', async () => {
        const [law, calligraphy] = [
            await open('programs', '法学'),
            await open('programs', '书法学'),
        ];
        expect([law.name, calligraphy.name]).toEqual(['法学', '书法学']);
        expect(calligraphy.intro).not.toBe(law.intro);
        expect(calligraphy.ratings.disciplines.map(row => row.name)).not.toContain('法学');
        expect(calligraphy.ratings.ranking?.subject).not.toBe('法学');
        const offering = await wholeList(`/programs/institutions?codes=${calligraphy.code}`);
        expect(offering.map(row => row.name)).not.toContain('西南政法大学');
    });
});

describe('programs', () => {
    it.each([
        ['bachelor', 883],
        ['vocationalBachelor', 284],
        ['junior', 801],
    ])('reaches every %s program through the tree', async (level, count) => {
        const {items} = await get(`/programs/tree?level=${level}`);
        const categories = items.flatMap(discipline => discipline.categories);
        expect(categories.flatMap(category => category.programs)).toHaveLength(count);
    });

    it('never credits a junior college with the bachelor program of the same name', async () => {
        const rows = await wholeList('/programs/institutions?codes=040106');
        expect(rows.length).toBeGreaterThan(300);
        expect(rows.filter(row => row.level === 'junior')).toEqual([]);
    });

    it('labels a university that admits by category', async () => {
        const {items} = await get('/programs/institutions?codes=080901&keyword=清华大学');
        expect(items[0].offers).toMatchObject([{viaCategory: '计算机类'}]);
    });
});
