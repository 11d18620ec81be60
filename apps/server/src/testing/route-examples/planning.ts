import type {Prediction} from '@college-advisor/contract/prediction';
import type {Example, Examples, Scene} from './example';

const PREDICTION = {batch: 'bachelor', strategy: 'balanced'};
const MARKET = {province: '41', track: 'physics'};

/** Nine institutions from across the student's tiers, hardest first, each with a program. */
export const nineSlots = async ({student}: Scene) => {
    const {body} = await student.call<Prediction>('POST', '/predict', {
        ...PREDICTION,
        view: 'programs',
    });
    const rows = body.tiers.flatMap(({items}) => items.slice(0, 5)).reverse();
    const slots = rows.map(({institutionId, programCode}) => ({
        institutionId,
        programCodes: [programCode],
        acceptsReassignment: true,
    }));
    return [...new Map(slots.map(slot => [slot.institutionId, slot])).values()].slice(0, 9);
};

export const anInstitution = async (scene: Scene) => ({
    institutionId: (await nineSlots(scene))[0]?.institutionId ?? '',
});

const evaluation = async (scene: Scene) => ({batch: 'bachelor', slots: await nineSlots(scene)});

const ofSavedEvaluation = (body?: object): Example => ({
    stranger: 404,
    arrange: async scene => {
        const saved = await scene.student.call<{id: string}>(
            'POST',
            '/evaluations',
            await evaluation(scene),
        );
        return {id: saved.body.id, body};
    },
});

export const PLANNING_EXAMPLES: Examples = {
    'POST /predict': {
        free: 402,
        arrange: () => ({body: {...PREDICTION, view: 'programs', page: 1, filters: {badges: []}}}),
    },
    'GET /analysis': {free: 402, arrange: async scene => ({query: await anInstitution(scene)})},
    'GET /batch-lines': {arrange: () => ({query: MARKET})},
    'GET /score-rank': {arrange: () => ({query: {...MARKET, year: '2025'}})},
    'GET /admission-records': {arrange: () => ({query: {...MARKET, year: '2025'}})},
    'GET /score-trend': {
        arrange: async scene => ({query: {...MARKET, ...(await anInstitution(scene))}}),
    },
    'POST /evaluations': {free: 402, arrange: async scene => ({body: await evaluation(scene)})},
    'POST /evaluations/proposal': {free: 402, arrange: () => ({body: {...PREDICTION, count: 9}})},
    'GET /evaluations/options': {
        arrange: async scene => ({query: {batch: 'bachelor', ...(await anInstitution(scene))}}),
    },
    'GET /evaluations': {arrange: ofSavedEvaluation().arrange},
    'GET /evaluations/{id}': ofSavedEvaluation(),
    'PATCH /evaluations/{id}': ofSavedEvaluation({title: '第二稿'}),
    'DELETE /evaluations/{id}': ofSavedEvaluation(),
};
