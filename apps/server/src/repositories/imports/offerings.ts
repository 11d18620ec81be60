import {sql} from 'kysely';
import type {Database} from '../database';
import {allOf, isOneOf, type Condition} from './conditions';
import type {Stage} from './stage';

export interface OfferedLine {
    institutionId: string;
    programName: string;
    batchName: string;
    year: number;
}

const PAGE_ROWS = 2000;

/** The latest year of each program among some lines, a page at a time. Needs a single connection. */
export async function* pageOfferedLines(db: Database, source: string, where: Condition) {
    await sql`create temporary table "offeredLines" as
        select row_number() over () as place, "institutionId", "programName", "batchName",
            max(year) as year
        from ${sql.id(source)} where "programName" is not null and ${where}
        group by "institutionId", "programName", "batchName"`.execute(db);
    try {
        await sql`create index "offeredLinesPlace" on "offeredLines" (place)`.execute(db);
        for (let start = 0; ; start += PAGE_ROWS) {
            const {rows} = await sql<OfferedLine>`select * from "offeredLines"
                where place > ${start} and place <= ${start + PAGE_ROWS}`.execute(db);
            if (rows.length === 0) {
                return;
            }
            yield rows;
        }
    } finally {
        await sql`drop table "offeredLines"`.execute(db);
    }
}

export interface OfferingChanges {
    /** Offerings that must exist, with at least this year. */
    stage: Stage<'offerings'>;
    /** Institutions whose offerings are all staged, so that any other must go. */
    rebuilt: string[];
}

export const OFFERING_KEY = ['institutionId', 'programName', 'batch'];

/** The same offering, in the same year or a later one. */
const covers = (a: string, b: string): Condition =>
    allOf(
        ...OFFERING_KEY.map(column => sql<boolean>`${sql.id(a, column)} = ${sql.id(b, column)}`),
        sql`${sql.id(a, 'lastYear')} >= ${sql.id(b, 'lastYear')}`,
    );

/** Takes out of the stage what would change nothing, so that the transaction has less to do. */
export const dropKnownOfferings = async (db: Database, {stage, rebuilt}: OfferingChanges) => {
    await sql`delete from ${sql.id(stage.name)} where not (${isOneOf('institutionId', rebuilt)})
        and exists (select 1 from offerings where ${covers('offerings', stage.name)})`.execute(db);
};

export const changeOfferings = async (trx: Database, {stage, rebuilt}: OfferingChanges) => {
    const staged = sql.id(stage.name);
    await sql`delete from offerings where ${isOneOf('institutionId', rebuilt)}
        and not exists (select 1 from ${staged} where ${covers(stage.name, 'offerings')})`.execute(
        trx,
    );
    await sql`insert into offerings ("institutionId", "programName", batch, "lastYear")
        select "institutionId", "programName", batch, max("lastYear") from ${staged}
        group by "institutionId", "programName", batch
        on conflict ("institutionId", "programName", batch) do update
        set "lastYear" = excluded."lastYear" where excluded."lastYear" > offerings."lastYear"`.execute(
        trx,
    );
};
