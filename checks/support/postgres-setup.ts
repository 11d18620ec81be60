import {startPostgres} from './postgres';

/** Vitest's global setup: every test server then gets a database on this PostgreSQL server. */
export default async () => {
    const postgres = await startPostgres();
    process.env.TEST_DATABASE_URL = postgres.url;
    return postgres.remove;
};
