import {randomUUID} from 'node:crypto';
import {sql} from 'kysely';
import {connect, type DatabaseLocation} from '../repositories/connect';

export interface TestDatabase {
    location: DatabaseLocation;
    drop: () => Promise<void>;
}

/** An empty database: in memory, or on the PostgreSQL server that `TEST_DATABASE_URL` names. */
export const createTestDatabase = async (): Promise<TestDatabase> => {
    const serverUrl = process.env.TEST_DATABASE_URL;
    if (!serverUrl) {
        return {location: {kind: 'memory'}, drop: async () => {}};
    }
    const name = `test_${randomUUID().replaceAll('-', '')}`;
    const server = connect({kind: 'postgres', url: serverUrl});
    await sql`create database ${sql.id(name)}`.execute(server);
    return {
        location: {kind: 'postgres', url: new URL(`/${name}`, serverUrl).href},
        drop: async () => {
            await sql`drop database ${sql.id(name)} with (force)`.execute(server);
            await server.destroy();
        },
    };
};
