import {afterAll, describe, expect, it} from 'vitest';
import {loadGrades} from '../services/ratings/grades';
import {institutionRatings} from '../services/ratings/institution-ratings';
import {programRatings} from '../services/ratings/program-ratings';
import {RATED_STUDENT, writeRatings} from '../testing/ratings';
import {startTestServer} from '../testing/test-server';

const server = await startTestServer();
afterAll(server.close);
const user = await server.newUser({vip: true, profile: RATED_STUDENT});
const starter = (await user.get('/disciplines')).body;
const ids = await writeRatings(server);

const table = async (query = '') => (await user.get(`/disciplines/0812?${query}`)).body;
const rowOf = ({items}, name) => items.find(item => item.institutionName === name);

describe('GET /disciplines', () => {
    it('says that the built-in grades are partial', () => {
        expect(new Set(starter.items.map(item => item.partial))).toEqual(new Set([true]));
    });

    it('counts campuses that were evaluated as one once', async () => {
        const {items, rounds} = (await user.get('/disciplines')).body;
        expect(rounds).toEqual([4]);
        expect(items).toMatchObject([{code: '0812', field: '工学', graded: 5, partial: false}]);
        expect(items[0].programs).toContain('计算机科学与技术');
    });
});

describe('GET /disciplines/:code', () => {
    it('lists institutions from A+ down, each campus on its own row', async () => {
        const body = await table();
        expect(body.items.map(item => item.grade)).toEqual(['A+', 'A', 'A-', 'B', 'B', 'C-']);
        expect(rowOf(body, '戊大学（南）')).toMatchObject({joint: true, evaluatedAs: '戊大学'});
        expect(rowOf(body, '甲大学')).toMatchObject({firstClass: true, joint: false, reach: null});
    });

    it('refuses an unknown discipline or round', async () => {
        expect((await user.get('/disciplines/9999')).status).toBe(404);
        expect((await user.get('/disciplines/0812?round=5')).status).toBe(404);
    });
});

describe('within my reach', () => {
    it("takes the subject's own line over an easier sibling, partner or institution line", async () => {
        const body = await table('reach=show');
        expect(rowOf(body, '乙大学').reach).toMatchObject({
            basis: 'program',
            chance: {programName: '计算机科学与技术', tier: 'unlikely'},
        });
        expect(rowOf(body, '丙大学').reach.chance).toMatchObject({
            programName: '计算机类',
            probability: 0.5,
        });
    });

    it("gives the same figure and code as the planner's", async () => {
        const {chance} = rowOf(await table('reach=show'), '丙大学').reach;
        const request = {batch: 'bachelor', strategy: 'balanced', view: 'programs'};
        const {tiers} = (await user.post('/predict', request)).body;
        const {programCode, probability} = chance;
        expect(tiers.find(({tier}) => tier === chance.tier).items).toMatchObject([
            {programCode, probability},
        ]);
    });

    it("marks the institution's line as a ceiling, and keeps rows of unknown chance", async () => {
        const body = await table('reach=likely');
        expect(body).toMatchObject({total: 4, reach: {hidden: 2}});
        expect(rowOf(body, '丁大学').reach.basis).toBe('ceiling');
        expect(rowOf(body, '戊大学（北）').reach).toBeNull();
    });

    it.each([
        [{profile: {estScore: 580}}, 'vipRequired'],
        [{vip: true}, 'profileRequired'],
        [{vip: true, profile: {}}, 'rankRequired'],
    ])('refuses %j with %s, who can still read the table', async (account, code) => {
        const other = await server.newUser(account);
        expect((await other.get('/disciplines/0812?reach=show')).body.code).toBe(code);
        expect((await other.get('/rankings?reach=likely')).body.code).toBe(code);
        expect((await other.get('/disciplines/0812')).body.total).toBe(6);
    });
});

describe('grades elsewhere', () => {
    it("finds a program's grade by code or by published name", async () => {
        const {gradeFor} = await loadGrades(server.context);
        expect(gradeFor(ids['乙大学'], {code: '080901'}).grade).toBe('A');
        expect(gradeFor(ids['丙大学'], {name: '计算机类'}).grade).toBe('A-');
        expect(gradeFor(ids['乙大学'], {name: '法学'})).toBeNull();
    });

    it('explains a first-class discipline and names its department', async () => {
        const {firstClassDisciplines} = await institutionRatings(server.context, ids['甲大学']);
        expect(firstClassDisciplines).toMatchObject([
            {
                disciplineCode: '0812',
                department: '计算机学院',
                explanation: expect.stringContaining('计算机系统'),
            },
        ]);
    });

    it('ranks 法学 by the program ranking, and gives 书法学 nothing of it', async () => {
        const {ranking} = await programRatings(server.context, '030101K');
        expect(ranking.leaders).toMatchObject([{institutionName: '甲大学', rank: '1'}]);
        expect(await programRatings(server.context, '130405T')).toEqual({
            disciplines: [],
            ranking: null,
        });
    });
});
