import {examYearAt} from '@college-advisor/contract/china-time';
import type {Database} from '../repositories/database';
import {perObject} from './per-object';
import type {Settings} from './settings';

export type Clock = () => Date;

/** What every service works with. One server or command has one. */
export interface Context {
    db: Database;
    settings: Settings;
    now: Clock;
    /** Run when the context closes, for workers and side databases. */
    cleanups: (() => unknown)[];
}

export const examYear = ({settings, now}: Context): number =>
    settings.examYear ?? examYearAt(now());

/** State that is made on first use and lives as long as its context. */
export const perContext = <State>(create: (context: Context) => State) => perObject(create);
