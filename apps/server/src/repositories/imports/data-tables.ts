import {sql, type Kysely} from 'kysely';
import type {Database, Tables} from '../database';

interface Identity<Column> {
    /** A new row replaces the stored rows that agree with it in these columns and in `slice`. */
    key: readonly Column[];
    /** Part of the key, where an empty cell is a value like any other. */
    nullableKey?: Column;
    /** Part of the key, where a shorter value covers every value that begins with it. */
    prefixKey?: Column;
    /** What one published table covers, such as a province, year and track. */
    slice?: readonly Column[];
    /** Rows are built up from several files, field by field. */
    merged?: true;
}

const PROVINCIAL = ['province', 'year', 'track'] as const;

/** The tables that imports fill, and what makes two of their rows the same row. */
const IDENTITIES = {
    institutions: {key: ['id'], merged: true},
    institutionNames: {key: ['name'], merged: true},
    programs: {key: ['code'], merged: true},
    graduateDisciplines: {key: ['code'], merged: true},
    institutionPrograms: {key: ['institutionId', 'programCode', 'degreeLevel']},
    firstClassDisciplines: {key: ['institutionId'], nullableKey: 'discipline'},
    doubleHighGroups: {key: ['institutionId', 'programGroup']},
    disciplineEvaluations: {key: ['institutionId', 'disciplineCode'], slice: ['round']},
    rankings: {key: ['institutionId'], slice: ['ranking', 'year', 'scope']},
    subjectRankings: {key: ['institutionId'], slice: ['ranking', 'year', 'subject']},
    cityRankings: {key: ['city'], slice: ['ranking', 'year']},
    scoreRanks: {key: ['score'], slice: PROVINCIAL},
    batchLines: {key: ['batchName'], slice: PROVINCIAL},
    admissionLines: {key: ['institutionId', 'lineKey'], prefixKey: 'batchPart', slice: PROVINCIAL},
} as const satisfies {[Name in keyof Tables]?: Identity<keyof Tables[Name]>};

export type DataTable = keyof typeof IDENTITIES;
export type DataRow<Name extends DataTable> = Omit<Tables[Name], 'importId'>;

export const DATA_TABLES = Object.keys(IDENTITIES) as DataTable[];
export const identityOf = (table: DataTable): Identity<string> => IDENTITIES[table];
export const isProvincial = (table: DataTable) => identityOf(table).slice === PROVINCIAL;
export const isRanking = (table: DataTable) => identityOf(table).slice?.[0] === 'ranking';
/** Whether a kind of file adds institutions to `table` that the catalogue can do without. */
export const addsNewcomers = (fileTable: DataTable, table: DataTable) =>
    table === 'institutions' && (isProvincial(fileTable) || isRanking(fileTable));
export const belongsToInstitution = (table: DataTable) =>
    identityOf(table).key.includes('institutionId');

export const replacedTable = (table: DataTable): string => `${table}Replaced`;

export type LooseRow = Record<string, string | number | null>;

/** For statements that are written once for every table. */
export const anyTable = (db: Database) => db as unknown as Kysely<Record<string, LooseRow>>;

/** A table's columns without `importId`, as the migrations left them. */
export const dataColumns = async (db: Database, table: keyof Tables): Promise<string[]> => {
    // Kysely's introspection sees only the main SQLite file; a row of nulls names them anywhere.
    const {rows} = await sql<LooseRow>`select blank.* from (select 1) as one
        left join (select * from ${sql.id(table)} limit 0) as blank on 1 = 1`.execute(db);
    return Object.keys(rows[0]!).filter(name => name !== 'importId');
};
