/** The `importId` of built-in rows, which no operator imported. */
export const STARTER_IMPORT_ID = 0;

export interface Imported {
    importId: number;
}

export interface ImportTable {
    id: number;
    importedAt: string;
    source: string;
}

export interface DataVersionTable {
    scope: string;
    version: string;
}

export interface ImportTables {
    imports: ImportTable;
    dataVersions: DataVersionTable;
}
