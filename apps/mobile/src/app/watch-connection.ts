import NetInfo from '@react-native-community/netinfo';
import {addListener} from '@reduxjs/toolkit';
import {AppState} from 'react-native';
import {api, serverUnreachable} from '../api/base-api';
import type {Client} from '../api/client';
import type {AppStore} from './store';

const PROBE_INTERVAL_MS = 3_000;

/**
 * After a request fails to reach the server, asks `/health` until it answers; the queries on
 * screen then load again by themselves. Returns the function that stops watching.
 */
export const watchConnection = ({dispatch, getState}: AppStore, client: Client) => {
    const {onOnline, onOffline, onFocus} = api.internalActions;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let stopped = false;
    const isOnline = () => getState().api.config.online;

    const probeLater = () => {
        clearTimeout(timer);
        timer = stopped ? undefined : setTimeout(probe, PROBE_INTERVAL_MS);
    };
    const probe = async () => {
        if (isOnline() || AppState.currentState === 'background') {
            return;
        }
        if (!(await client.isReachable())) {
            probeLater();
        } else if (!stopped && !isOnline()) {
            dispatch(onOnline());
        }
    };

    // Left alone, NetInfo would test the connection every minute, against a Google address.
    NetInfo.configure({reachabilityShouldRun: () => false});
    const stopNetInfo = NetInfo.addEventListener(({isConnected}) => isConnected && probe());
    const appState = AppState.addEventListener('change', state => {
        if (state === 'active') {
            dispatch(onFocus());
            void probe();
        }
    });
    const stopListening = dispatch(
        addListener({
            actionCreator: serverUnreachable,
            effect: () => {
                dispatch(onOffline());
                probeLater();
            },
        }),
    );

    return () => {
        stopped = true;
        clearTimeout(timer);
        stopNetInfo();
        appState.remove();
        stopListening();
    };
};
