import {PostgresIntrospector, sql, type CompiledQuery, type Insertable} from 'kysely';
import {LRUCache} from 'lru-cache';
import type {Database, Tables} from './database';

type Row = Record<string, unknown>;

/** With any table's columns, below SQLite's limit of 32,766 bound values in one statement. */
const ROWS_PER_STATEMENT = 200;

export const columnList = (columns: readonly string[]) =>
    sql.join(columns.map(column => sql.id(column)));

/** Building a statement costs more than running it, so each shape is built once. */
const statements = new LRUCache<string, CompiledQuery>({max: 50});

const asValues = (db: Database, table: string, columns: string[], rows: Row[]) => {
    const shape = `${table} ${rows.length} ${columns}`;
    if (!statements.has(shape)) {
        const row = sql`(${sql.join(columns.map(() => null))})`;
        const insert = sql`insert into ${sql.id(table)} (${columnList(columns)})
            values ${sql.join(rows.map(() => row))}`;
        statements.set(shape, insert.compile(db));
    }
    const parameters: unknown[] = [];
    for (const row of rows) {
        for (const column of columns) {
            parameters.push(row[column] ?? null);
        }
    }
    return {...statements.get(shape)!, parameters};
};

/** PostgreSQL takes far longer to plan thousands of bound values than one array for each column. */
const asArrays = (db: Database, table: string, columns: string[], rows: Row[]) => {
    // The second argument only gives the array its column's type.
    const arrays = columns.map(
        column => sql`coalesce(${rows.map(row => row[column])},
            array[(null::${sql.id(table)}).${sql.id(column)}])`,
    );
    return sql`insert into ${sql.id(table)} (${columnList(columns)})
        select * from unnest(${sql.join(arrays)})`.compile(db);
};

/** Inserts these columns of the rows into any table, a temporary one too. */
export const insertColumns = async (
    db: Database,
    table: string,
    columns: readonly string[],
    rows: readonly object[],
): Promise<void> => {
    const statementOf = db.introspection instanceof PostgresIntrospector ? asArrays : asValues;
    for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
        const part = rows.slice(start, start + ROWS_PER_STATEMENT) as Row[];
        // Binding values is most of the cost, and most columns of a real table are empty.
        const filled = columns.filter(column => part.some(row => (row[column] ?? null) !== null));
        await db.executeQuery(statementOf(db, table, filled, part));
    }
};

export const insertRows = <Name extends keyof Tables>(
    db: Database,
    table: Name,
    rows: readonly Insertable<Tables[Name]>[],
): Promise<void> => {
    const columns = new Set<string>();
    rows.forEach(row => Object.keys(row).forEach(column => columns.add(column)));
    return insertColumns(db, table, [...columns], rows);
};
