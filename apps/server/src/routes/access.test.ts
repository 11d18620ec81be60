import {sql} from 'kysely';
import {afterAll, describe, expect, it} from 'vitest';
import {listSqliteTables} from '../repositories/sqlite/tables';
import {ROUTE_EXAMPLES} from '../testing/route-examples/all';
import {prepareCall} from '../testing/route-examples/example';
import {callOf, testScene} from '../testing/route-examples/test-scene';
import {startTestServer} from '../testing/test-server';

const PRIVATE_NAME = '只有本人可见';
const server = await startTestServer();
afterAll(server.close);

const outcome = ({status}) => (status === 204 ? 200 : status);

it('has an example for every route', async () => {
    const {paths} = (await server.callerWith().get('/docs/json')).body;
    const routes = Object.entries(paths).flatMap(([path, methods]) =>
        Object.keys(methods).map(method => `${method.toUpperCase()} ${path}`),
    );
    expect(Object.keys(ROUTE_EXAMPLES).sort()).toEqual(routes.sort());
});

describe.each(Object.entries(ROUTE_EXAMPLES))('%s', (route, example) => {
    const {anonymous = 401, free = 200, stranger = 200} = example;
    const arrange = async () => {
        const scene = await testScene(server, PRIVATE_NAME);
        return {...scene, request: await prepareCall(route, example, scene)};
    };

    it(`answers ${anonymous} with no token, and then serves the student`, async () => {
        const {student, request} = await arrange();
        expect(outcome(await callOf(server.callerWith())(...request))).toBe(anonymous);
        expect(outcome(await student.call(...request))).toBe(200);
    });

    it(`answers ${free} to a free user`, async () => {
        const {student, request} = await arrange();
        await server.grantVip(student.userId, 0);
        expect(outcome(await student.call(...request))).toBe(free);
    });

    it(`answers ${stranger} to a different user, with nothing of the student's`, async () => {
        const {student, newStudent, request} = await arrange();
        const reply = await (await newStudent()).call(...request);
        expect(outcome(reply)).toBe(stranger);
        expect(JSON.stringify(reply.body ?? '')).not.toMatch(
            new RegExp(`${PRIVATE_NAME}|${student.userId}`),
        );
        expect((await student.call('GET', '/account')).body.profile.name).toBe(PRIVATE_NAME);
    });
});

it.each(['/favorites', '/evaluations', '/tests/reports'])(
    "lists none of another user's rows at %s",
    async path => {
        const scene = await testScene(server);
        const request = await prepareCall(`GET ${path}`, ROUTE_EXAMPLES[`GET ${path}`], scene);
        expect((await scene.student.call(...request)).body.items).not.toEqual([]);
        expect((await (await scene.newStudent()).call(...request)).body.items).toEqual([]);
    },
);

it('leaves no trace of a deleted account in any table, and ends its shared links', async () => {
    const scene = await testScene(server, PRIVATE_NAME);
    const use = route => prepareCall(route, ROUTE_EXAMPLES[route], scene);
    for (const route of [
        'POST /vouchers/redeem',
        'POST /vip/verify',
        'POST /family/qr',
        'POST /family/join',
        'POST /referrers/batches',
        'POST /referrers/shares',
        'POST /evaluations',
        'POST /favorites',
    ]) {
        expect((await scene.student.call(...(await use(route)))).status).toBe(200);
    }
    const openSharedReport = await use('POST /tests/shared');
    await scene.student.call('DELETE', '/account');

    const {db, settings} = server.context;
    // Introspection sees only the main SQLite file.
    const tables =
        settings.database.kind === 'postgres'
            ? (await db.introspection.getTables()).map(({name}) => name)
            : await listSqliteTables(db);
    for (const name of tables) {
        const {rows} = await sql`select * from ${sql.id(name)}`.execute(db);
        expect(JSON.stringify(rows).includes(scene.student.userId), name).toBe(false);
    }
    expect(
        (await (await scene.newStudent()).call(...openSharedReport)).status,
    ).toBeGreaterThanOrEqual(400);
});
