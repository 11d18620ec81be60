import {configure} from '@testing-library/react-native';

// Screens wait for a real server, which on a busy machine can take seconds.
configure({asyncUtilTimeout: 20_000});

// The query cache sets minute-long expiry timers, which must not keep Jest from exiting.
const startTimer = setTimeout;
globalThis.setTimeout = (...args) => startTimer(...args).unref();

// A real server answers when it likes, so its updates cannot all fall inside `act`.
const logError = console.error;
console.error = (...args) => String(args[0]).includes('not wrapped in act') || logError(...args);
