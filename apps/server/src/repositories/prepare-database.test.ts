import {readFileSync, renameSync} from 'node:fs';
import {join} from 'node:path';
import {sql} from 'kysely';
import {describe, expect, it} from 'vitest';
import {MIGRATIONS} from '../../migrations';
import {createIndex} from '../../migrations/columns';
import {scratchFolder} from '../testing/scratch-folder';
import {connect, importedFileOf} from './connect';
import {markChanged, readDataVersions} from './data-versions';
import {migrate} from './migrate';
import {prepareDatabase} from './prepare-database';
import {cloneTables, tablesIn} from './sqlite/tables';

const using = async (file, work) => {
    const db = connect({kind: 'sqlite', file});
    try {
        return await work(db);
    } finally {
        await db.destroy();
    }
};
const opened = (file, work = () => {}) =>
    using(file, async db => {
        await prepareDatabase(db, {kind: 'sqlite', file});
        return work(db);
    });
const definitions = async db =>
    (
        await sql`select sql from main.sqlite_master
            union all select sql from imported.sqlite_master order by 1`.execute(db)
    ).rows;
const changedScopes = async db => Object.keys(await readDataVersions(db)).sort();

/** A database in one file, in which one province has changed. */
const oneFile = async () => {
    const file = join(scratchFolder(), 'test.sqlite');
    await using(file, async db => {
        await migrate(db);
        await markChanged(db, ['41']);
    });
    return file;
};

describe('a SQLite database', () => {
    it('moves its imported tables, with their rows and indexes, to the second file', async () => {
        const file = await oneFile();
        const before = await using(file, definitions);
        await opened(file, async db => {
            expect(await definitions(db)).toEqual(before);
            expect(await changedScopes(db)).toEqual(['41']);
            expect(await tablesIn(db, 'imported')).toContain('admissionLines');
            expect(await tablesIn(db, 'main')).not.toContain('admissionLines');
        });
    });

    it('finishes a move that was cut short, from the main file', async () => {
        const file = await oneFile();
        await using(file, async db => {
            await cloneTables(db, {from: 'main', to: 'imported'}, ['imports', 'dataVersions']);
            await markChanged(db, ['37']);
        });
        expect(await opened(file, changedScopes)).toEqual(['37', '41']);
    });

    it('lets a later migration change an imported table', async ({onTestFinished}) => {
        const file = await oneFile();
        await opened(file, db => markChanged(db, ['37']));
        MIGRATIONS['9999-later'] = {up: db => createIndex(db, 'dataVersions', ['version'])};
        onTestFinished(() => delete MIGRATIONS['9999-later']);
        await opened(file, async db => {
            const {rows} = await sql`select name from imported.sqlite_master`.execute(db);
            expect(rows).toContainEqual({name: 'dataVersions_version'});
            expect(await changedScopes(db)).toEqual(['37', '41']);
        });
    });

    it.each([
        ['main', file => file],
        ['imported', importedFileOf],
    ])('names its missing %s file, and opens whole once that is back', async (_name, pathOf) => {
        const file = await oneFile();
        await opened(file);
        renameSync(pathOf(file), `${file}.away`);
        await expect(opened(file)).rejects.toThrow(`${pathOf(file)} is missing`);
        renameSync(`${file}.away`, pathOf(file));
        expect(await opened(file, changedScopes)).toEqual(['41']);
    });

    it('is refused untouched when a newer version wrote it', async () => {
        const file = await oneFile();
        await opened(file, db =>
            sql`insert into kysely_migration values ('9999-future', '2099-01-01')`.execute(db),
        );
        const contents = () =>
            [file, importedFileOf(file)].map(path => readFileSync(path, 'latin1'));
        const before = contents();
        await expect(opened(file)).rejects.toThrow(/newer version \(migration 9999-future\)/);
        expect(contents()).toEqual(before);
    });
});
