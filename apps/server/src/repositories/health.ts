import {sql} from 'kysely';
import type {Database} from './database';
import {isSqliteBusy} from './sqlite/dialect';

/** Socket errors, and PostgreSQL's classes for a lost connection (08) and a shutdown (57P). */
const OUTAGE_CODE = /^(ECONN\w+|EPIPE|ETIMEDOUT|08\w{3}|57P\d\d|53300)$/;
/** The `pg` driver gives these no code. */
const OUTAGE_MESSAGE =
    /^(Connection terminated|Client has encountered a connection error|timeout exceeded)/;

/** Whether the database was out of reach or locked, so that trying again can help. */
export const isOutage = (error: Error & {code?: string}): boolean =>
    isSqliteBusy(error) || OUTAGE_CODE.test(error.code ?? '') || OUTAGE_MESSAGE.test(error.message);

export const ping = (db: Database) => sql`select 1`.execute(db);
