import type {ColumnDataType, ColumnDefinitionBuilder, CreateTableBuilder, Kysely} from 'kysely';

export type Schema = Kysely<unknown>;

type Rule = (column: ColumnDefinitionBuilder) => ColumnDefinitionBuilder;
type Column = ColumnDataType | readonly [ColumnDataType, Rule];

export const required = (type: ColumnDataType): Column => [type, column => column.notNull()];
export const primaryKey = (type: ColumnDataType): Column => [
    type,
    column => column.notNull().primaryKey(),
];

/** The account that owns a row; deleting the account deletes the row. */
export const ownedByUser: Column = [
    'text',
    column => column.notNull().references('users.id').onDelete('cascade'),
];

export const createTable = (db: Schema, name: string, columns: Record<string, Column>) =>
    Object.entries(columns)
        .reduce<CreateTableBuilder<string, string>>(
            (table, [column, type]) =>
                typeof type === 'string'
                    ? table.addColumn(column, type)
                    : table.addColumn(column, ...type),
            db.schema.createTable(name),
        )
        .execute();

const indexOn = (db: Schema, table: string, columns: string[]) =>
    db.schema
        .createIndex([table, ...columns].join('_'))
        .on(table)
        .columns(columns);

export const createIndex = (db: Schema, table: string, columns: string[]) =>
    indexOn(db, table, columns).execute();

export const createUniqueIndex = (db: Schema, table: string, columns: string[]) =>
    indexOn(db, table, columns).unique().execute();
