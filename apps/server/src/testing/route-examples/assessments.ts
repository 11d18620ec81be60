import type {Examples, Scene} from './example';

type Taker = Pick<Scene, 'student'>;

const QUICK_MBTI = {test: 'mbti', form: 'quick'};

const started = async ({student}: Taker) =>
    (await student.call<{id: string; items: unknown[]}>('POST', '/tests/sessions', QUICK_MBTI))
        .body;

const answered = async (scene: Taker) => {
    const {id, items} = await started(scene);
    for (const index of items.keys()) {
        await scene.student.call('PATCH', `/tests/sessions/${id}`, {index, answer: 0});
    }
    return {id};
};

export const finishedTest = async (scene: Taker) => {
    const {id} = await answered(scene);
    await scene.student.call('POST', `/tests/sessions/${id}/finish`);
    return {id};
};

const shared = async (scene: Taker) => {
    const {id} = await finishedTest(scene);
    const {body} = await scene.student.call<{shareCode: string}>(
        'POST',
        `/tests/sessions/${id}/share`,
    );
    return {id, body: {code: body.shareCode}};
};

export const ASSESSMENT_EXAMPLES: Examples = {
    'GET /tests': {arrange: finishedTest},
    'POST /tests/sessions': {
        free: 402,
        arrange: async scene => ({...(await finishedTest(scene)), body: QUICK_MBTI}),
    },
    'PATCH /tests/sessions/{id}': {
        stranger: 404,
        arrange: async scene => ({id: (await started(scene)).id, body: {index: 0, answer: 1}}),
    },
    'POST /tests/sessions/{id}/finish': {stranger: 404, arrange: answered},
    'POST /tests/sessions/{id}/share': {stranger: 404, arrange: finishedTest},
    'DELETE /tests/sessions/{id}/share': {
        stranger: 404,
        arrange: async scene => ({id: (await shared(scene)).id}),
    },
    'GET /tests/reports': {arrange: finishedTest},
    'GET /tests/reports/{id}': {stranger: 404, arrange: finishedTest},
    'POST /tests/shared': {arrange: shared},
};
