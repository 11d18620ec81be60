import {dayInChina} from '@college-advisor/contract/china-time';
import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import type {Day} from '../utils/china-day';

const CHECK_INTERVAL_MS = 10_000;

const subscribe = (check: () => void) => {
    const timer = setInterval(check, CHECK_INTERVAL_MS);
    const appState = AppState.addEventListener('change', check);
    return () => {
        clearInterval(timer);
        appState.remove();
    };
};

/** Today in China. It turns over at midnight, also while the app is open. */
export const useToday = (): Day => useSyncExternalStore(subscribe, () => dayInChina(new Date()));
