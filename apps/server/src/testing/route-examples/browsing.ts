import type {List} from '@college-advisor/contract/inputs';
import type {Example, Examples, Scene} from './example';
import {anInstitution, nineSlots} from './planning';

const COMPUTER_SCIENCE = '080901';

const asking = (query: Record<string, string>, id?: string): Example => ({
    arrange: () => ({query, id}),
});
const adding: Example['arrange'] = async scene => ({body: await anInstitution(scene)});

const compareThree = async (scene: Scene) => {
    const chosen = (await nineSlots(scene)).slice(0, 3);
    for (const {institutionId} of chosen) {
        await scene.student.call('POST', '/comparison', {institutionId});
    }
    return {query: {institutionId: chosen[0]?.institutionId ?? ''}};
};

export const BROWSING_EXAMPLES: Examples = {
    'GET /institutions': asking({keyword: '大学', minScore: '500', maxScore: '650', page: '2'}),
    'GET /institutions/cities': {},
    'GET /institutions/lines': {
        arrange: async scene => ({query: {ids: (await anInstitution(scene)).institutionId}}),
    },
    'GET /institutions/filter-options': {},
    'GET /institutions/{id}': {
        arrange: async scene => ({id: (await anInstitution(scene)).institutionId}),
    },
    'GET /favorites': {arrange: compareThree},
    'POST /favorites': {arrange: adding},
    'DELETE /favorites': {arrange: compareThree},
    'GET /comparison': {free: 402, arrange: compareThree},
    'POST /comparison': {arrange: adding},
    'DELETE /comparison': {arrange: compareThree},
    'GET /programs': asking({keyword: '工程'}),
    'GET /programs/tree': {},
    'GET /programs/graduate': {},
    'GET /programs/institutions': asking({codes: COMPUTER_SCIENCE}),
    'GET /programs/{id}': asking({}, COMPUTER_SCIENCE),
    'GET /rankings': {...asking({reach: 'likely'}), free: 402},
    'GET /rankings/sources': {},
    'GET /rankings/lists': {},
    'GET /disciplines': {},
    'GET /disciplines/{code}': {...asking({reach: 'likely'}, '0812'), free: 402},
    'GET /articles': {},
    'GET /articles/{id}': {
        arrange: async ({student}) => ({
            id: (await student.call<List<{id: string}>>('GET', '/articles')).body.items[0]?.id,
        }),
    },
};
