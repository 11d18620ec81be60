import {defineConfig} from 'vitest/config';
import base from '../vitest.config';

export default defineConfig({
    test: {
        ...base.test,
        include: ['apps/server/**/*.test.ts'],
        globalSetup: 'checks/support/postgres-setup.ts',
    },
});
