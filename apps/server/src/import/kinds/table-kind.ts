import type {Database} from '../../repositories/database';
import type {Condition} from '../../repositories/imports/conditions';
import type {DataRow, DataTable} from '../../repositories/imports/data-tables';
import type {Directory} from '../institutions/directory';
import type {Matcher} from '../institutions/matcher';
import type {Column, Header} from '../layout/headers';
import type {Row} from '../layout/row';
import type {Field} from '../layout/synonyms';
import type {Notes} from '../notes';
import type {Facts, ImportOptions} from '../options';

/** What a header offers: any of these fields, by any heading or by an unmistakable one. */
export interface Offered {
    has: (...fields: Field[]) => boolean;
    clearly: (...fields: Field[]) => boolean;
    /** Some heading, understood or not, speaks of institutions or programs. */
    namesSchools: boolean;
}

/** What a kind of table works with while one file is read. */
export interface Session {
    db: Database;
    options: ImportOptions;
    notes: Notes;
    directory: Directory;
    matcher: Matcher;
    add: <Name extends DataTable>(table: Name, row: DataRow<Name>) => void;
    /** Removes stored rows of the file's table that no new row has the key of. */
    retire: (rows: Condition) => void;
}

export interface TableReader {
    read: (row: Row) => void;
    /** After each chunk of rows, for checks that need the database. */
    settle?: () => Promise<void>;
    finish?: () => Promise<void> | void;
}

export interface TableKind {
    /** As `--table` takes it. */
    name: string;
    table: DataTable;
    /** Where one heading fits two fields equally, the earlier field takes it. */
    fields: readonly Field[];
    /** 0 where the header cannot be this table's. The best fit wins, then the most fields. */
    fit: (offered: Offered, options: ImportOptions) => number;
    /** Fields whose repetition means tables printed side by side. */
    repeatsWith?: readonly Field[];
    /** What a heading between rows can change. */
    sections?: readonly (keyof Facts)[];
    /** Finds columns whose headings name no field. */
    unnamedColumns?: (rest: Header[], matched: Column[]) => Column[];
    open: (session: Session) => TableReader | Promise<TableReader>;
}

/** How well a header fits, from a last resort to a table that nothing else resembles. */
export const FIT = {none: 0, loose: 1, likely: 2, close: 3, certain: 4} as const;

export const fitsIf = (condition: boolean, fit: number): number => (condition ? fit : FIT.none);
