import fc from 'fast-check';
import {afterAll, expect, it} from 'vitest';
import {ROUTE_EXAMPLES} from '../testing/route-examples/all';
import {prepareCall} from '../testing/route-examples/example';
import {testScene} from '../testing/route-examples/test-scene';
import {startTestServer} from '../testing/test-server';

const server = await startTestServer();
afterAll(server.close);
const {paths} = (await server.callerWith().get('/docs/json')).body;

const EDGE_VALUES = [
    '',
    ' ',
    '\0',
    '%',
    '_',
    "'",
    '__proto__',
    'constructor',
    '５８０',
    'x'.repeat(5000),
    0,
    -1,
    0.5,
    2 ** 31,
    2 ** 53,
    1e308,
    null,
    true,
    [],
    {},
];
const oddValue = fc.oneof(
    {arbitrary: fc.constantFrom(...EDGE_VALUES), weight: 3},
    fc.string({unit: 'binary'}),
    fc.jsonValue({maxDepth: 2}),
);

const pathsIn = value =>
    value && typeof value === 'object'
        ? [
              [],
              ...Object.keys(value).flatMap(key => pathsIn(value[key]).map(rest => [key, ...rest])),
          ]
        : [[]];

const withValue = (original, [key, ...rest], value) =>
    key === undefined
        ? value
        : Object.assign(structuredClone(original), {[key]: withValue(original[key], rest, value)});

/** A working request with one of its parts, or one of its optional inputs, made odd. */
const mutations = (route, [method, url, body]) => {
    const [, template] = route.split(' ');
    const {parameters = [], requestBody} = paths[template][method.toLowerCase()];
    const inUrl = ({name, in: place}) =>
        oddValue.map(value => {
            const address = new URL(url, 'http://127.0.0.1');
            const text = typeof value === 'string' ? value : JSON.stringify(value);
            address.searchParams.set(name, text);
            const changed =
                place === 'path'
                    ? template.replace(`{${name}}`, encodeURIComponent(text))
                    : address.pathname + address.search;
            return [method, changed, body];
        });
    const declared = Object.keys(requestBody?.content['application/json'].schema.properties ?? {});
    const inBody = path => oddValue.map(value => [method, url, withValue(body, path, value)]);
    return [
        ...parameters.map(inUrl),
        ...(body ? [...pathsIn(body).slice(0, 12), ...declared.map(key => [key])].map(inBody) : []),
    ];
};

const takesInput = ([route]) => {
    const [method, template] = route.split(' ');
    const {parameters, requestBody} = paths[template][method.toLowerCase()];
    return parameters || requestBody;
};

it.each(Object.entries(ROUTE_EXAMPLES).filter(takesInput))(
    '%s answers odd input without failing',
    async (route, example) => {
        const scene = await testScene(server);
        const requests = mutations(route, await prepareCall(route, example, scene));
        const answersClearly = async ([method, url, body]) => {
            const payload = body === undefined ? undefined : JSON.stringify(body);
            const reply = await scene.student.call(method, url, payload);
            expect(reply.status).toBeLessThan(500);
            expect(reply.status < 400 || reply.body.message.length > 0).toBe(true);
        };
        await fc.assert(fc.asyncProperty(fc.oneof(...requests), answersClearly), {
            seed: 2027,
            numRuns: 25 * Math.min(requests.length, 6),
        });
    },
);
