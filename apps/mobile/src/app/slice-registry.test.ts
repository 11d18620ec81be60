import AsyncStorage from '@react-native-async-storage/async-storage';
import {createSlice} from '@reduxjs/toolkit';
import {z} from 'zod';
import {loadSlices, saveSlice} from '../storage/saved-slices';
import {registerSlice} from './slice-registry';
import {createStore} from './store';

const schema = z.object({ids: z.array(z.string())});
const listSlice = name =>
    createSlice({
        name,
        initialState: {ids: []},
        reducers: {added: (state, {payload}) => ({ids: [...state.ids, payload]})},
    });
const launch = async () => createStore(undefined, await loadSlices());

beforeEach(() => AsyncStorage.clear());

test('a stored slice survives a restart, and any other does not', async () => {
    const [stored, passing] = [listSlice('stored'), listSlice('passing')];
    const [selectStored, selectPassing] = [registerSlice(stored, {schema}), registerSlice(passing)];
    const {dispatch} = await launch();
    dispatch(stored.actions.added('a'));
    dispatch(passing.actions.added('b'));

    const state = (await launch()).getState();
    expect([selectStored(state), selectPassing(state)]).toEqual([{ids: ['a']}, {ids: []}]);
});

test('a slice that loads after the store still finds its state, migrated', async () => {
    await saveSlice('late', {version: 1, state: ['a']});
    const store = await launch();
    const late = listSlice('late');
    registerSlice(late, {schema, version: 2, migrate: ids => ({ids})});
    store.dispatch(late.actions.added('b'));
    expect((await loadSlices()).late).toEqual({version: 2, state: {ids: ['a', 'b']}});
});

test('state from a later version is not used, and not wiped', async () => {
    const saved = {version: 9, state: {entries: ['a']}};
    await saveSlice('future', saved);
    const select = registerSlice(listSlice('future'), {schema});
    const store = await launch();
    store.dispatch({type: 'anything'});
    expect(select(store.getState())).toEqual({ids: []});
    expect((await loadSlices()).future).toEqual(saved);
});
