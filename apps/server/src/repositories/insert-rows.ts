import type {InsertObject} from 'kysely';
import type {Database, Tables} from './database';

/** Below SQLite's limit of 32,766 bound values in one statement. */
const VALUES_PER_STATEMENT = 30_000;

export const insertRows = async <Name extends keyof Tables>(
    db: Database,
    table: Name,
    rows: readonly InsertObject<Tables, Name>[],
): Promise<void> => {
    const columns = new Set(rows.flatMap(row => Object.keys(row))).size;
    const step = Math.floor(VALUES_PER_STATEMENT / columns);
    for (let start = 0; start < rows.length; start += step) {
        await db
            .insertInto(table)
            .values(rows.slice(start, start + step))
            .execute();
    }
};
