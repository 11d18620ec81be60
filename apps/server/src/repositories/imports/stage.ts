import {sql} from 'kysely';
import type {Database, Tables} from '../database';
import {columnList, insertColumns} from '../insert-rows';
import {dataColumns, type DataTable} from './data-tables';

/**
 * A temporary copy of a table, private to one connection. A file is read and checked into it
 * without any lock, so the write lock is held only while its rows are copied over.
 */
export class Stage<Name extends keyof Tables = DataTable> {
    count = 0;
    readonly name: string;
    /** The table that `listSlices` fills. */
    readonly slices: string;

    private constructor(
        private readonly db: Database,
        readonly table: Name,
        readonly columns: string[],
    ) {
        this.name = `${table}Staged`;
        this.slices = `${table}Slices`;
    }

    /** `db` must be a single connection. */
    static async open<Name extends keyof Tables>(db: Database, table: Name): Promise<Stage<Name>> {
        const stage = new Stage(db, table, await dataColumns(db, table));
        await sql`create temporary table ${sql.id(stage.name)} as
            select ${columnList(stage.columns)} from ${sql.id(table)} limit 0`.execute(db);
        return stage;
    }

    async add(rows: readonly object[]): Promise<void> {
        await insertColumns(this.db, this.name, this.columns, rows);
        this.count += rows.length;
    }

    /** Counted beforehand, the few slices lead the planner to their stored rows by index. */
    async listSlices(columns: readonly string[]): Promise<void> {
        await sql`create temporary table ${sql.id(this.slices)} as
            select distinct ${columnList(columns)} from ${sql.id(this.name)}`.execute(this.db);
        await sql`analyze ${sql.id(this.slices)}`.execute(this.db);
    }

    /** Readies the rows for comparison with the stored ones. */
    async index(columns: readonly string[]): Promise<void> {
        await sql`create index ${sql.id(`${this.name}Key`)}
            on ${sql.id(this.name)} (${columnList(columns)})`.execute(this.db);
        await sql`analyze ${sql.id(this.name)}`.execute(this.db);
    }

    async close(): Promise<void> {
        for (const name of [this.name, this.slices]) {
            await sql`drop table if exists ${sql.id(name)}`.execute(this.db);
        }
    }
}
