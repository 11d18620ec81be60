import {sql} from 'kysely';
import type {Database} from '../database';
import {insertRows} from '../insert-rows';
import type {OfferingTable} from '../tables/figures';
import type {Condition} from './conditions';

export interface OfferedLine {
    institutionId: string;
    programName: string;
    batchName: string;
    year: number;
}

/** The latest year of each program among the lines in `source` that pass the test. */
export const listOfferedLines = async (db: Database, source: string, where: Condition) => {
    const {rows} = await sql<OfferedLine>`
        select "institutionId", "programName", "batchName", max(year) as year
        from ${sql.id(source)} where "programName" is not null and ${where}
        group by "institutionId", "programName", "batchName"`.execute(db);
    return rows;
};

export const listOfferings = (db: Database, where: Condition) =>
    db.selectFrom('offerings').selectAll().where(where).execute();

export interface OfferingChanges {
    remove: OfferingTable[];
    add: OfferingTable[];
}

const ROWS_PER_DELETE = 2000;

export const changeOfferings = async (trx: Database, {remove, add}: OfferingChanges) => {
    for (let start = 0; start < remove.length; start += ROWS_PER_DELETE) {
        const keys = remove
            .slice(start, start + ROWS_PER_DELETE)
            .map(row => sql`(${row.institutionId}, ${row.programName}, ${row.batch})`);
        await sql`delete from offerings where ("institutionId", "programName", batch)
            in (select * from (values ${sql.join(keys)}) as gone)`.execute(trx);
    }
    await insertRows(trx, 'offerings', add);
};
