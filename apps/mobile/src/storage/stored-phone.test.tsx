import AsyncStorage from '@react-native-async-storage/async-storage';
import {screen} from '@testing-library/react-native';
import {selectListDrafts} from '../app/slices/listDraft';
import {selectPlannerSettings} from '../app/slices/planner';
import {selectTestDrafts} from '../app/slices/testDrafts';
import {createStore} from '../app/store';
import {setUpApp} from '../testing/app';
import stored from '../testing/stored-phone-0.1.0.json';
import {loadSlices} from './saved-slices';

const app = setUpApp();

const idOfCopy = path =>
    Object.keys(stored)
        .map(key => new RegExp(`:${path}/([^/?]+)$`).exec(key)?.[1])
        .find(Boolean);

beforeEach(() => AsyncStorage.setMany(stored));

test("the first release's drafts and settings are still read", async () => {
    const state = createStore(undefined, await loadSlices()).getState();
    expect(selectPlannerSettings(state).strategy).toBe('prestige');
    expect(selectListDrafts(state).drafts[0].slots[0].institutionName).toBe('郑州大学');
    expect(selectTestDrafts(state)[0].answers.slice(0, 7)).toEqual([0, 1, 0, 1, 0, 1, null]);
});

test("the first release's account and pages open offline", async () => {
    await app.setOffline(true);
    await app.launch();
    expect(await screen.findByText('河南 · 物理类 · 实际位次 12,000')).toBeOnTheScreen();
    expect(await screen.findByText('郑州大学')).toBeOnTheScreen();

    for (const [name, params] of [
        ['Institution', {id: idOfCopy('/institutions')}],
        ['Program', {code: idOfCopy('/programs')}],
        ['EvaluationReport', {id: idOfCopy('/evaluations')}],
        ['TestReport', {id: idOfCopy('/tests/reports')}],
        ['Article', {id: idOfCopy('/articles')}],
    ]) {
        await app.navigate(name, params);
        expect(await screen.findAllByText(/^离线内容，保存于/)).not.toHaveLength(0);
    }
});
