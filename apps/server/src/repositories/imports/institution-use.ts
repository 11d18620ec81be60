import {PROVINCE_CODES} from '@college-advisor/contract/provinces';
import {sql} from 'kysely';
import {allOf, isOneOf, type Condition} from './conditions';
import {belongsToInstitution, DATA_TABLES, replacedTable} from './data-tables';

const absentFrom = (table: string, column = 'institutionId'): Condition =>
    sql`id not in (select ${sql.id(column)} from ${sql.id(table)} where ${sql.id(column)} is not null)`;

/** No favorite, other name or campus points at the institution. */
export const hasNoFollowers: Condition = allOf(
    absentFrom('favorites'),
    absentFrom('institutionNames'),
    absentFrom('institutions', 'parentId'),
);

const OWNED_TABLES = DATA_TABLES.filter(belongsToInstitution);

/** Nothing points at the institution, and nothing that an undo could bring back. */
export const isUnused: Condition = allOf(
    hasNoFollowers,
    sql`not exists (select 1 from "admissionLines"
        where ${isOneOf('province', PROVINCE_CODES)} and "institutionId" = institutions.id)`,
    ...OWNED_TABLES.filter(table => table !== 'admissionLines').map(table => absentFrom(table)),
    ...[...OWNED_TABLES, 'institutionNames' as const].map(table =>
        absentFrom(replacedTable(table)),
    ),
);
