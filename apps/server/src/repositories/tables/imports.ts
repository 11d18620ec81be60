/** The `importId` of built-in rows, which no operator imported. */
export const STARTER_IMPORT_ID = 0;

export interface Imported {
    importId: number;
}

export interface ImportTable {
    id: number;
    importedAt: string;
    /** The file's path, or what the operator said of its origin. */
    source: string;
    filePath: string;
    tableName: string;
    rowCount: number;
    undoneAt: string | null;
}

/** One row. A change is worked out before its transaction, and commits only if this has not moved. */
export interface ImportRevisionTable {
    id: number;
    revision: string;
}

export interface DataVersionTable {
    scope: string;
    version: string;
}

export interface ImportTables {
    imports: ImportTable;
    importRevision: ImportRevisionTable;
    dataVersions: DataVersionTable;
}
