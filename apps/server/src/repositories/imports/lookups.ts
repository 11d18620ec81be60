import type {Track} from '@college-advisor/contract/enums';
import type {ProvinceCode} from '@college-advisor/contract/provinces';
import {sql} from 'kysely';
import type {Database} from '../database';
import {allOf, ALWAYS, type Condition} from './conditions';
import {anyTable, type DataRow, type DataTable} from './data-tables';

export interface Slice {
    province: ProvinceCode;
    year: number;
    track: Track;
}

export const inSlice = ({province, year, track}: Slice): Condition =>
    allOf(sql`province = ${province}`, sql`year = ${year}`, sql`track = ${track}`);

export const storedRows = async <Name extends DataTable>(
    db: Database,
    table: Name,
    where: Condition = ALWAYS,
): Promise<DataRow<Name>[]> => {
    const query = anyTable(db).selectFrom(table as string);
    const rows = await query.selectAll().where(where).execute();
    return rows.map(({importId, ...row}) => row as unknown as DataRow<Name>);
};

/** What matching names needs of each institution, which is a fraction of its row. */
export const listInstitutionOutlines = (db: Database) =>
    db
        .selectFrom('institutions')
        .select(['id', 'name', 'moeCode', 'nameEn', 'parentId', 'province', 'city'])
        .select(['level', 'type', 'ownership', 'authority', 'badges'])
        .execute();
