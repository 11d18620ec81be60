import type {Kysely} from 'kysely';
import type {AccountTables} from './tables/accounts';
import type {ArticleTables} from './tables/articles';
import type {AssessmentTables} from './tables/assessments';
import type {CatalogueTables} from './tables/catalogue';
import type {EvaluationTables} from './tables/evaluations';
import type {FavoriteTables} from './tables/favorites';
import type {FigureTables} from './tables/figures';
import type {ImportTables} from './tables/imports';
import type {RatingTables} from './tables/ratings';

/**
 * Every query runs on SQLite and PostgreSQL alike, so times are ISO text, flags are 0 or 1, and
 * JSON is text.
 */
export type Tables = ImportTables &
    CatalogueTables &
    RatingTables &
    FigureTables &
    AccountTables &
    FavoriteTables &
    EvaluationTables &
    AssessmentTables &
    ArticleTables;

/** A connection or a transaction. */
export type Database = Kysely<Tables>;
