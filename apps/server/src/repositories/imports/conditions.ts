import {sql, type RawBuilder} from 'kysely';
import {columnList} from '../insert-rows';
import {identityOf, type DataTable} from './data-tables';
import type {Stage} from './stage';

/** A test of a stored row, which it names by its table's own name. */
export type Condition = RawBuilder<boolean>;

export const ALWAYS: Condition = sql`1 = 1`;
export const NEVER: Condition = sql`1 = 0`;
export const allOf = (...tests: Condition[]): Condition => sql`(${sql.join(tests, sql` and `)})`;
export const anyOf = (...tests: Condition[]): Condition => sql`(${sql.join(tests, sql` or `)})`;
export const not = (test: Condition): Condition => sql`not (${test})`;

export const isOneOf = (column: string, values: readonly (string | number)[]): Condition =>
    values.length > 0 ? sql`${sql.id(column)} in (${sql.join(values)})` : NEVER;

/** Whether a row of the table or alias `a` and one of `b` stand for the same thing. */
export const sameKey = (table: DataTable, a: string, b: string): Condition => {
    const {key, slice = [], nullableKey, prefixKey} = identityOf(table);
    const tests: Condition[] = [...slice, ...key].map(
        column => sql`${sql.id(a, column)} = ${sql.id(b, column)}`,
    );
    if (nullableKey) {
        tests.push(sql`${sql.id(a, nullableKey)} is not distinct from ${sql.id(b, nullableKey)}`);
    }
    if (prefixKey) {
        const [x, y] = [sql.id(a, prefixKey), sql.id(b, prefixKey)];
        tests.push(sql`substr(${x}, 1, length(${y})) = substr(${y}, 1, length(${x}))`);
    }
    return allOf(...tests);
};

export const inStagedSlices = ({table, slices}: Stage): Condition => {
    const {slice} = identityOf(table);
    return slice ? sql`(${columnList(slice)}) in (select * from ${sql.id(slices)})` : ALWAYS;
};

export const hasStagedKey = ({table, name}: Stage): Condition =>
    sql`exists (select 1 from ${sql.id(name)} where ${sameKey(table, table, name)})`;

export const matchesStaged = (stage: Stage): Condition =>
    allOf(inStagedSlices(stage), hasStagedKey(stage));
