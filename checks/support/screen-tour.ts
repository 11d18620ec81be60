import type {Account} from '@college-advisor/contract/account';
import type {List} from '@college-advisor/contract/inputs';
import type {Student} from '../../apps/server/src/testing/route-examples/example';
import {finishedTest} from '../../apps/server/src/testing/route-examples/assessments';

export type Stop = readonly [screen: string, params?: object];

type Ids = List<{id: string}>;

const INSTITUTION_TABS = ['overview', 'strength', 'programs', 'scores', 'photos', 'chance'];
const PROGRAM = {code: '080901', name: '计算机科学与技术'};

/** Gives a student something on every screen, and lists the screens with their parameters. */
export const everyScreen = async (student: Student, batch = 'bachelor'): Promise<Stop[]> => {
    const {call} = student;
    const level = `levels=${batch}&pageSize=60`;
    const ids = (await call<Ids>('GET', `/institutions?${level}`)).body.items
        .map(({id}) => id)
        .filter((_id, index) => index % 7 === 0)
        .reverse();
    const [id] = ids;
    for (const institutionId of ids.slice(0, 3)) {
        await call('POST', '/comparison', {institutionId});
    }
    const slots = ids.map(institutionId => ({institutionId, programCodes: []}));
    const evaluation = await call<{id?: string}>('POST', '/evaluations', {batch, slots});
    const {examYear, profile} = (await call<Account>('GET', '/account')).body;
    const [article] = (await call<Ids>('GET', '/articles')).body.items;

    const plain = (names: string) => names.split(' ').map((name): Stop => [name]);
    return [
        ...plain('Home ProfileEdit Planner BatchLines'),
        ['ScoreRanks', {year: examYear - 1, track: profile?.track}],
        ['Tier', {group: 'safety'}],
        ['Analysis', {institutionId: id, batch}],
        ['EvaluationEditor', {batch}],
        ...(evaluation.body.id ? [['EvaluationReport', {id: evaluation.body.id}] as const] : []),
        ...plain('EvaluationHistory Rankings Disciplines'),
        ['Discipline', {code: '0812'}],
        ['Institutions'],
        ...INSTITUTION_TABS.map((tab): Stop => ['Institution', {id, tab}]),
        ...plain('Compare Favorites Programs'),
        ['Program', {code: PROGRAM.code}],
        ['Offerings', {programs: [PROGRAM]}],
        ['TestReport', await finishedTest({student})],
        ['TestRun', {test: 'holland', form: 'quick'}],
        ...plain('Assessments MyReports SharedReport Calendar Articles'),
        ['Article', {id: article?.id}],
        ...plain('Me Paywall Family FamilyJoin Referrer Privacy'),
    ];
};

export const addressOf = ([screen, params]: Stop): string =>
    `/app/?${new URLSearchParams({screen, ...(params && {params: JSON.stringify(params)})})}`;

export const nameOf = ([screen, params]: Stop): string =>
    params && 'tab' in params ? `${screen}-${params.tab}` : screen;
