import {afterAll, describe, expect, it} from 'vitest';
import {loadCatalogue} from '../../apps/server/src/services/catalogue';
import {loadGrades} from '../../apps/server/src/services/ratings/grades';
import {institutionRatings} from '../../apps/server/src/services/ratings/institution-ratings';
import {loadPrestigeOrder} from '../../apps/server/src/services/ratings/orders';
import {DISCIPLINES_OF_CATEGORY} from '../../packages/core/src/ratings/category-disciplines';
import {DISCIPLINES_OF_PROGRAM} from '../../packages/core/src/ratings/program-exceptions';
import {parseRank} from '../../packages/core/src/ratings/published-rank';
import {startRealServer} from './real-server';

const server = await startRealServer();
afterAll(server.close);
const user = await server.newUser();
const {institutions, programs} = await loadCatalogue(server.context);

const idOf = name => [...institutions.values()].find(({row}) => row.name === name).row.id;
const ratingsOf = name => institutionRatings(server.context, idOf(name));
const get = async (path, query = {}) =>
    (await user.get(`${path}?${new URLSearchParams(query)}`)).body;
const everyRow = async (path, query = {}, page = 1) => {
    const {items, total} = await get(path, {...query, page, pageSize: 200});
    return page * 200 < total ? [...items, ...(await everyRow(path, query, page + 1))] : items;
};

describe('discipline grades', () => {
    it('are all reachable', async () => {
        const {items: disciplines} = await get('/disciplines');
        const reached = new Set();
        for (const {code} of disciplines) {
            for (const row of await everyRow(`/disciplines/${code}`)) {
                reached.add(`${code} ${row.evaluatedAs ?? row.institutionName}`);
            }
        }
        expect(disciplines).toHaveLength(95);
        expect(reached.size).toBe(5112);
        expect(disciplines.reduce((sum, {graded}) => sum + graded, 0)).toBe(5112);
        expect(disciplines.filter(({partial, explanation}) => partial || !explanation)).toEqual([]);
    });

    it('give Peking University 21 A+', async () => {
        const {disciplineEvaluations} = await get(`/institutions/${idOf('北京大学')}`);
        expect(disciplineEvaluations.filter(({grade}) => grade === 'A+')).toHaveLength(21);
    });

    it.each([
        ['中国地质大学（北京）', '中国地质大学（武汉）', '地质学'],
        ['中国石油大学（北京）', '中国石油大学（华东）', '石油与天然气工程'],
        ['中国矿业大学（北京）', '中国矿业大学', '矿业工程'],
    ])('are shared by %s and %s', async (one, other, discipline) => {
        for (const name of [one, other]) {
            expect((await ratingsOf(name)).disciplineEvaluations).toContainEqual(
                expect.objectContaining({discipline, grade: 'A+', joint: true}),
            );
        }
    });

    it('pass nothing to a namesake', async () => {
        const college = await ratingsOf('电子科技大学成都学院');
        expect([college.disciplineEvaluations, college.firstClassDisciplines]).toEqual([[], []]);
        expect(college.rankings.filter(({scope}) => !/民办|独立学院/u.test(scope))).toEqual([]);
        const {gradeFor} = await loadGrades(server.context);
        expect(gradeFor(idOf('中国政法大学'), {name: '法学'}).grade).toBe('A+');
        expect(gradeFor(idOf('中国政法大学'), {name: '书法学'})).toBeNull();
    });

    it('are mapped only from programs and to disciplines that exist', async () => {
        const known = new Set(
            [...programs.values()].flatMap(({name, category}) => [name, category]),
        );
        const graded = new Set((await get('/disciplines')).items.map(({code}) => code));
        const mapping = [...Object.entries(DISCIPLINES_OF_CATEGORY), ...DISCIPLINES_OF_PROGRAM];
        expect(
            mapping.filter(
                ([name, codes]) => !known.has(name) || codes.some(code => !graded.has(code)),
            ),
        ).toEqual([]);
    });
});

describe('rankings', () => {
    it('hold no rank that cannot be read', async () => {
        const ranks = await server.context.db
            .selectFrom('rankings')
            .select('rank')
            .distinct()
            .execute();
        expect(ranks.length).toBeGreaterThan(1000);
        expect(ranks.filter(({rank}) => !parseRank(rank))).toEqual([]);
    });

    it('place a medical and a finance university among the rest', async () => {
        const rows = await everyRow('/rankings', {year: 2025, scope: '总榜'});
        const ranks = rows.map(({rank}) => rank);
        expect(ranks[ranks.indexOf('医1') - 1]).toBe('13');
        const {year, ranks: prestige} = await loadPrestigeOrder(server.context, 'bachelor');
        expect([year, prestige.get(idOf('上海财经大学')).rank]).toEqual([2025, 35]);
        expect(prestige.has(idOf('宁波财经学院'))).toBe(false);
    });

    it.each([
        [{year: 2026, scope: '主榜'}, 2025],
        [{year: 2020, scope: '主榜'}, null],
        [{year: 2025, scope: '医药类'}, null],
        [{ranking: 'US News', year: 2025}, null],
    ])('compare %j with %s', async (choice, year) => {
        expect((await get('/rankings', choice)).edition.comparedWith).toBe(year);
    });

    it('call only the short copies partial', async () => {
        expect((await get('/rankings', {ranking: 'US News'})).edition.partial).toBe(true);
        expect((await get('/rankings')).edition.partial).toBe(false);
    });
});
