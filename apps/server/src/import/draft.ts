import type {Database} from '../repositories/database';
import type {Condition} from '../repositories/imports/conditions';
import type {DataRow, DataTable} from '../repositories/imports/data-tables';
import {Stage} from '../repositories/imports/stage';

/** One table's share of an import. */
export interface DraftTable {
    stage: Stage;
    /** Stored rows that go although no new row takes their place. */
    retirements: Condition[];
}

const PREVIEW_ROWS = 5;

/** Everything that one file would change, held apart from the live tables. */
export class Draft {
    readonly tables = new Map<DataTable, DraftTable>();
    readonly preview = new Map<DataTable, object[]>();
    private pending = new Map<DataTable, object[]>();
    private writing = Promise.resolve();

    /** `db` must be a single connection. */
    constructor(private readonly db: Database) {}

    readonly add = <Name extends DataTable>(table: Name, row: Partial<DataRow<Name>>): void => {
        const rows = this.pending.get(table) ?? [];
        this.pending.set(table, rows);
        rows.push(row);
    };

    async table(name: DataTable): Promise<DraftTable> {
        const table = this.tables.get(name) ?? {
            stage: await Stage.open(this.db, name),
            retirements: [],
        };
        this.tables.set(name, table);
        return table;
    }

    /** Starts to write the added rows, so that the database works while the next ones are read. */
    async send(): Promise<void> {
        await this.writing;
        const batch = this.pending;
        this.pending = new Map();
        for (const [name, rows] of batch) {
            this.preview.set(name, this.preview.get(name) ?? rows.slice(0, PREVIEW_ROWS));
            await this.table(name);
        }
        this.writing = this.write(batch);
        // The next `send` or `flush` reports a failure.
        this.writing.catch(() => {});
    }

    async flush(): Promise<void> {
        await this.send();
        await this.writing;
    }

    async discard(): Promise<void> {
        await Promise.allSettled([this.writing]);
        for (const {stage} of this.tables.values()) {
            await stage.close();
        }
    }

    private async write(batch: Map<DataTable, object[]>): Promise<void> {
        for (const [name, rows] of batch) {
            await this.tables.get(name)!.stage.add(rows);
        }
    }
}
