import {
    combineReducers,
    configureStore,
    createAction,
    createListenerMiddleware,
    type ThunkAction,
    type UnknownAction,
} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {api, vipRefused} from '../api/base-api';
import type {Client} from '../api/client';
import {eraseDocuments} from '../storage/documents';
import {offlineCopiesSettled} from '../storage/offline-copies';
import {saveSlice, type SavedSlices} from '../storage/saved-slices';
import {slicesReducer, slicesToSave} from './slice-registry';
import {selectAccount} from './slices/account';

const deviceErased = createAction('app/deviceErased');
export const savingFailed = createAction('app/savingFailed');

const combined = combineReducers({api: api.reducer, slices: slicesReducer});
export type RootState = ReturnType<typeof combined>;

const reducer: typeof combined = (state, action: UnknownAction) =>
    combined(deviceErased.match(action) ? {api: state?.api} : state, action);

const profileText = (state: RootState) => JSON.stringify(selectAccount(state)?.profile);

const createListeners = () => {
    const listeners = createListenerMiddleware<RootState>();
    listeners.startListening({
        predicate: (_action, now, before) => !shallowEqual(now.slices, before.slices),
        effect: async (_action, {dispatch, getState, getOriginalState}) => {
            const changes = slicesToSave(getOriginalState().slices, getState().slices);
            await Promise.all(changes.map(change => saveSlice(...change))).catch(() =>
                dispatch(savingFailed()),
            );
        },
    });
    listeners.startListening({
        predicate: (_action, now, before) => selectAccount(now) !== selectAccount(before),
        effect: (_action, {dispatch, getState, getOriginalState}) => {
            const [now, before] = [getState(), getOriginalState()];
            if (profileText(now) !== profileText(before)) {
                dispatch(api.util.invalidateTags(['Profile']));
            }
            if (selectAccount(now)?.vip !== selectAccount(before)?.vip) {
                dispatch(api.util.invalidateTags(['Vip']));
            }
        },
    });
    listeners.startListening({
        actionCreator: vipRefused,
        effect: (_action, {dispatch, getState}) => {
            // The membership has lapsed since the account was last read.
            if (selectAccount(getState())?.vip) {
                dispatch(api.util.invalidateTags(['Account']));
            }
        },
    });
    return listeners;
};

export const createStore = (client: Client, saved: SavedSlices) =>
    configureStore({
        reducer,
        preloadedState: {slices: {saved, changed: {}}},
        middleware: defaults =>
            // The two development checks walk every cached answer on every action.
            defaults({
                thunk: {extraArgument: client},
                immutableCheck: false,
                serializableCheck: false,
            })
                .prepend(createListeners().middleware)
                .concat(api.middleware),
        // By default a reply waits for the next frame, and its rendering then holds that frame up.
        enhancers: defaults => defaults({autoBatch: {type: 'timer', timeout: 0}}),
    });

export type AppStore = ReturnType<typeof createStore>;

/** Forgets the account and everything stored for it; the app then starts again as a new user. */
export const eraseDevice =
    (): ThunkAction<Promise<void>, RootState, Client, UnknownAction> =>
    async (dispatch, _getState, client) => {
        dispatch(deviceErased());
        await offlineCopiesSettled();
        await eraseDocuments();
        client.forgetCredentials();
        dispatch(api.util.resetApiState());
    };
