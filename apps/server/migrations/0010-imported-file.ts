/**
 * Changes no table. From here on, SQLite keeps the imported tables in a second file, and this entry
 * makes earlier versions refuse a database in which they would not find them.
 */
export const up = async (): Promise<void> => {};
