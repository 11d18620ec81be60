import type {Paging} from '@college-advisor/contract/inputs';
import type {ProvinceCode} from '@college-advisor/contract/provinces';

import type {Database} from './database';
import {inCohorts, LINE_COLUMNS, type Cohorts} from './figures';
import {selectPage} from './paging';

export interface RecordSelection extends Cohorts {
    institutionId?: string;
    withPrograms: boolean;
}

/** Newest first; then by institution, with its own lines before its programs', hardest first. */
export const listRecords = (
    db: Database,
    {institutionId, withPrograms, ...cohorts}: RecordSelection,
    paging: Paging,
) => {
    const records = db
        .selectFrom('admissionLines')
        .where(inCohorts(cohorts))
        .where(eb => eb.and({institutionId}))
        .$if(!withPrograms, query => query.where('programName', 'is', null))
        .select(LINE_COLUMNS)
        .orderBy('year', 'desc')
        .orderBy('institutionId')
        .orderBy(eb => eb('programName', 'is not', null))
        .orderBy('minScore', order => order.desc().nullsLast())
        .orderBy('minRank', order => order.asc().nullsLast())
        // Lines have no key, so the other columns keep pages from overlapping.
        .$call(query => LINE_COLUMNS.reduce((sorted, column) => sorted.orderBy(column), query));
    return selectPage(db, records, paging);
};

export const hasMoreLinesThan = async (db: Database, province: ProvinceCode, count: number) => {
    const next = await db
        .selectFrom('admissionLines')
        .select('year')
        .where('province', '=', province)
        .limit(1)
        .offset(count)
        .executeTakeFirst();
    return next !== undefined;
};

/** The institutions that have any line in a province. */
export const listAdmittingIds = async (db: Database, province: ProvinceCode) => {
    const rows = await db
        .selectFrom('admissionLines')
        .select('institutionId')
        .distinct()
        .where('province', '=', province)
        .execute();
    return rows.map(row => row.institutionId);
};
