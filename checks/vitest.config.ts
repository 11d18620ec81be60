import {defineConfig} from 'vitest/config';

/** Checks that need more than Node: real data, a built server, PostgreSQL or a package install. */
export default defineConfig({
    test: {include: ['checks/**/*.test.ts'], testTimeout: 900_000, hookTimeout: 900_000},
});
