import {randomUUID} from 'node:crypto';
import type {ProvinceCode} from '@college-advisor/contract/provinces';
import type {Database} from './database';

/**
 * A province's figures (lines, score tables, batch lines), or everything nationwide. Most of a
 * province's files also name an institution or two that nothing else knows. Those are `newcomers`,
 * kept apart so that grades and rankings need not be read again for them.
 */
export type DataScope = ProvinceCode | 'catalogue' | 'newcomers';
export type DataVersions = Partial<Record<DataScope, string>>;

export const readDataVersions = async (db: Database): Promise<DataVersions> => {
    const rows = await db.selectFrom('dataVersions').selectAll().execute();
    return Object.fromEntries(rows.map(({scope, version}) => [scope, version]));
};

/** Call inside the transaction that changes the data; every server then drops its copies. */
export const markChanged = async (db: Database, scopes: Iterable<DataScope>): Promise<void> => {
    const version = randomUUID();
    for (const scope of scopes) {
        await db
            .insertInto('dataVersions')
            .values({scope, version})
            .onConflict(conflict => conflict.column('scope').doUpdateSet({version}))
            .execute();
    }
};
