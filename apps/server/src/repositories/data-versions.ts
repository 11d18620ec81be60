import {randomUUID} from 'node:crypto';
import {PROVINCE_CODES} from '@college-advisor/contract/provinces';
import type {Database} from './database';

/**
 * Nationwide data changes in three parts, so that a server reads again only the one that did. Most
 * rankings and provinces' files name an institution or two that nothing else knows: `newcomers`.
 */
export const NATIONWIDE = ['catalogue', 'rankings', 'newcomers'] as const;
/** A province's scope is its lines, score tables and batch lines. */
export const EVERY_SCOPE = [...NATIONWIDE, ...PROVINCE_CODES] as const;

export type DataScope = (typeof EVERY_SCOPE)[number];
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
