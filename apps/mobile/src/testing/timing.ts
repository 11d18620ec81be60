import {configure} from '@testing-library/react-native';

// Screens wait for a real server, which on a busy machine can take seconds.
configure({asyncUtilTimeout: 20_000});

// The query cache sets minute-long expiry timers, which must not keep Jest from exiting.
const startTimer = setTimeout;
globalThis.setTimeout = (...args) => startTimer(...args).unref();
