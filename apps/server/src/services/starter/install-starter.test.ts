import {expect, it, onTestFinished} from 'vitest';
import {connect} from '../../repositories/connect';
import {migrate} from '../../repositories/migrate';
import {createTestDatabase} from '../../testing/test-database';
import {installStarter} from './install-starter';
import * as starter from './starter-rows';

const emptyDatabase = async () => {
    const {location, drop} = await createTestDatabase();
    const db = connect(location);
    onTestFinished(() => db.destroy().then(drop));
    await migrate(db);
    return db;
};

it('installs once when two servers start together', async () => {
    const db = await emptyDatabase();
    await Promise.all([installStarter({db}), installStarter({db})]);
    await installStarter({db});
    expect(await db.selectFrom('rankings').selectAll().execute()).toHaveLength(
        starter.rankingRows().length,
    );
});

it('leaves a database with its own institutions alone', async () => {
    const db = await emptyDatabase();
    await db.insertInto('institutions').values({importId: 1, id: 'a', name: '甲大学'}).execute();
    await installStarter({db});
    expect(await db.selectFrom('institutions').select('id').execute()).toEqual([{id: 'a'}]);
});

it('holds every 985, 211 and double-first-class university', () => {
    const holders = badge =>
        starter.institutionRows().filter(row => JSON.parse(row.badges).includes(badge)).length;
    expect(['985', '211', 'doubleFirstClass'].map(holders)).toEqual([39, 115, 147]);
});

it('speaks only of institutions that it holds', () => {
    const ids = new Set(starter.institutionRows().map(row => row.id));
    const rows = [
        starter.formerNameRows,
        starter.firstClassRows,
        starter.doubleHighRows,
        starter.gradeRows,
        starter.rankingRows,
    ].flatMap(list => list());
    expect(rows.filter(row => !ids.has(row.institutionId))).toEqual([]);
});

it.each(['intro', 'courses', 'careers', 'detail'])('gives each program its own %s', field => {
    const programs = starter.programRows();
    expect(programs.filter(program => !(program[field]?.length > 8)).map(({name}) => name)).toEqual(
        [],
    );
    expect(new Set(programs.map(program => program[field])).size).toBe(programs.length);
});
